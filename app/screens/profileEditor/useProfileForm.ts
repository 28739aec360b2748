import { useCallback, useMemo, useState } from "react"

import { useCoreSelector, useServices } from "@/hooks"
import { findActiveSession } from "core/locks/lockSession"
import { findLockViolations, type LockedField } from "core/profiles/lockedProfileRules"
import {
  areDraftsEqual,
  createDraftFromProfile,
  createEmptyDraft,
  type ProfileDraft,
} from "core/profiles/profileDraft"
import { hasErrors, type ProfileErrors, validateProfile } from "core/profiles/validateProfile"

export interface ProfileForm {
  draft: ProfileDraft
  /** The stored profile while its lock is on, otherwise null. */
  lockedDraft: ProfileDraft | null
  /** Until the first call of validateDraft, only the "locked" errors. */
  errors: ProfileErrors
  hasUnsavedChanges: boolean
  /** A lock that started during editing forbids some of the edits. */
  hasLockViolations: boolean
  updateDraft: (changes: Partial<ProfileDraft>) => void
  revertLockViolations: () => void
  /** Reveals all errors, and returns whether the draft can be saved. */
  validateDraft: () => boolean
}

const LOCKED_FIELD_PROPERTIES: Record<LockedField, (keyof ProfileDraft)[]> = {
  blockingMode: ["blockingMode"],
  apps: ["blockedPackages", "allowedPackages"],
  method: ["method"],
  key: ["keyId"],
  autoEndMinutes: ["autoEndMinutes"],
  schedules: ["schedules"],
  isStrict: ["isStrict"],
  suspensionPolicy: ["suspensionPolicy"],
}

/** Edits lie over the stored profile, so an untouched field follows changes that core makes. */
export function useProfileForm(profileId: string | undefined): ProfileForm {
  const snapshot = useCoreSelector((currentSnapshot) => currentSnapshot)
  const storedDraft = useStoredDraft(profileId)
  const [edits, setEdits] = useState<Partial<ProfileDraft>>({})
  const [isValidated, setIsValidated] = useState(false)

  const draft = { ...storedDraft, ...edits }
  const lockedDraft = findActiveSession(snapshot.sessions, draft.id) ? storedDraft : null
  const lockViolations = lockedDraft ? findLockViolations(lockedDraft, draft) : []

  const updateDraft = useCallback((changes: Partial<ProfileDraft>) => {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }))
  }, [])

  function revertLockViolations(): void {
    const remainingEdits = { ...edits }
    for (const property of lockViolations.flatMap((field) => LOCKED_FIELD_PROPERTIES[field])) {
      delete remainingEdits[property]
    }
    setEdits(remainingEdits)
  }

  function validateDraft(): boolean {
    setIsValidated(true)
    return !hasErrors(validateProfile(draft, snapshot))
  }

  return {
    draft,
    lockedDraft,
    errors: isValidated
      ? validateProfile(draft, snapshot)
      : Object.fromEntries(lockViolations.map((field) => [field, "locked"])),
    hasUnsavedChanges: !areDraftsEqual(storedDraft, draft),
    hasLockViolations: lockViolations.length > 0,
    updateDraft,
    revertLockViolations,
    validateDraft,
  }
}

function useStoredDraft(profileId: string | undefined): ProfileDraft {
  const { random } = useServices()
  const [draftId] = useState(() => profileId ?? random.createUuid())
  const profile = useCoreSelector(({ profiles }) => profiles.find(({ id }) => id === draftId))
  const schedules = useCoreSelector((snapshot) => snapshot.schedules)
  const storedDraft = useMemo(
    () => profile && createDraftFromProfile(profile, schedules),
    [profile, schedules]
  )
  // The fallback also keeps a deleted profile on screen during the exit transition.
  const [initialDraft] = useState(() => storedDraft ?? createEmptyDraft(draftId))
  return storedDraft ?? initialDraft
}
