import { DAY_MS, HOUR_MS } from "core/time/durations"

import {
  advanceTime,
  buildSchedule,
  getLockedProfileIds,
  getSessions,
  setUpCore,
  setUpLockedCore,
} from "../support/builders"

function setUpSchedule(overrides = {}, options = {}) {
  return setUpCore([{ schedules: [buildSchedule(overrides)] }], options)
}

function listSpans(harness) {
  const formatInstant = (instant) => new Date(instant).toISOString().slice(5, 16)
  return getSessions(harness).map(
    (session) => `${formatInstant(session.startedAt)} ${formatInstant(session.endsAt)}`
  )
}

describe("schedule", () => {
  it("locks at startTime", async () => {
    const harness = await setUpSchedule({ daysOfWeek: [1] })
    await advanceTime(harness, HOUR_MS)
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })

  it("unlocks at endTime with endedBy schedule", async () => {
    const harness = await setUpSchedule()
    await advanceTime(harness, 4 * HOUR_MS)
    expect(getSessions(harness)).toMatchObject([{ state: "ended", endedBy: "schedule" }])
  })

  it("runs only on its days", async () => {
    const harness = await setUpSchedule({ daysOfWeek: [3, 7] })
    await advanceTime(harness, 7 * DAY_MS)
    expect(listSpans(harness)).toEqual(["01-06T09:00 01-06T12:00", "01-10T09:00 01-10T12:00"])
  })

  it("does nothing while disabled", async () => {
    const harness = await setUpSchedule({ enabled: false })
    await advanceTime(harness, 2 * HOUR_MS)
    expect(getSessions(harness)).toEqual([])
  })

  it("records the scheduled time when the alarm was discarded", async () => {
    const harness = await setUpSchedule()
    await advanceTime(harness, 2.5 * HOUR_MS)
    expect(getSessions(harness)[0].startedAt).toBe(Date.parse("2027-01-04T09:00Z"))
  })

  it("records the scheduled time when the device was off", async () => {
    const harness = await setUpSchedule()
    harness.clock.reboot(2.5 * HOUR_MS)
    await harness.restart()
    expect(getSessions(harness)).toMatchObject([
      { state: "active", startedAt: Date.parse("2027-01-04T09:00Z") },
    ])
  })

  it.each([
    ["14:00", 6, []],
    ["01:00 on the next day", 17, ["work"]],
    ["02:00 on the next day", 18, []],
  ])("applies Monday 21:00 to 02:00 at %s", async (_time, hourCount, expectedIds) => {
    const harness = await setUpSchedule({ daysOfWeek: [1], startTime: "21:00", endTime: "02:00" })
    await advanceTime(harness, hourCount * HOUR_MS)
    expect(getLockedProfileIds(harness)).toEqual(expectedIds)
  })

  it("stays locked without an endTime", async () => {
    const harness = await setUpSchedule({ endTime: null })
    await advanceTime(harness, 3 * DAY_MS)
    expect(getSessions(harness)).toMatchObject([{ state: "active", endsAt: null }])
  })

  it("does not end a session that it did not start", async () => {
    const harness = await setUpLockedCore({ schedules: [buildSchedule()] })
    await advanceTime(harness, 5 * HOUR_MS)
    expect(getSessions(harness)).toMatchObject([{ state: "active", scheduleId: null }])
  })

  it.each([
    [60, "timer"],
    [240, "schedule"],
  ])("with an auto-end of %i min ends by %s", async (autoEndMinutes, expectedReason) => {
    const harness = await setUpCore([{ autoEndMinutes, schedules: [buildSchedule()] }])
    await advanceTime(harness, 6 * HOUR_MS)
    expect(getSessions(harness)[0].endedBy).toBe(expectedReason)
  })

  it("does not relock after an unlock inside its span and a restart", async () => {
    const harness = await setUpSchedule()
    harness.clock.advance(2 * HOUR_MS)
    await harness.core.endPressLock("work")
    await harness.restart()
    expect(getLockedProfileIds(harness)).toEqual([])
  })

  it("waits for the next start when saved inside its span", async () => {
    const harness = await setUpSchedule({ startTime: "07:00" })
    await advanceTime(harness, HOUR_MS)
    expect(getSessions(harness)).toEqual([])
  })

  it("applies an end before a start at the same instant", async () => {
    const afternoon = buildSchedule({ id: "afternoon", startTime: "12:00", endTime: "15:00" })
    const harness = await setUpCore([{ schedules: [afternoon, buildSchedule()] }])
    await advanceTime(harness, 4 * HOUR_MS)
    expect(getSessions(harness).map(({ state }) => state)).toEqual(["ended", "active"])
  })

  it("applies the longer of two spans that start together", async () => {
    const harness = await setUpCore([
      { schedules: [buildSchedule(), buildSchedule({ id: "z", endTime: "15:00" })] },
    ])
    await advanceTime(harness, 2 * HOUR_MS)
    expect(listSpans(harness)).toEqual(["01-04T09:00 01-04T15:00"])
  })

  it("does not lock a profile without apps", async () => {
    const harness = await setUpSchedule()
    await harness.core.pruneUninstalledApps(["com.other"])
    await advanceTime(harness, 2 * HOUR_MS)
    expect(getSessions(harness)).toEqual([])
  })
})

describe("daylight saving", () => {
  const SPRING = { now: "2027-03-27T12:00Z", timeZoneId: "Europe/Berlin" }
  const AUTUMN = { now: "2027-10-30T12:00Z", timeZoneId: "Europe/Berlin" }

  it("starts at 22:30 local time on both days", async () => {
    const harness = await setUpSchedule({ startTime: "22:30", endTime: "23:00" }, SPRING)
    await advanceTime(harness, 2 * DAY_MS)
    expect(listSpans(harness)).toEqual(["03-27T21:30 03-27T22:00", "03-28T20:30 03-28T21:00"])
  })

  it("resolves a skipped start to the end of the gap", async () => {
    const harness = await setUpSchedule({ startTime: "02:30", endTime: "04:00" }, SPRING)
    await advanceTime(harness, DAY_MS)
    expect(listSpans(harness)).toEqual(["03-28T01:00 03-28T02:00"])
  })

  it("skips a span that lies inside the gap", async () => {
    const harness = await setUpSchedule({ startTime: "02:10", endTime: "02:40" }, SPRING)
    await advanceTime(harness, DAY_MS)
    expect(listSpans(harness)).toEqual([])
  })

  it("resolves a repeated time to its first occurrence", async () => {
    const harness = await setUpSchedule({ startTime: "02:10", endTime: "02:40" }, AUTUMN)
    await advanceTime(harness, DAY_MS)
    expect(listSpans(harness)).toEqual(["10-31T00:10 10-31T00:40"])
  })
})
