import { RETENTION_DAY_COUNT } from "./retention"
import type { LockSession } from "../locks/lockSession"
import { getLocalTime, resolveLocalTime } from "../time/localTime"
import type { TimeZone } from "../time/timeZone"

export const CHART_DAY_COUNT = 7

export interface DailyTotal {
  epochDay: number
  lockedMs: number
}

interface Span {
  start: number
  end: number
}

/** Leaves breaks out. An active session counts up to `now`. */
export function getLockedDurationMs(session: LockSession, now: number): number {
  return getLockedSpans(session, now).reduce((total, { start, end }) => total + end - start, 0)
}

/** Oldest first, ending with today. Splits at local midnight, and counts overlapping locks once. */
export function getDailyTotals(
  sessions: LockSession[],
  zone: TimeZone,
  now: number,
  dayCount: number = CHART_DAY_COUNT
): DailyTotal[] {
  const firstDay = getLocalTime(zone, now).epochDay - dayCount + 1
  const firstDayStart = resolveLocalTime(zone, firstDay, 0)
  const recentSessions = sessions.filter(({ endedAt }) => (endedAt ?? now) > firstDayStart)
  const spans = mergeSpans(recentSessions.flatMap((session) => getLockedSpans(session, now)))

  return Array.from({ length: dayCount }, (_, index) => {
    const epochDay = firstDay + index
    const dayStart = resolveLocalTime(zone, epochDay, 0)
    const dayEnd = resolveLocalTime(zone, epochDay + 1, 0)
    const lockedMs = spans.reduce(
      (total, { start, end }) =>
        total + Math.max(0, Math.min(end, dayEnd) - Math.max(start, dayStart)),
      0
    )
    return { epochDay, lockedMs }
  })
}

/**
 * The streak of days with a lock, up to today or, while today has none yet, up to yesterday.
 * History is kept for RETENTION_DAY_COUNT days, so that value means "at least".
 */
export function getConsecutiveDayCount(
  sessions: LockSession[],
  zone: TimeZone,
  now: number
): number {
  const totals = getDailyTotals(sessions, zone, now, RETENTION_DAY_COUNT + 1).reverse()
  const hasLockToday = totals[0].lockedMs > 0 || sessions.some(({ state }) => state === "active")
  const firstGapIndex = totals.slice(1).findIndex(({ lockedMs }) => lockedMs === 0)
  if (firstGapIndex === -1) return RETENTION_DAY_COUNT
  return firstGapIndex + (hasLockToday ? 1 : 0)
}

function getLockedSpans(session: LockSession, now: number): Span[] {
  const sessionEnd = Math.min(session.endedAt ?? session.endsAt ?? now, now)
  const spans: Span[] = []
  let start = session.startedAt
  for (const suspension of session.suspensions) {
    spans.push({ start, end: Math.min(suspension.startedAt, sessionEnd) })
    start = suspension.endsAt
  }
  spans.push({ start, end: sessionEnd })
  return spans.filter((span) => span.end > span.start)
}

function mergeSpans(spans: Span[]): Span[] {
  const mergedSpans: Span[] = []
  for (const span of spans.sort((first, second) => first.start - second.start)) {
    const lastSpan = mergedSpans[mergedSpans.length - 1]
    if (lastSpan && span.start <= lastSpan.end) lastSpan.end = Math.max(lastSpan.end, span.end)
    else mergedSpans.push({ ...span })
  }
  return mergedSpans
}
