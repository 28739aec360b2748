import { summarizeBlockedLaunches } from "core/history/blockedLaunchSummary"
import { getConsecutiveDayCount, getDailyTotals } from "core/history/lockedTime"
import { groupSessionsByDay } from "core/history/sessionGroups"
import { DAY_MS, MINUTE_MS } from "core/time/durations"
import { getTimeZone } from "core/time/timeZone"

import { createManualClock } from "../../../dev/coreHarness/manualClock"
import { advanceTime, getSessions, setUpCore, setUpLockedCore } from "../support/builders"

const NOW = Date.parse("2027-01-10T18:00Z")
const getZone = (timeZoneId = "UTC") => getTimeZone(createManualClock(NOW, timeZoneId))

/** `start` and `end` are "DDTHH:mm" in January 2027, UTC. */
function buildSession(start, end) {
  const endedAt = end ? Date.parse(`2027-01-${end}Z`) : null
  const startedAt = Date.parse(`2027-01-${start}Z`)
  return { startedAt, endedAt, endsAt: null, state: end ? "ended" : "active", suspensions: [] }
}

function getDailyMinutes(sessions, zone = getZone(), now = NOW) {
  return getDailyTotals(sessions, zone, now).map(({ lockedMs }) => lockedMs / MINUTE_MS)
}

describe("getDailyTotals", () => {
  it("splits a session at midnight", () => {
    expect(getDailyMinutes([buildSession("08T23:00", "09T00:30")])).toEqual([0, 0, 0, 0, 60, 30, 0])
  })

  it("uses local midnight", () => {
    const sessions = [buildSession("08T22:00", "08T23:30")]
    expect(getDailyMinutes(sessions, getZone("Europe/Paris"))).toEqual([0, 0, 0, 0, 60, 30, 0])
  })

  it("counts overlapping sessions once", () => {
    const sessions = [buildSession("10T10:00", "10T12:00"), buildSession("10T09:00", "10T11:00")]
    expect(getDailyMinutes(sessions)[6]).toBe(180)
  })

  it("counts an active session up to now", () => {
    expect(getDailyMinutes([buildSession("10T17:15")])[6]).toBe(45)
  })

  it("counts nothing for a session dated after now", () => {
    expect(getDailyMinutes([buildSession("10T19:00", "10T20:00")])[6]).toBe(0)
  })

  it("gives a day that loses an hour 23 hours", () => {
    const minutes = getDailyMinutes(
      [buildSession("01T00:00")],
      getZone("Europe/Paris"),
      Date.parse("2027-03-29T12:00Z")
    )
    expect(minutes[5]).toBe(23 * 60)
  })
})

describe("getConsecutiveDayCount", () => {
  it.each([
    ["no sessions", [], 0],
    ["three days up to today", ["08", "09", "10"], 3],
    ["two days up to yesterday", ["08", "09"], 2],
    ["a gap before today", ["07", "08", "10"], 1],
    ["a streak that ended two days ago", ["07", "08"], 0],
  ])("counts %s", (_description, days, expectedCount) => {
    const sessions = days.map((day) => buildSession(`${day}T09:00`, `${day}T10:00`))
    expect(getConsecutiveDayCount(sessions, getZone(), NOW)).toBe(expectedCount)
  })

  it("stops at the retention period", () => {
    expect(getConsecutiveDayCount([buildSession("01T00:00")], getZone(), NOW + 60 * DAY_MS)).toBe(
      30
    )
  })
})

it("groupSessionsByDay orders days and sessions newest first", () => {
  const [first, second, third] = ["08T09:00", "10T09:00", "10T12:00"].map((start) =>
    buildSession(start)
  )
  const groups = groupSessionsByDay([first, third, second], getZone())
  expect(groups.map(({ sessions }) => sessions)).toEqual([[third, second], [first]])
})

describe("retention", () => {
  it.each([
    [30 * DAY_MS, 1],
    [30 * DAY_MS + 1, 0],
  ])("%i ms after its end leaves %i sessions", async (ageMs, expectedCount) => {
    const harness = await setUpLockedCore()
    await harness.core.endPressLock("work")
    await advanceTime(harness, ageMs)
    await harness.restart()
    expect(getSessions(harness)).toHaveLength(expectedCount)
  })

  it("never removes an active session", async () => {
    const harness = await setUpLockedCore()
    await advanceTime(harness, 90 * DAY_MS)
    expect(getSessions(harness)).toHaveLength(1)
  })
})

describe("blocked launches", () => {
  async function recordRequest(harness, type = "blockRequest") {
    const request = {
      id: "request",
      type,
      packageName: "com.clips",
      occurredAt: harness.clock.getNow(),
    }
    await harness.core.recordBlockedLaunches([request])
  }

  it("counts a request that is read twice once", async () => {
    const harness = await setUpCore()
    await recordRequest(harness)
    await harness.restart()
    await recordRequest(harness)
    expect(harness.getSnapshot().blockedLaunches).toHaveLength(1)
  })

  it("does not count the overlay's Unlock button", async () => {
    const harness = await setUpCore()
    await recordRequest(harness, "unlockRequest")
    expect(harness.getSnapshot().blockedLaunches).toEqual([])
  })

  it("are dropped after 30 days", async () => {
    const harness = await setUpCore()
    await recordRequest(harness)
    await advanceTime(harness, 31 * DAY_MS)
    expect(harness.getSnapshot().blockedLaunches).toEqual([])
  })

  it("are summarized for the week, most-tried first", () => {
    const launches = [
      ["a", 0],
      ["b", 1],
      ["b", 6],
      ["a", 7],
    ].map(([packageName, dayCount]) => ({
      packageName,
      occurredAt: NOW - dayCount * DAY_MS,
    }))
    expect(summarizeBlockedLaunches(launches, getZone(), NOW)).toEqual({
      totalCount: 3,
      packages: [
        { packageName: "b", launchCount: 2 },
        { packageName: "a", launchCount: 1 },
      ],
    })
  })
})
