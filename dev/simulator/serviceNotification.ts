import { getLocks, isInEffect, isSuspended } from "./blockDecision"
import { describeLocks, formatChronometer, formatElapsedTime, formatInstant } from "./lockText"
import type { VisibleNotification } from "./simulatorApi"
import { canScheduleExactAlarms, type StoredState } from "./storedState"

const ONGOING_NOTIFICATION_ID = "ongoing-lock"

/** The foreground service's notification. `body` starts with its chronometer, if it has one. */
export function buildServiceNotification(
  state: StoredState,
  now: number
): VisibleNotification | null {
  const id = ONGOING_NOTIFICATION_ID
  const locks = state.plan ? getLocks(state.plan) : []
  const activeLocks = locks.filter(({ interval }) => isInEffect(interval, now))
  const suspendedLock = locks.find(({ interval }) => isSuspended(interval, now))
  const nextLock = suspendedLock ?? locks.find(({ interval }) => now < (interval.startsAt ?? now))
  const nextStartsAt = nextLock?.interval.startsAt ?? now
  const nextStartTime = formatInstant(state, nextStartsAt)

  if (activeLocks.length > 0) {
    const text = suspendedLock
      ? `${suspendedLock.profile.name} is on a break until ${nextStartTime}.`
      : "Your chosen apps are blocked."
    const body = `${formatElapsedTime(activeLocks, now)} · ${text}`
    return { id, title: describeLocks(state, activeLocks), body }
  }
  if (suspendedLock) {
    const outcome =
      nextStartsAt === suspendedLock.interval.endsAt ? "The lock ends" : "Blocking resumes"
    const body = `${formatChronometer(nextStartsAt - now)} · ${outcome} at ${nextStartTime}.`
    return { id, title: `${suspendedLock.profile.name} is on a break`, body }
  }
  if (nextLock && !canScheduleExactAlarms(state)) {
    const body = "Allow alarms and reminders for Blocker Tags to hide this notification."
    return { id, title: `Next lock: ${nextLock.profile.name}, ${nextStartTime}`, body }
  }
  return null
}
