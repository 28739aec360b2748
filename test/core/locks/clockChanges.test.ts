import { DAY_MS, HOUR_MS, MINUTE_MS } from "core/time/durations"

import {
  advanceTime,
  buildSchedule,
  getEnforcedProfileIds,
  getLockedProfileIds,
  getSessions,
  setClock,
  setUpCore,
  setUpLockedCore,
} from "../support/builders"

const NEXT_YEAR = "2028-01-04T14:00Z"
const LAST_YEAR = "2026-01-04T14:00Z"
const TRUE_TIME = "2027-01-04T14:00Z"

/** At 14:00, after a scheduled session from 09:00 to 12:00. */
async function setUpHistory() {
  const harness = await setUpCore([{ schedules: [buildSchedule()] }])
  await advanceTime(harness, 6 * HOUR_MS)
  return harness
}

async function changeZone(harness, timeZoneId) {
  harness.clock.setTimeZone(timeZoneId)
  await harness.core.reconcile()
}

describe("clock set ahead", () => {
  it("ends a 2 h lock when set 3 h ahead", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    await setClock(harness, "2027-01-04T11:00Z")
    expect(getSessions(harness)).toMatchObject([
      { endedBy: "timer", endedAt: Date.parse("2027-01-04T10:00Z") },
    ])
  })

  it("catches up on 30 days at most", async () => {
    const harness = await setUpHistory()
    await setClock(harness, NEXT_YEAR)
    expect(getSessions(harness)).toHaveLength(1 + 30)
  })

  it("leaves no future-dated end once corrected", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    await setClock(harness, "2027-01-04T11:00Z")
    await setClock(harness, "2027-01-04T08:05Z")
    expect(getSessions(harness)[0].endedAt).toBe(Date.parse("2027-01-04T08:05Z"))
  })

  it("applies retention once the date has stood for a day", async () => {
    const harness = await setUpHistory()
    const [oldSession] = getSessions(harness)
    await setClock(harness, NEXT_YEAR)
    await advanceTime(harness, DAY_MS)
    expect(getSessions(harness)).not.toContainEqual(oldSession)
  })
})

describe("clock set back", () => {
  it("does not lift the stored plan before JavaScript runs", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    expect(getEnforcedProfileIds(harness.publishedPlan, Date.parse(LAST_YEAR))).toEqual(["work"])
  })

  it("moves startedAt and endsAt together, keeping the elapsed time", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    harness.clock.advance(30 * MINUTE_MS)
    await setClock(harness, "2027-01-04T05:00Z")
    expect(getSessions(harness)).toMatchObject([
      {
        state: "active",
        startedAt: Date.parse("2027-01-04T04:30Z"),
        endsAt: Date.parse("2027-01-04T06:30Z"),
      },
    ])
  })

  it("leaves a session alone whose start is still in the past", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    const expectedSessions = getSessions(harness)
    harness.clock.advance(HOUR_MS)
    await setClock(harness, "2027-01-04T08:30Z")
    expect(getSessions(harness)).toEqual(expectedSessions)
  })

  it("keeps history when the wrong date is adjusted forward and back", async () => {
    const harness = await setUpHistory()
    const [expectedSession] = getSessions(harness)
    await setClock(harness, LAST_YEAR)
    await setClock(harness, "2026-01-05T14:00Z")
    await setClock(harness, LAST_YEAR)
    expect(getSessions(harness)).toContainEqual(expectedSession)
  })

  it("keeps a lock through a boot with a reset clock and its correction", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    const expectedSessions = getSessions(harness)
    harness.clock.reboot(MINUTE_MS)
    await setClock(harness, LAST_YEAR)
    await setClock(harness, "2027-01-04T08:03Z")
    expect(getSessions(harness)).toEqual(expectedSessions)
  })
})

describe.each([NEXT_YEAR, LAST_YEAR, "2027-01-04T17:00Z", "2027-01-04T05:00Z"])(
  "wrong time %s, corrected within a day",
  (wrongTime) => {
    it("leaves history as it was", async () => {
      const harness = await setUpHistory()
      const expectedSessions = getSessions(harness)
      await setClock(harness, wrongTime)
      await harness.restart()
      await setClock(harness, TRUE_TIME)
      expect(getSessions(harness)).toEqual(expectedSessions)
    })

    it("redates a session that ran under the wrong time", async () => {
      const harness = await setUpHistory()
      await setClock(harness, wrongTime)
      await harness.core.startPressLock("work")
      harness.clock.advance(HOUR_MS)
      await harness.core.endPressLock("work")
      await setClock(harness, "2027-01-04T15:00Z")
      expect(getSessions(harness)[1]).toMatchObject({
        startedAt: Date.parse(TRUE_TIME),
        endedAt: Date.parse("2027-01-04T15:00Z"),
      })
    })
  }
)

describe("time zone change", () => {
  it("keeps the endsAt of an active session", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await advanceTime(harness, 2 * HOUR_MS)
    await changeZone(harness, "Asia/Tokyo")
    expect(getSessions(harness)).toMatchObject([
      { state: "active", endsAt: Date.parse("2027-01-04T12:00Z") },
    ])
  })

  it("uses the new zone for later starts", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await changeZone(harness, "America/New_York")
    expect(harness.publishedPlan.intervals[0].startsAt).toBe(Date.parse("2027-01-04T14:00Z"))
  })

  it("starts a skipped schedule when the change lands inside its span", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await changeZone(harness, "Europe/Athens")
    expect(getSessions(harness)).toMatchObject([
      { startedAt: Date.parse("2027-01-04T08:00Z"), endsAt: Date.parse("2027-01-04T10:00Z") },
    ])
  })

  it("starts nothing when the change skips the whole span", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await changeZone(harness, "Asia/Tokyo")
    expect(getSessions(harness)).toEqual([])
  })

  it("does not relock an unlocked span when the zone changes and changes back", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    harness.clock.advance(90 * MINUTE_MS)
    await harness.core.endPressLock("work")
    await changeZone(harness, "Atlantic/Azores")
    await changeZone(harness, "UTC")
    expect(getLockedProfileIds(harness)).toEqual([])
  })

  it("does not relock a span that the user had unlocked", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    harness.clock.advance(90 * MINUTE_MS)
    await harness.core.endPressLock("work")
    await changeZone(harness, "Europe/Paris")
    expect(getLockedProfileIds(harness)).toEqual([])
  })
})
