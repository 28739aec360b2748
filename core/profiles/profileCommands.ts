import { getListedPackages, type Profile } from "./profile"
import { normalizeDraft, type ProfileDraft } from "./profileDraft"
import { hasErrors, validateProfile } from "./validateProfile"
import { CommandError } from "../commandError"
import { MAX_PROFILE_COUNT } from "../limits"
import { findActiveSession } from "../locks/lockSession"
import type { LockState } from "../lockState"

export function getProfile(state: LockState, profileId: string): Profile {
  const profile = state.profiles.find(({ id }) => id === profileId)
  if (!profile) throw new CommandError("profileNotFound", `no profile has id ${profileId}`)
  return profile
}

export function saveProfile(state: LockState, draft: ProfileDraft, now: number): LockState {
  const storedProfile = state.profiles.find(({ id }) => id === draft.id)
  if (!storedProfile && state.profiles.length >= MAX_PROFILE_COUNT) {
    throw new CommandError(
      "profileLimitReached",
      `profile count must be at most ${MAX_PROFILE_COUNT}`
    )
  }
  const errors = validateProfile(draft, state)
  if (hasErrors(errors)) {
    const code = Object.values(errors).includes("locked") ? "profileLocked" : "invalidProfile"
    throw new CommandError(code, `draft has errors: ${JSON.stringify(errors)}`)
  }

  const { schedules, ...fields } = normalizeDraft(draft)
  const profile = { ...fields, createdAt: storedProfile?.createdAt ?? now, updatedAt: now }
  return {
    ...state,
    profiles: storedProfile
      ? state.profiles.map((other) => (other === storedProfile ? profile : other))
      : [...state.profiles, profile],
    schedules: [
      ...state.schedules.filter(({ profileId }) => profileId !== profile.id),
      ...schedules.map((schedule) => ({ ...schedule, profileId: profile.id })),
    ],
    sessions: state.sessions.map((session) =>
      session.profileId === profile.id && session.profileName !== profile.name
        ? { ...session, profileName: profile.name }
        : session
    ),
  }
}

export function deleteProfile(state: LockState, profileId: string): LockState {
  if (findActiveSession(state.sessions, profileId)) {
    throw new CommandError("profileLocked", `profile ${profileId} has an active session`)
  }
  return {
    ...state,
    profiles: state.profiles.filter(({ id }) => id !== profileId),
    schedules: state.schedules.filter((schedule) => schedule.profileId !== profileId),
  }
}

/** A locked profile keeps its list, or uninstalling and reinstalling an app would defeat the lock. */
export function pruneUninstalledApps(
  state: LockState,
  installedPackageNames: string[],
  now: number
): LockState {
  // Every phone has launchable apps, so an empty result is a failed query.
  if (installedPackageNames.length === 0) return state

  const installedSet = new Set(installedPackageNames)
  const isInstalled = (packageName: string): boolean => installedSet.has(packageName)
  const staleProfiles = state.profiles.filter(
    (profile) =>
      !getListedPackages(profile).every(isInstalled) &&
      !findActiveSession(state.sessions, profile.id)
  )
  if (staleProfiles.length === 0) return state

  const profiles = state.profiles.map((profile) =>
    staleProfiles.includes(profile)
      ? {
          ...profile,
          blockedPackages: profile.blockedPackages.filter(isInstalled),
          allowedPackages: profile.allowedPackages.filter(isInstalled),
          updatedAt: now,
        }
      : profile
  )
  return { ...state, profiles }
}
