import type { Lock } from "./blockDecision"
import { getDateTimeFormat } from "./dateTimeFormat"
import type { StoredState } from "./storedState"

// The wording follows android/app/src/main/res/values/strings.xml.

/** Formats `instant` in the phone's zone and hour format. */
export function formatInstant(
  state: Pick<StoredState, "clock" | "traits">,
  instant: number,
  options: Intl.DateTimeFormatOptions = { hour: "2-digit", minute: "2-digit" }
): string {
  const hourCycle = state.traits.is24Hour ? "h23" : "h12"
  const timeZone = state.clock.timeZoneId
  return getDateTimeFormat({ ...options, hourCycle, timeZone }).format(instant)
}

/** Formats like Android's Chronometer: "04:07", then "1:04:07". */
export function formatChronometer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  const hours = Math.floor(totalSeconds / 3600)
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":")
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}

export function formatElapsedTime(locks: Lock[], now: number): string {
  const startedAt = Math.min(...locks.map(({ interval }) => interval.sessionStartedAt))
  return formatChronometer(now - startedAt)
}

/** "Focus is on", or "Focus, Dinner are on until 12:00". */
export function describeLocks(state: StoredState, locks: Lock[]): string {
  const names = locks.map(({ profile }) => profile.name).join(", ")
  const endsAt = Math.max(...locks.map(({ interval }) => interval.endsAt ?? Infinity))
  const suffix = endsAt === Infinity ? "" : ` until ${formatInstant(state, endsAt)}`
  return `${names} ${locks.length === 1 ? "is" : "are"} on${suffix}`
}
