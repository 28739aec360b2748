import { HOUR_MS, MINUTE_MS } from "core/time/durations"

import {
  advanceTime,
  getLockedProfileIds,
  getSessions,
  setUpCore,
  setUpLockedCore,
} from "../support/builders"

describe("press lock", () => {
  it("publishes an interval that is in effect", async () => {
    const harness = await setUpLockedCore()
    expect(harness.publishedPlan).toMatchObject({
      profiles: [{ id: "work", packageNames: ["com.clips"] }],
      intervals: [{ profileId: "work", startsAt: null, endsAt: null }],
    })
  })

  it("records endedBy press", async () => {
    const harness = await setUpLockedCore()
    await harness.core.endPressLock("work")
    expect(getSessions(harness)).toMatchObject([{ state: "ended", endedBy: "press" }])
  })

  it("publishes an empty plan after the unlock", async () => {
    const harness = await setUpLockedCore()
    await harness.core.endPressLock("work")
    expect(harness.publishedPlan.intervals).toEqual([])
  })

  it("starts one session for two concurrent commands", async () => {
    const harness = await setUpCore()
    await Promise.all([harness.core.startPressLock("work"), harness.core.startPressLock("work")])
    expect(getSessions(harness)).toHaveLength(1)
  })

  it("refuses to end a key lock", async () => {
    const harness = await setUpCore([{ method: "qr", keyId: "code" }])
    await harness.core.startKeyLock("work", "code")
    await expect(harness.core.endPressLock("work")).rejects.toMatchObject({ code: "keyRequired" })
  })

  it("refuses a profile whose apps were all uninstalled", async () => {
    const harness = await setUpCore()
    await harness.core.pruneUninstalledApps(["com.other"])
    await expect(harness.core.startPressLock("work")).rejects.toMatchObject({
      code: "profileHasNoApps",
    })
  })

  it("stays active across a reboot", async () => {
    const harness = await setUpLockedCore()
    harness.clock.reboot(HOUR_MS)
    await harness.restart()
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })

  it("records one statistics event for each start and end", async () => {
    const harness = await setUpLockedCore()
    await harness.core.endPressLock("work")
    await harness.core.reconcile()
    expect(harness.statsEvents.filter((name) => name.startsWith("lock"))).toEqual([
      "lock_started",
      "lock_ended",
    ])
  })
})

describe("auto-end", () => {
  it("keeps the lock until the last millisecond", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 5 })
    await advanceTime(harness, 5 * MINUTE_MS - 1)
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })

  it("records endedBy timer at endsAt", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 5 })
    await advanceTime(harness, 5 * MINUTE_MS)
    expect(getSessions(harness)).toMatchObject([{ state: "ended", endedBy: "timer" }])
  })

  it("sets endedAt to endsAt when deep sleep spans it", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 5 })
    await advanceTime(harness, 3 * HOUR_MS)
    expect(getSessions(harness)[0].endedAt).toBe(Date.parse("2027-01-04T08:05Z"))
  })

  it("sets endedAt to endsAt when the device was off at endsAt", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 5 })
    harness.clock.reboot(3 * HOUR_MS)
    await harness.restart()
    expect(getSessions(harness)[0].endedAt).toBe(Date.parse("2027-01-04T08:05Z"))
  })

  it("keeps endedBy timer when a hold completes after endsAt", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 5 })
    harness.clock.advance(6 * MINUTE_MS)
    await harness.core.endPressLock("work")
    expect(getSessions(harness)[0].endedBy).toBe("timer")
  })
})
