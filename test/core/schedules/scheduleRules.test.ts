import { hasOverlappingSchedules, isShortenedByAutoEnd } from "core/schedules/scheduleConflicts"
import { findFirstStart } from "core/schedules/scheduleOccurrences"
import { validateSchedule } from "core/schedules/validateSchedule"

import { buildSchedule } from "../support/builders"

describe("validateSchedule", () => {
  it.each([
    [{}, {}],
    [{ endTime: null }, {}],
    [{ daysOfWeek: [] }, { daysOfWeek: "empty" }],
    [{ daysOfWeek: [0] }, { daysOfWeek: "invalid" }],
    [{ startTime: "24:00" }, { startTime: "invalid" }],
    [{ endTime: "9:00" }, { endTime: "invalid" }],
    [{ endTime: "09:00" }, { endTime: "equalsStartTime" }],
  ])("maps %j to %j", (overrides, expectedErrors) => {
    expect(validateSchedule(buildSchedule(overrides))).toEqual(expectedErrors)
  })
})

describe("hasOverlappingSchedules", () => {
  const sundayNight = buildSchedule({ daysOfWeek: [7], startTime: "22:00", endTime: "10:00" })

  it("finds a Sunday night that runs into Monday morning", () => {
    expect(hasOverlappingSchedules([sundayNight, buildSchedule({ daysOfWeek: [1] })], null)).toBe(
      true
    )
  })

  it("accepts spans that only touch", () => {
    expect(
      hasOverlappingSchedules([sundayNight, buildSchedule({ startTime: "10:00" })], null)
    ).toBe(false)
  })

  it("accepts spans that auto-end separates", () => {
    expect(hasOverlappingSchedules([sundayNight, buildSchedule()], 60)).toBe(false)
  })

  it("ignores a disabled schedule", () => {
    expect(hasOverlappingSchedules([sundayNight, buildSchedule({ enabled: false })], null)).toBe(
      false
    )
  })
})

it.each([
  [179, true],
  [180, false],
  [null, false],
])("isShortenedByAutoEnd of %s min on a 3 h span is %s", (autoEndMinutes, expected) => {
  expect(isShortenedByAutoEnd(buildSchedule(), autoEndMinutes)).toBe(expected)
})

it("findFirstStart is a week ahead for a weekly schedule inside its span", () => {
  const utcZone = { getUtcOffsetMs: () => 0 }
  const firstStart = findFirstStart(
    buildSchedule({ daysOfWeek: [1] }),
    utcZone,
    Date.parse("2027-01-04T10:00Z")
  )
  expect(firstStart).toBe(Date.parse("2027-01-11T09:00Z"))
})
