import type { LockState } from "../lockState"
import { DAY_MS } from "../time/durations"

export const RETENTION_DAY_COUNT = 30
export const RETENTION_MS = RETENTION_DAY_COUNT * DAY_MS

/** Keeps every active session, and deletes nothing while the date may be wrong. */
export function pruneHistory(state: LockState): LockState {
  const { reconciledAt, clockJump } = state.checkpoint
  if (clockJump) return state

  const cutoff = reconciledAt - RETENTION_MS
  return {
    ...state,
    sessions: filterRecords(state.sessions, ({ endedAt }) => endedAt === null || endedAt >= cutoff),
    blockedLaunches: filterRecords(state.blockedLaunches, ({ occurredAt }) => occurredAt >= cutoff),
  }
}

/** Keeps the array's identity if nothing is removed. */
function filterRecords<T>(records: T[], isKept: (record: T) => boolean): T[] {
  return records.every(isKept) ? records : records.filter(isKept)
}
