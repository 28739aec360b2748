import { findLockViolations } from "./lockedProfileRules"
import { getListedPackages, isLockable, type SuspensionPolicy } from "./profile"
import { createDraftFromProfile, type ProfileDraft } from "./profileDraft"
import {
  MAX_AUTO_END_MINUTES,
  MAX_PACKAGE_COUNT_PER_PROFILE,
  MAX_REMINDER_LENGTH,
  MAX_SCHEDULE_COUNT_PER_PROFILE,
  MIN_AUTO_END_MINUTES,
  SUSPENSION_COUNT_OPTIONS,
  SUSPENSION_MINUTE_OPTIONS,
} from "../limits"
import { findActiveSession } from "../locks/lockSession"
import type { LockState } from "../lockState"
import { validateSchedule } from "../schedules/validateSchedule"
import { getComparisonKey, getLineLength } from "../text/singleLineText"
import { validateName, type NameError } from "../text/validateName"

/** "locked" means that the change would weaken the lock that is on. */
export interface ProfileErrors {
  name?: NameError | "duplicate"
  blockingMode?: "locked"
  apps?: "empty" | "tooMany" | "locked"
  method?: "locked"
  key?: "missing" | "locked"
  autoEndMinutes?: "outOfRange" | "locked"
  schedules?: "invalid" | "tooMany" | "locked"
  isStrict?: "locked"
  suspensionPolicy?: "outOfRange" | "locked"
  reminderText?: "tooLong"
}

type ValidationState = Pick<LockState, "profiles" | "keys" | "schedules" | "sessions">

/** Returns an object without keys for a draft that can be saved. */
export function validateProfile(draft: ProfileDraft, state: ValidationState): ProfileErrors {
  const errors: ProfileErrors = {}
  const nameError = validateProfileName(draft, state)
  if (nameError) errors.name = nameError
  if (!isLockable(draft)) errors.apps = "empty"
  if (getListedPackages(draft).length > MAX_PACKAGE_COUNT_PER_PROFILE) errors.apps = "tooMany"
  if (!hasRequiredKey(draft, state)) errors.key = "missing"
  if (!isValidAutoEnd(draft.autoEndMinutes)) errors.autoEndMinutes = "outOfRange"
  if (draft.schedules.some((schedule) => hasErrors(validateSchedule(schedule)))) {
    errors.schedules = "invalid"
  }
  if (draft.schedules.length > MAX_SCHEDULE_COUNT_PER_PROFILE) errors.schedules = "tooMany"
  if (!isValidSuspensionPolicy(draft.suspensionPolicy)) errors.suspensionPolicy = "outOfRange"
  if (getLineLength(draft.reminderText ?? "") > MAX_REMINDER_LENGTH) errors.reminderText = "tooLong"

  const storedProfile = state.profiles.find(({ id }) => id === draft.id)
  if (storedProfile && findActiveSession(state.sessions, draft.id)) {
    const storedDraft = createDraftFromProfile(storedProfile, state.schedules)
    for (const field of findLockViolations(storedDraft, draft)) errors[field] = "locked"
  }
  return errors
}

export function hasErrors(errors: object): boolean {
  return Object.keys(errors).length > 0
}

export function isValidAutoEnd(minutes: number | null): boolean {
  return (
    minutes === null ||
    (Number.isInteger(minutes) &&
      minutes >= MIN_AUTO_END_MINUTES &&
      minutes <= MAX_AUTO_END_MINUTES)
  )
}

function validateProfileName(draft: ProfileDraft, state: ValidationState): ProfileErrors["name"] {
  const nameKey = getComparisonKey(draft.name)
  const isDuplicate = state.profiles.some(
    (profile) => profile.id !== draft.id && getComparisonKey(profile.name) === nameKey
  )
  return validateName(draft.name) ?? (isDuplicate ? "duplicate" : undefined)
}

function hasRequiredKey({ method, keyId }: ProfileDraft, state: ValidationState): boolean {
  return method === "press" || state.keys.some((key) => key.id === keyId && key.type === method)
}

function isValidSuspensionPolicy(policy: SuspensionPolicy | null): boolean {
  return (
    policy === null ||
    (SUSPENSION_COUNT_OPTIONS.includes(policy.maxCount) &&
      SUSPENSION_MINUTE_OPTIONS.includes(policy.durationMinutes))
  )
}
