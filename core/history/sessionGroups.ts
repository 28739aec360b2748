import type { LockSession } from "../locks/lockSession"
import { getLocalTime } from "../time/localTime"
import type { TimeZone } from "../time/timeZone"

export interface SessionGroup {
  epochDay: number
  sessions: LockSession[]
}

/** Groups by the local day of the start, newest first. */
export function groupSessionsByDay(sessions: LockSession[], zone: TimeZone): SessionGroup[] {
  const groups: SessionGroup[] = []
  const newestFirst = [...sessions]
    .reverse()
    .sort((first, second) => second.startedAt - first.startedAt)
  for (const session of newestFirst) {
    const { epochDay } = getLocalTime(zone, session.startedAt)
    const lastGroup = groups[groups.length - 1]
    if (lastGroup?.epochDay === epochDay) lastGroup.sessions.push(session)
    else groups.push({ epochDay, sessions: [session] })
  }
  return groups
}
