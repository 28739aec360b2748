import type { Profile } from "./profile"
import type { Schedule, ScheduleDraft } from "../schedules/schedule"
import { normalizeLine } from "../text/singleLineText"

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

/** The form that is stored: clean text, no duplicates, and no value that the modes leave unused. */
export function normalizeDraft(draft: ProfileDraft): ProfileDraft {
  const isBlockList = draft.blockingMode === "blockList"
  const policy = draft.suspensionPolicy
  return {
    id: draft.id,
    name: normalizeLine(draft.name),
    method: draft.method,
    keyId: draft.method === "press" ? null : draft.keyId,
    blockingMode: draft.blockingMode,
    blockedPackages: isBlockList ? [...new Set(draft.blockedPackages)] : [],
    allowedPackages: isBlockList ? [] : [...new Set(draft.allowedPackages)],
    autoEndMinutes: draft.autoEndMinutes,
    isStrict: draft.isStrict,
    suspensionPolicy: policy && {
      maxCount: policy.maxCount,
      durationMinutes: policy.durationMinutes,
    },
    reminderText: normalizeLine(draft.reminderText ?? "") || null,
    schedules: draft.schedules.map(normalizeSchedule),
  }
}

/** Whether saving either draft would store the same profile. */
export function areDraftsEqual(first: ProfileDraft, second: ProfileDraft): boolean {
  return serializeDraft(first) === serializeDraft(second)
}

/** Equal for equal sets of schedules. */
export function serializeSchedules(schedules: ScheduleDraft[]): string {
  return schedules
    .map((schedule) => JSON.stringify(normalizeSchedule(schedule)))
    .sort()
    .join()
}

function serializeDraft(draft: ProfileDraft): string {
  const { blockedPackages, allowedPackages, schedules, ...fields } = normalizeDraft(draft)
  return JSON.stringify([
    fields,
    blockedPackages.sort(),
    allowedPackages.sort(),
    serializeSchedules(schedules),
  ])
}

function normalizeSchedule({
  id,
  daysOfWeek,
  startTime,
  endTime,
  enabled,
}: ScheduleDraft): ScheduleDraft {
  return { id, daysOfWeek: [...new Set(daysOfWeek)].sort(), startTime, endTime, enabled }
}
