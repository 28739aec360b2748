import { DAY_MS, MINUTE_MS } from "./durations"
import type { TimeZone } from "./timeZone"

export interface LocalTime {
  /** The local calendar date, as days since 1970-01-01. */
  epochDay: number
  minuteOfDay: number
}

export interface CalendarDate {
  year: number
  /** 1 is January. */
  month: number
  dayOfMonth: number
}

export function getLocalTime(zone: TimeZone, instant: number): LocalTime {
  const localMs = instant + zone.getUtcOffsetMs(instant)
  const epochDay = Math.floor(localMs / DAY_MS)
  return { epochDay, minuteOfDay: Math.floor((localMs - epochDay * DAY_MS) / MINUTE_MS) }
}

/** 1 is Monday and 7 is Sunday. */
export function getDayOfWeek(epochDay: number): number {
  // Epoch day 0 was a Thursday.
  return ((((epochDay + 3) % 7) + 7) % 7) + 1
}

export function getCalendarDate(epochDay: number): CalendarDate {
  const date = new Date(epochDay * DAY_MS)
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  }
}

/** A repeated local time resolves to its first occurrence, a skipped one to the end of the gap. */
export function resolveLocalTime(zone: TimeZone, epochDay: number, minuteOfDay: number): number {
  const localMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS
  const offsetBefore = zone.getUtcOffsetMs(localMs - DAY_MS)
  const offsetAfter = zone.getUtcOffsetMs(localMs + DAY_MS)
  for (const offset of [offsetBefore, offsetAfter]) {
    if (zone.getUtcOffsetMs(localMs - offset) === offset) return localMs - offset
  }

  let gapEnd = localMs - offsetAfter
  while (gapEnd < localMs - offsetBefore && zone.getUtcOffsetMs(gapEnd) === offsetBefore) {
    gapEnd += MINUTE_MS
  }
  return gapEnd
}
