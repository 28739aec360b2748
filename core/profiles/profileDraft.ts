import type { Profile } from "./profile"
import type { Schedule, ScheduleDraft } from "../schedules/schedule"

/** A profile as the editor holds it: text is as typed, and nothing is validated yet. */
export interface ProfileDraft extends Omit<Profile, "createdAt" | "updatedAt"> {
  schedules: ScheduleDraft[]
}

export function createEmptyDraft(id: string): ProfileDraft {
  return {
    id,
    name: "",
    method: "press",
    keyId: null,
    blockingMode: "blockList",
    blockedPackages: [],
    allowedPackages: [],
    autoEndMinutes: null,
    isStrict: false,
    suspensionPolicy: null,
    reminderText: null,
    schedules: [],
  }
}

export function createDraftFromProfile(profile: Profile, schedules: Schedule[]): ProfileDraft {
  const { createdAt, updatedAt, ...fields } = profile
  return {
    ...fields,
    schedules: schedules
      .filter((schedule) => schedule.profileId === profile.id)
      .map(({ profileId, ...scheduleDraft }) => scheduleDraft),
  }
}
