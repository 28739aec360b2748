import type { LockState } from "../lockState"
import type { BlockRequest } from "../ports/blocker"

export function recordBlockedLaunches(state: LockState, requests: BlockRequest[]): LockState {
  const recordedIds = new Set(state.blockedLaunches.map(({ id }) => id))
  const newLaunches = requests
    .filter(({ id, type }) => type === "blockRequest" && !recordedIds.has(id))
    .map(({ id, packageName, occurredAt }) => ({ id, packageName, occurredAt }))
  if (newLaunches.length === 0) return state
  return { ...state, blockedLaunches: [...state.blockedLaunches, ...newLaunches] }
}
