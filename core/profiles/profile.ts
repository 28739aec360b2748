export type UnlockMethod = "nfc" | "qr" | "press"

export type BlockingMode = "blockList" | "allowList"

/** The breaks that one lock session may take. */
export interface SuspensionPolicy {
  maxCount: number
  durationMinutes: number
}

/** Datetimes throughout core/ are epoch milliseconds. */
export interface Profile {
  id: string
  name: string
  method: UnlockMethod
  /** null exactly when `method` is "press". */
  keyId: string | null
  blockingMode: BlockingMode
  /** Applies when `blockingMode` is "blockList". */
  blockedPackages: string[]
  /** Applies when `blockingMode` is "allowList". An empty list blocks every launchable app. */
  allowedPackages: string[]
  autoEndMinutes: number | null
  isStrict: boolean
  suspensionPolicy: SuspensionPolicy | null
  reminderText: string | null
  createdAt: number
  updatedAt: number
}

/** Returns the package list that `blockingMode` selects. */
export function getListedPackages(
  profile: Pick<Profile, "blockingMode" | "blockedPackages" | "allowedPackages">
): string[] {
  return profile.blockingMode === "blockList" ? profile.blockedPackages : profile.allowedPackages
}

/** A block list becomes empty when all of its apps are uninstalled. */
export function isLockable(profile: Pick<Profile, "blockingMode" | "blockedPackages">): boolean {
  return profile.blockingMode === "allowList" || profile.blockedPackages.length > 0
}
