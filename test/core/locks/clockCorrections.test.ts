import { DAY_MS, HOUR_MS, MINUTE_MS } from "core/time/durations"

import {
  advanceTime,
  buildSchedule,
  getLockedProfileIds,
  getSessions,
  setClock,
  setUpCore,
  setUpLockedCore,
} from "../support/builders"

// The harness starts at this time.
const TRUE_TIME = "2027-01-04T08:00Z"
const NEXT_YEAR = "2028-01-04T08:00Z"
const LAST_YEAR = "2026-01-04T08:00Z"

function recordBlockedLaunch({ core, clock }) {
  return core.recordBlockedLaunches([
    { id: "request", type: "blockRequest", packageName: "com.clips", occurredAt: clock.getNow() },
  ])
}

describe("correction of a clock that was ahead", () => {
  it("dates a lock that catch-up started from the clock change", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule({ endTime: null })] }])
    await setClock(harness, NEXT_YEAR)
    await setClock(harness, TRUE_TIME)
    expect(getSessions(harness)).toMatchObject([
      { state: "active", startedAt: Date.parse(TRUE_TIME) },
    ])
  })

  it("redates an unlock to its true time", async () => {
    const harness = await setUpLockedCore()
    await setClock(harness, NEXT_YEAR)
    harness.clock.advance(10 * MINUTE_MS)
    await harness.core.endPressLock("work")
    harness.clock.advance(10 * HOUR_MS)
    await setClock(harness, "2027-01-04T18:10Z")
    expect(getSessions(harness)[0].endedAt).toBe(Date.parse("2027-01-04T08:10Z"))
  })

  it("redates a session whose wrong time has already passed", async () => {
    const harness = await setUpCore()
    await setClock(harness, "2027-01-04T11:00Z")
    await harness.core.startPressLock("work")
    harness.clock.advance(HOUR_MS)
    await harness.core.endPressLock("work")
    harness.clock.advance(5 * HOUR_MS)
    await setClock(harness, "2027-01-04T14:00Z")
    expect(getSessions(harness)[0].startedAt).toBe(Date.parse(TRUE_TIME))
  })

  it("redates a blocked launch to its true time", async () => {
    const harness = await setUpLockedCore()
    await setClock(harness, NEXT_YEAR)
    await recordBlockedLaunch(harness)
    harness.clock.advance(HOUR_MS)
    await setClock(harness, "2027-01-04T09:00Z")
    expect(harness.getSnapshot().blockedLaunches[0].occurredAt).toBe(Date.parse(TRUE_TIME))
  })
})

describe("correction of a clock that was behind", () => {
  it("starts a schedule whose start passed meanwhile", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await setClock(harness, "2027-01-04T05:00Z")
    await advanceTime(harness, 2 * HOUR_MS)
    await setClock(harness, "2027-01-04T10:00Z")
    expect(getSessions(harness)).toMatchObject([
      { startedAt: Date.parse("2027-01-04T10:00Z"), endsAt: Date.parse("2027-01-04T12:00Z") },
    ])
  })

  it("ends a lock whose endsAt passed meanwhile", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    harness.clock.advance(90 * MINUTE_MS)
    await setClock(harness, "2027-01-04T08:30Z")
    harness.clock.advance(HOUR_MS)
    await setClock(harness, "2027-01-04T10:30Z")
    expect(getSessions(harness)).toMatchObject([{ endedAt: Date.parse("2027-01-04T10:00Z") }])
  })

  it("keeps a blocked launch and gives it its true time", async () => {
    const harness = await setUpLockedCore()
    await setClock(harness, LAST_YEAR)
    await recordBlockedLaunch(harness)
    await setClock(harness, TRUE_TIME)
    expect(harness.getSnapshot().blockedLaunches).toMatchObject([
      { occurredAt: Date.parse(TRUE_TIME) },
    ])
  })

  it("does not relock a span that the user unlocked under the wrong date", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await setClock(harness, LAST_YEAR)
    harness.clock.advance(2 * HOUR_MS)
    await harness.core.endPressLock("work")
    await setClock(harness, "2027-01-04T10:00Z")
    expect(getLockedProfileIds(harness)).toEqual([])
  })
})

// Android's Settings change the date and the time separately.
describe.each([
  [[LAST_YEAR, "2026-01-04T05:00Z"]],
  [[LAST_YEAR, "2026-01-04T08:30Z"]],
  [[LAST_YEAR, "2026-01-04T05:00Z", "2027-01-04T05:00Z"]],
  [["2027-01-04T05:00Z", "2026-01-04T05:00Z"]],
  [[NEXT_YEAR, "2028-01-04T05:00Z", "2027-01-04T05:00Z"]],
  [[NEXT_YEAR, "2028-01-04T13:00Z", "2027-01-04T13:00Z"]],
])("correction after the clock was set to %j", (wrongTimes) => {
  it("leaves history as it was", async () => {
    const options = { now: "2027-01-01T08:00Z" }
    const harness = await setUpCore([{ schedules: [buildSchedule()] }], options)
    await advanceTime(harness, 3 * DAY_MS)
    const expectedSessions = getSessions(harness)
    for (const time of [...wrongTimes, TRUE_TIME]) await setClock(harness, time)
    expect(getSessions(harness)).toEqual(expectedSessions)
  })
})

describe("a timed lock", () => {
  it("is restored after the clock was set back twice", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 120 })
    const expectedSessions = getSessions(harness)
    for (const time of [LAST_YEAR, "2026-01-04T05:00Z", TRUE_TIME]) await setClock(harness, time)
    expect(getSessions(harness)).toEqual(expectedSessions)
  })

  it("is restored when only the second change moved it", async () => {
    const harness = await setUpLockedCore({ autoEndMinutes: 240 })
    const expectedSessions = getSessions(harness)
    harness.clock.advance(2 * HOUR_MS)
    for (const time of ["2027-01-04T09:00Z", "2026-01-04T09:00Z", "2027-01-04T10:00Z"]) {
      await setClock(harness, time)
    }
    expect(getSessions(harness)).toEqual(expectedSessions)
  })

  it("is restored after days of downtime and then a boot with a reset clock", async () => {
    const harness = await setUpCore([{ autoEndMinutes: 120 }], { now: "2027-01-01T08:00Z" })
    harness.clock.reboot(3 * DAY_MS)
    await harness.core.startPressLock("work")
    const expectedSessions = getSessions(harness)
    harness.clock.reboot(MINUTE_MS)
    for (const time of [LAST_YEAR, "2027-01-04T08:03Z"]) await setClock(harness, time)
    expect(getSessions(harness)).toEqual(expectedSessions)
  })
})
