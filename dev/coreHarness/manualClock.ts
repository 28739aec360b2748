import type { Clock } from "core/ports/clock"

import { getUtcOffsetMs } from "../simulator/simulatedClock"

export interface ManualClock extends Clock {
  advance(durationMs: number): void
  setNow(instant: number): void
  setTimeZone(timeZoneId: string): void
  reboot(downtimeMs: number): void
}

export function createManualClock(initialNow: number, initialTimeZoneId: string): ManualClock {
  let now = initialNow
  let timeZoneId = initialTimeZoneId
  let elapsedRealtime = 0
  let bootCount = 1
  return {
    getNow: () => now,
    getElapsedRealtime: () => elapsedRealtime,
    getBootCount: () => bootCount,
    getTimeZoneId: () => timeZoneId,
    getUtcOffsetMs,
    getTimeFormat: () => ({ is24Hour: true, firstDayOfWeek: 1 }),
    advance(durationMs) {
      now += durationMs
      elapsedRealtime += durationMs
    },
    setNow(instant) {
      now = instant
    },
    setTimeZone(newTimeZoneId) {
      timeZoneId = newTimeZoneId
    },
    reboot(downtimeMs) {
      now += downtimeMs
      elapsedRealtime = 0
      bootCount += 1
    },
  }
}
