import {
  formatCompactDuration,
  formatDuration,
  formatSpokenDuration,
  formatTimer,
} from "@/i18n/formatDuration"
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time/durations"

it.each([
  [0, "0m"],
  [-MINUTE_MS, "0m"],
  [59 * SECOND_MS, "<1m"],
  [HOUR_MS - 1, "59m"],
  [3 * HOUR_MS, "3h"],
  [27 * HOUR_MS + 5 * MINUTE_MS, "27h 5m"],
])("formatDuration(%d) is %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText)
})

it.each([
  [45 * MINUTE_MS, "45m"],
  [3 * HOUR_MS, "3h"],
  [3 * HOUR_MS + 5 * MINUTE_MS, "3h 05"],
])("formatCompactDuration(%d) is %s", (durationMs, expectedText) => {
  expect(formatCompactDuration(durationMs)).toBe(expectedText)
})

it.each([
  [0, "0 minutes"],
  [SECOND_MS, "less than a minute"],
  [HOUR_MS + MINUTE_MS, "1 hour 1 minute"],
  [2 * HOUR_MS, "2 hours"],
])("formatSpokenDuration(%d) is %s", (durationMs, expectedText) => {
  expect(formatSpokenDuration(durationMs)).toBe(expectedText)
})

it.each([
  [-SECOND_MS, "00:00"],
  [7 * SECOND_MS + 999, "00:07"],
  [HOUR_MS + 4 * MINUTE_MS + 7 * SECOND_MS, "1:04:07"],
  [100 * HOUR_MS, "100:00:00"],
])("formatTimer(%d) is %s", (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText)
})
