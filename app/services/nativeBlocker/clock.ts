import NativeBlocker from "@/specs/NativeBlocker"
import type { Clock } from "core/ports/clock"

export const clock: Clock = {
  getNow: () => Date.now(),
  getElapsedRealtime: () => NativeBlocker.getElapsedRealtime(),
  getBootCount: () => NativeBlocker.getBootCount(),
  getTimeZoneId: () => NativeBlocker.getTimeZoneId(),
  getUtcOffsetMs: (timeZoneId, instant) => NativeBlocker.getUtcOffsetMs(timeZoneId, instant),
  getTimeFormat: () => ({
    is24Hour: NativeBlocker.is24HourFormat(),
    firstDayOfWeek: NativeBlocker.getFirstDayOfWeek(),
  }),
}
