import { groupSessionsByDay } from "core/history/sessionGroups"
import type { LockSession } from "core/locks/lockSession"
import type { TimeZone } from "core/time/timeZone"

export type HistoryItem =
  | { type: "day"; key: string; epochDay: number }
  | { type: "session"; key: string; session: LockSession; isFirst: boolean; isLast: boolean }

/** Flattens the day groups for a virtualised list. */
export function buildHistoryItems(sessions: LockSession[], zone: TimeZone): HistoryItem[] {
  return groupSessionsByDay(sessions, zone).flatMap((group): HistoryItem[] => [
    { type: "day", key: `day-${group.epochDay}`, epochDay: group.epochDay },
    ...group.sessions.map((session, index) => ({
      type: "session" as const,
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === group.sessions.length - 1,
    })),
  ])
}
