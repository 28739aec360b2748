import type { ScheduleDraft } from "./schedule"
import { MINUTES_PER_DAY } from "../time/durations"
import { parseTimeOfDay } from "../time/timeOfDay"

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

export function isShortenedByAutoEnd(
  schedule: ScheduleDraft,
  autoEndMinutes: number | null
): boolean {
  const spanMinutes = getSpanMinutes(schedule)
  return spanMinutes !== null && autoEndMinutes !== null && autoEndMinutes < spanMinutes
}

/** Whether one enabled schedule starts while another one's lock is on, which skips that start. */
export function hasOverlappingSchedules(
  schedules: ScheduleDraft[],
  autoEndMinutes: number | null
): boolean {
  const spans = schedules
    .filter((schedule) => schedule.enabled)
    .flatMap((schedule) =>
      schedule.daysOfWeek.map((day) => ({
        startMinute: (day - 1) * MINUTES_PER_DAY + parseTimeOfDay(schedule.startTime),
        lengthMinutes: getLockMinutes(schedule, autoEndMinutes),
      }))
    )
  return spans.some((span) =>
    spans.some(
      (otherSpan) =>
        otherSpan !== span &&
        (otherSpan.startMinute - span.startMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK <
          span.lengthMinutes
    )
  )
}

/** A lock without any end counts as its first minute, since the user decides when it ends. */
function getLockMinutes(schedule: ScheduleDraft, autoEndMinutes: number | null): number {
  const limits = [getSpanMinutes(schedule), autoEndMinutes].filter((limit) => limit !== null)
  return limits.length > 0 ? Math.min(...limits) : 1
}

function getSpanMinutes({ startTime, endTime }: ScheduleDraft): number | null {
  if (endTime === null) return null
  return (parseTimeOfDay(endTime) - parseTimeOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY
}
