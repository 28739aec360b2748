import type { TimeFormat } from "core/ports/clock"
import { getCalendarDate, getDayOfWeek, getLocalTime } from "core/time/localTime"
import { parseTimeOfDay, serializeTimeOfDay } from "core/time/timeOfDay"
import type { TimeZone } from "core/time/timeZone"

import { i18n } from "./i18n"

type WeekdayWidth = "long" | "short" | "narrow"

export interface TimeFormatter {
  zone: TimeZone
  is24Hour: boolean
  /** 1 (Monday) to 7 (Sunday), rotated to start on the phone's first day of the week. */
  daysOfWeek: number[]
  /** "22:30" or "10:30 PM", from "HH:mm". */
  formatTimeOfDay: (time: string) => string
  /** "22:30" or "10:30 PM". */
  formatTime: (instant: number) => string
  /** "Today", "Yesterday", "Tomorrow" or "Mon, Jan 4". */
  formatDay: (epochDay: number, now: number) => string
  /** "Today 22:30", "Tomorrow 09:00", "Mon 09:00" within 6 days of `now`, else with the date. */
  formatDayAndTime: (instant: number, now: number) => string
  /** formatTime on the local day of `now`, otherwise formatDayAndTime. */
  formatRelativeTime: (instant: number, now: number) => string
}

/** `dayOfWeek` is 1 for Monday. */
export function formatWeekday(dayOfWeek: number, width: WeekdayWidth): string {
  return i18n.t(`time.weekdays.${width}`, { returnObjects: true })[dayOfWeek - 1]
}

function formatDate(epochDay: number): string {
  const { month, dayOfMonth } = getCalendarDate(epochDay)
  return i18n.t("time.date", {
    weekday: formatWeekday(getDayOfWeek(epochDay), "short"),
    month: i18n.t("time.months", { returnObjects: true })[month - 1],
    dayOfMonth,
  })
}

export function createTimeFormatter(
  zone: TimeZone,
  { is24Hour, firstDayOfWeek }: TimeFormat
): TimeFormatter {
  function formatMinuteOfDay(minuteOfDay: number): string {
    if (is24Hour) return serializeTimeOfDay(minuteOfDay)
    const hour = Math.floor(minuteOfDay / 60)
    const time = `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, "0")}`
    return i18n.t(hour < 12 ? "time.beforeNoon" : "time.afterNoon", { time })
  }

  function formatTime(instant: number): string {
    return formatMinuteOfDay(getLocalTime(zone, instant).minuteOfDay)
  }

  function getDayOffset(epochDay: number, now: number): number {
    return epochDay - getLocalTime(zone, now).epochDay
  }

  function formatDay(epochDay: number, now: number): string {
    const dayOffset = getDayOffset(epochDay, now)
    if (dayOffset === 0) return i18n.t("time.today")
    if (dayOffset === 1) return i18n.t("time.tomorrow")
    if (dayOffset === -1) return i18n.t("time.yesterday")
    return formatDate(epochDay)
  }

  function formatDayAndTime(instant: number, now: number): string {
    const { epochDay } = getLocalTime(zone, instant)
    const dayDistance = Math.abs(getDayOffset(epochDay, now))
    const day =
      dayDistance > 1 && dayDistance < 7
        ? formatWeekday(getDayOfWeek(epochDay), "short")
        : formatDay(epochDay, now)
    return i18n.t("time.dayAndTime", { day, time: formatTime(instant) })
  }

  function formatRelativeTime(instant: number, now: number): string {
    const isSameDay = getDayOffset(getLocalTime(zone, instant).epochDay, now) === 0
    return isSameDay ? formatTime(instant) : formatDayAndTime(instant, now)
  }

  return {
    zone,
    is24Hour,
    daysOfWeek: Array.from({ length: 7 }, (_, index) => ((firstDayOfWeek - 1 + index) % 7) + 1),
    formatTimeOfDay: (time) => formatMinuteOfDay(parseTimeOfDay(time)),
    formatTime,
    formatDay,
    formatDayAndTime,
    formatRelativeTime,
  }
}
