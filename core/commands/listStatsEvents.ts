import type { LockState } from "../lockState"
import type { StatsEventName } from "../telemetry/statsRecorder"

/** The statistics events that a committed change stands for. */
export function listStatsEvents(previous: LockState, next: LockState): StatsEventName[] {
  const previousSessionStates = new Map(previous.sessions.map(({ id, state }) => [id, state]))
  const sessionEvents = next.sessions.flatMap(({ id, state }) => {
    const events: StatsEventName[] = []
    if (!previousSessionStates.has(id)) events.push("lock_started")
    if (state === "ended" && previousSessionStates.get(id) !== "ended") events.push("lock_ended")
    return events
  })

  const recordEvents: StatsEventName[] = []
  if (next.profiles.length > previous.profiles.length) recordEvents.push("profile_created")
  if (next.keys.length > previous.keys.length) recordEvents.push("key_created")
  if (next.emergency.usedLog.length > previous.emergency.usedLog.length) {
    recordEvents.push("emergency_unlock_used")
  }
  if (next.emergency.appliedRefillNonces.length > previous.emergency.appliedRefillNonces.length) {
    recordEvents.push("refill_applied")
  }
  return [...recordEvents, ...sessionEvents]
}
