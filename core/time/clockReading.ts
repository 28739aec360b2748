import type { Clock } from "../ports/clock"

export interface ClockReading {
  now: number
  timeZoneId: string
  bootCount: number
  elapsedRealtime: number
}

export function readClock(clock: Clock): ClockReading {
  return {
    now: clock.getNow(),
    timeZoneId: clock.getTimeZoneId(),
    bootCount: clock.getBootCount(),
    elapsedRealtime: clock.getElapsedRealtime(),
  }
}
