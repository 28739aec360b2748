import { getLockedDurationMs } from "core/history/lockedTime"
import { getActiveLocks, getLocksBlockingApp } from "core/locks/activeLocks"
import { findNextStart } from "core/locks/buildEnforcementPlan"
import { HOUR_MS, MINUTE_MS } from "core/time/durations"

import {
  advanceTime,
  buildDraft,
  getEnforcedProfileIds,
  getLockedProfileIds,
  getSessions,
  setClock,
  setUpLockedCore,
} from "../support/builders"

/** A 10-minute break that started at 09:00, an hour into the lock. */
async function setUpSuspension(overrides = {}) {
  const suspensionPolicy = { maxCount: 1, durationMinutes: 10 }
  const harness = await setUpLockedCore({ suspensionPolicy, ...overrides })
  harness.clock.advance(HOUR_MS)
  await harness.core.startSuspension("work")
  return harness
}

function getEnforcedIdsAfter(harness, delayMs) {
  return getEnforcedProfileIds(harness.publishedPlan, harness.clock.getNow() + delayMs)
}

describe("suspension", () => {
  it("lifts blocking for its duration", async () => {
    expect(getEnforcedIdsAfter(await setUpSuspension(), 10 * MINUTE_MS - 1)).toEqual([])
  })

  it("resumes blocking from the published plan alone", async () => {
    expect(getEnforcedIdsAfter(await setUpSuspension(), 10 * MINUTE_MS)).toEqual(["work"])
  })

  it("keeps the session active", async () => {
    expect(getLockedProfileIds(await setUpSuspension())).toEqual(["work"])
  })

  it("resumes blocking when ended early", async () => {
    const harness = await setUpSuspension()
    await harness.core.endSuspension("work")
    expect(getEnforcedIdsAfter(harness, 0)).toEqual(["work"])
  })

  it("lifts no other profile's lock", async () => {
    const harness = await setUpSuspension()
    await harness.core.saveProfile(buildDraft({ id: "sleep" }))
    await harness.core.startPressLock("sleep")
    const locks = getLocksBlockingApp(
      getActiveLocks(harness.getSnapshot()),
      "com.clips",
      harness.clock.getNow()
    )
    expect(locks.map(({ profile }) => profile.id)).toEqual(["sleep"])
  })

  it("is refused once maxCount is used", async () => {
    const harness = await setUpSuspension()
    await harness.core.endSuspension("work")
    await expect(harness.core.startSuspension("work")).rejects.toMatchObject({
      code: "suspensionUnavailable",
    })
  })

  it("is refused without a policy", async () => {
    const harness = await setUpLockedCore()
    await expect(harness.core.startSuspension("work")).rejects.toMatchObject({
      code: "suspensionUnavailable",
    })
  })

  it("is not counted as locked time", async () => {
    const harness = await setUpSuspension()
    await advanceTime(harness, 30 * MINUTE_MS)
    expect(getLockedDurationMs(getSessions(harness)[0], harness.clock.getNow())).toBe(
      80 * MINUTE_MS
    )
  })

  it("does not outlast the session", async () => {
    const harness = await setUpSuspension({ autoEndMinutes: 65 })
    const [session] = getSessions(harness)
    expect(session.suspensions[0].endsAt).toBe(session.endsAt)
  })

  it("is not reported as a scheduled start", async () => {
    expect(findNextStart((await setUpSuspension()).publishedPlan, "work")).toBeNull()
  })

  it("does not get longer when the clock is set back", async () => {
    const harness = await setUpSuspension()
    await setClock(harness, "2027-01-04T08:30Z")
    expect(getEnforcedIdsAfter(harness, 10 * MINUTE_MS)).toEqual(["work"])
  })

  it("does not come back when the clock is set into it", async () => {
    const harness = await setUpSuspension()
    await advanceTime(harness, HOUR_MS)
    await setClock(harness, "2027-01-04T09:02Z")
    expect(getEnforcedIdsAfter(harness, 0)).toEqual(["work"])
  })
})
