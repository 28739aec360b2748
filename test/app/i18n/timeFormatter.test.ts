import { createTimeFormatter, formatWeekday } from "@/i18n/timeFormatter"
import { DAY_MS, HOUR_MS } from "core/time/durations"

// A Monday.
const NOW = Date.parse("2027-01-11T08:00:00Z")
const TODAY = Math.floor(NOW / DAY_MS)

function createFormatter({ offsetHours = 0, is24Hour = true, firstDayOfWeek = 1 } = {}) {
  const zone = { getUtcOffsetMs: () => offsetHours * HOUR_MS }
  return createTimeFormatter(zone, { is24Hour, firstDayOfWeek })
}

it("keeps the leading zero in the 24-hour format", () => {
  expect(createFormatter().formatTimeOfDay("09:05")).toBe("09:05")
})

it.each([
  ["00:00", "12:00\u00A0AM"],
  ["09:05", "9:05\u00A0AM"],
  ["12:00", "12:00\u00A0PM"],
  ["23:59", "11:59\u00A0PM"],
])("formats %s as %s in the 12-hour format", (time, expectedText) => {
  expect(createFormatter({ is24Hour: false }).formatTimeOfDay(time)).toBe(expectedText)
})

it("formats an instant in the given zone", () => {
  expect(createFormatter({ offsetHours: 5.5 }).formatTime(NOW)).toBe("13:30")
})

it.each([
  [0, "Today"],
  [1, "Tomorrow"],
  [-1, "Yesterday"],
  [-11, "Thu, Dec 31"],
])("formats the day at offset %d as %s", (dayOffset, expectedText) => {
  expect(createFormatter().formatDay(TODAY + dayOffset, NOW)).toBe(expectedText)
})

it("determines today in the given zone, not in UTC", () => {
  expect(createFormatter({ offsetHours: -10 }).formatDay(TODAY, NOW)).toBe("Tomorrow")
})

it.each([
  [0, "Today 08:00"],
  [1, "Tomorrow 08:00"],
  [6, "Sun 08:00"],
  [7, "Mon, Jan 18 08:00"],
])("formats an instant %d days ahead as %s", (dayOffset, expectedText) => {
  expect(createFormatter().formatDayAndTime(NOW + dayOffset * DAY_MS, NOW)).toBe(expectedText)
})

it.each([
  [15, "23:00"],
  [16, "Tomorrow 00:00"],
])("formats the relative time %d hours ahead as %s", (hourOffset, expectedText) => {
  expect(createFormatter().formatRelativeTime(NOW + hourOffset * HOUR_MS, NOW)).toBe(expectedText)
})

it("starts daysOfWeek at firstDayOfWeek", () => {
  expect(createFormatter({ firstDayOfWeek: 7 }).daysOfWeek).toEqual([7, 1, 2, 3, 4, 5, 6])
})

it("names day 1 Monday and day 7 Sunday", () => {
  expect([formatWeekday(1, "long"), formatWeekday(7, "short")]).toEqual(["Monday", "Sun"])
})
