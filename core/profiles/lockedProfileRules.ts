import { getListedPackages, type BlockingMode, type SuspensionPolicy } from "./profile"
import { serializeSchedules, type ProfileDraft } from "./profileDraft"

export type LockedField =
  | "blockingMode"
  | "apps"
  | "method"
  | "key"
  | "autoEndMinutes"
  | "schedules"
  | "isStrict"
  | "suspensionPolicy"

/** The fields in which `draft` changes or weakens a profile whose lock is on. */
export function findLockViolations(stored: ProfileDraft, draft: ProfileDraft): LockedField[] {
  const violations: Record<LockedField, boolean> = {
    blockingMode: draft.blockingMode !== stored.blockingMode,
    apps: weakensPackageList(
      stored.blockingMode,
      getListedPackages(stored),
      getListedPackages(draft)
    ),
    method: draft.method !== stored.method,
    key: stored.method !== "press" && draft.keyId !== stored.keyId,
    autoEndMinutes: draft.autoEndMinutes !== stored.autoEndMinutes,
    schedules: serializeSchedules(draft.schedules) !== serializeSchedules(stored.schedules),
    isStrict: stored.isStrict && !draft.isStrict,
    suspensionPolicy: weakensSuspensionPolicy(stored.suspensionPolicy, draft.suspensionPolicy),
  }
  return (Object.keys(violations) as LockedField[]).filter((field) => violations[field])
}

/** Whether the picker may toggle an app: a block list can only grow, an allow list only shrink. */
export function canToggleWhileLocked(blockingMode: BlockingMode, isInStoredList: boolean): boolean {
  return blockingMode === "blockList" ? !isInStoredList : isInStoredList
}

export function weakensSuspensionPolicy(
  stored: SuspensionPolicy | null,
  draft: SuspensionPolicy | null
): boolean {
  if (draft === null) return false
  return (
    stored === null ||
    draft.maxCount > stored.maxCount ||
    draft.durationMinutes > stored.durationMinutes
  )
}

function weakensPackageList(
  blockingMode: BlockingMode,
  stored: string[],
  draft: string[]
): boolean {
  return blockingMode === "blockList" ? !isSubset(stored, draft) : !isSubset(draft, stored)
}

function isSubset(subset: string[], superset: string[]): boolean {
  const members = new Set(superset)
  return subset.every((member) => members.has(member))
}
