import {
  getActiveLocks,
  getLocksBlockingApp,
  getLocksBlockingSettings,
} from "core/locks/activeLocks"
import { findNextStart } from "core/locks/buildEnforcementPlan"
import { DAY_MS } from "core/time/durations"

import { buildKey, buildSchedule, setUpCore, setUpLockedCore } from "../support/builders"

describe("enforcement plan", () => {
  it("holds 8 days of scheduled intervals", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    expect(harness.publishedPlan.intervals).toHaveLength(8)
  })

  it("leaves out a start that an active lock will skip", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120, schedules: [buildSchedule()] })
    expect(findNextStart(harness.publishedPlan, "work")).toBe(Date.parse("2027-01-05T09:00Z"))
  })

  it("has no next start during a lock without an end", async () => {
    const harness = await setUpLockedCore({ schedules: [buildSchedule()] })
    expect(findNextStart(harness.publishedPlan, "work")).toBeNull()
  })

  it("carries a changed detection mode", async () => {
    const harness = await setUpLockedCore()
    await harness.core.updateSettings({ detectionMode: "accessibility" })
    expect(harness.publishedPlan.detectionMode).toBe("accessibility")
  })

  it("sets hasUidKeys only for a tag without a payload", async () => {
    const harness = await setUpCore()
    expect(harness.publishedPlan.hasUidKeys).toBe(false)
    await harness.core.importKey(buildKey("card", { type: "nfc", uid: "04010203", payload: null }))
    expect(harness.publishedPlan.hasUidKeys).toBe(true)
  })

  it("lists the allowed packages of an allow list", async () => {
    const harness = await setUpLockedCore({
      blockingMode: "allowList",
      allowedPackages: ["com.clock"],
    })
    expect(harness.publishedPlan.profiles).toMatchObject([
      { blockingMode: "allowList", packageNames: ["com.clock"] },
    ])
  })

  it("ends settings coverage 24 h after a strict lock started", async () => {
    const harness = await setUpLockedCore({ isStrict: true })
    expect(harness.publishedPlan.intervals[0].settingsBlockedUntil).toBe(
      harness.clock.getNow() + DAY_MS
    )
  })

  it("does not cover settings by default", async () => {
    expect((await setUpLockedCore()).publishedPlan.intervals[0].settingsBlockedUntil).toBeNull()
  })
})

describe("locks named on the block screen", () => {
  it.each([
    ["com.clock", 0],
    ["com.new", 1],
  ])("for %s under an allow list: %i", async (packageName, expectedCount) => {
    const harness = await setUpLockedCore({
      blockingMode: "allowList",
      allowedPackages: ["com.clock"],
    })
    const locks = getActiveLocks(harness.getSnapshot())
    expect(getLocksBlockingApp(locks, packageName, harness.clock.getNow())).toHaveLength(
      expectedCount
    )
  })

  it.each([
    [DAY_MS - 1, 1],
    [DAY_MS, 0],
  ])("for settings %i ms into a strict lock: %i", async (elapsedMs, expectedCount) => {
    const harness = await setUpLockedCore({ isStrict: true })
    const locks = getActiveLocks(harness.getSnapshot())
    expect(getLocksBlockingSettings(locks, harness.clock.getNow() + elapsedMs)).toHaveLength(
      expectedCount
    )
  })
})
