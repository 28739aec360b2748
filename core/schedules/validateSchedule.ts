import type { ScheduleDraft } from "./schedule"
import { isTimeOfDay } from "../time/timeOfDay"

export interface ScheduleErrors {
  daysOfWeek?: "empty" | "invalid"
  startTime?: "invalid"
  endTime?: "invalid" | "equalsStartTime"
}

/** Returns an object without keys for a valid schedule. */
export function validateSchedule({
  daysOfWeek,
  startTime,
  endTime,
}: ScheduleDraft): ScheduleErrors {
  const errors: ScheduleErrors = {}
  if (daysOfWeek.length === 0) errors.daysOfWeek = "empty"
  if (!daysOfWeek.every(isDayOfWeek)) errors.daysOfWeek = "invalid"
  if (!isTimeOfDay(startTime)) errors.startTime = "invalid"
  if (endTime !== null && !isTimeOfDay(endTime)) errors.endTime = "invalid"
  if (endTime === startTime) errors.endTime = "equalsStartTime"
  return errors
}

function isDayOfWeek(day: number): boolean {
  return Number.isInteger(day) && day >= 1 && day <= 7
}
