import type { LockSession } from "./lockSession"
import { createSession, expireSession } from "./sessionTransitions"
import type { LockState } from "../lockState"
import { isLockable } from "../profiles/profile"
import type { Schedule } from "../schedules/schedule"
import type { ScheduleOccurrence } from "../schedules/scheduleOccurrences"

/**
 * Applies `occurrences`, which are in time order, and every end up to `until`. At one instant,
 * ends apply before starts. Returns `state.sessions` itself if nothing changed.
 */
export function advanceSessions(
  state: Pick<LockState, "profiles" | "sessions">,
  occurrences: ScheduleOccurrence<Schedule>[],
  until: number,
  createSessionId: () => string
): LockSession[] {
  const profilesById = new Map(state.profiles.map((profile) => [profile.id, profile]))
  const sessions = [...state.sessions]
  const activeIndexByProfileId = new Map<string, number>()
  sessions.forEach((session, index) => {
    if (session.state === "active") activeIndexByProfileId.set(session.profileId, index)
  })

  for (const { schedule, startsAt, endsAt } of occurrences) {
    const profile = profilesById.get(schedule.profileId)
    if (!profile || !isLockable(profile)) continue

    const activeIndex = activeIndexByProfileId.get(profile.id)
    if (activeIndex !== undefined) {
      sessions[activeIndex] = expireSession(sessions[activeIndex], startsAt)
      if (sessions[activeIndex].state === "active") continue
    }
    activeIndexByProfileId.set(profile.id, sessions.length)
    sessions.push(
      createSession(profile, {
        id: createSessionId(),
        startedAt: startsAt,
        schedule: { id: schedule.id, endsAt },
      })
    )
  }

  for (const index of activeIndexByProfileId.values()) {
    sessions[index] = expireSession(sessions[index], until)
  }
  const hasChanged = sessions.some((session, index) => session !== state.sessions[index])
  return hasChanged ? sessions : state.sessions
}
