import { advanceSessions } from "./advanceSessions"
import type { BlockInterval, EnforcementPlan, PlanProfile } from "./enforcementPlan"
import { getActiveSessions, type LockSession } from "./lockSession"
import { findCurrentSuspension } from "./suspensions"
import type { LockState } from "../lockState"
import { getListedPackages, type Profile } from "../profiles/profile"
import { listOccurrences } from "../schedules/scheduleOccurrences"
import type { DetectionMode } from "../settings/appSettings"
import { DAY_MS } from "../time/durations"
import type { TimeZone } from "../time/timeZone"

export const PLAN_HORIZON_MS = 8 * DAY_MS
export const MAX_SETTINGS_BLOCK_MS = DAY_MS

/** Runs the reconciliation reducer PLAN_HORIZON_MS past the checkpoint of a reconciled state. */
export function buildEnforcementPlan(
  state: LockState,
  zone: TimeZone,
  detectionMode: DetectionMode
): EnforcementPlan {
  const now = state.checkpoint.reconciledAt
  const horizon = now + PLAN_HORIZON_MS
  const projectedSessions = advanceSessions(
    { profiles: state.profiles, sessions: getActiveSessions(state.sessions) },
    listOccurrences(state.schedules, zone, now, horizon),
    horizon,
    () => "projected"
  )
  const strictProfileIds = new Set(
    state.profiles.filter(({ isStrict }) => isStrict).map(({ id }) => id)
  )
  const intervals = projectedSessions
    .map((session) => buildInterval(session, strictProfileIds.has(session.profileId), now))
    .sort((first, second) => (first.startsAt ?? now) - (second.startsAt ?? now))
  const plannedProfileIds = new Set(intervals.map(({ profileId }) => profileId))

  return {
    formatVersion: 1,
    detectionMode,
    hasUidKeys: state.keys.some((key) => key.nfcUid !== null && key.nfcPayload === null),
    profiles: state.profiles.filter(({ id }) => plannedProfileIds.has(id)).map(buildPlanProfile),
    intervals,
  }
}

/** The profile's next scheduled start. A start that an active lock will skip is not in the plan. */
export function findNextStart(plan: EnforcementPlan, profileId: string): number | null {
  const nextInterval = plan.intervals.find(
    (interval) =>
      interval.profileId === profileId && interval.startsAt !== null && !interval.isResumption
  )
  return nextInterval?.startsAt ?? null
}

function buildInterval(session: LockSession, isStrict: boolean, now: number): BlockInterval {
  const suspension = findCurrentSuspension(session, now)
  const futureStart = session.startedAt > now ? session.startedAt : null
  return {
    profileId: session.profileId,
    sessionStartedAt: session.startedAt,
    startsAt: suspension ? Math.min(suspension.endsAt, session.endsAt ?? Infinity) : futureStart,
    endsAt: session.endsAt,
    isResumption: suspension !== undefined,
    settingsBlockedUntil: isStrict ? session.startedAt + MAX_SETTINGS_BLOCK_MS : null,
  }
}

function buildPlanProfile(profile: Profile): PlanProfile {
  const { id, name, method, blockingMode } = profile
  return { id, name, method, blockingMode, packageNames: getListedPackages(profile) }
}
