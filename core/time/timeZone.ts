import { DAY_MS } from "./durations"
import type { Clock } from "../ports/clock"

export interface TimeZone {
  getUtcOffsetMs(instant: number): number
}

const zonesByClock = new WeakMap<Clock, Map<string, TimeZone>>()

/** Returns the same object for the same zone, so it can serve as a memoization dependency. */
export function getTimeZone(clock: Clock, timeZoneId: string = clock.getTimeZoneId()): TimeZone {
  const zones = zonesByClock.get(clock) ?? new Map<string, TimeZone>()
  zonesByClock.set(clock, zones)
  const zone = zones.get(timeZoneId) ?? createCachedTimeZone(clock, timeZoneId)
  zones.set(timeZoneId, zone)
  return zone
}

/** Each Clock call crosses into Kotlin, so only a UTC day with a transition is asked per instant. */
function createCachedTimeZone(clock: Clock, timeZoneId: string): TimeZone {
  const offsetsByUtcDay = new Map<number, number>()

  function getOffsetAtDayStart(utcDay: number): number {
    const offset = offsetsByUtcDay.get(utcDay) ?? clock.getUtcOffsetMs(timeZoneId, utcDay * DAY_MS)
    offsetsByUtcDay.set(utcDay, offset)
    return offset
  }

  return {
    getUtcOffsetMs(instant) {
      const utcDay = Math.floor(instant / DAY_MS)
      const offset = getOffsetAtDayStart(utcDay)
      const hasTransition = offset !== getOffsetAtDayStart(utcDay + 1)
      return hasTransition ? clock.getUtcOffsetMs(timeZoneId, instant) : offset
    },
  }
}
