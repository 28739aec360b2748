import type { BlockInterval, EnforcementPlan, PlanProfile } from "core/locks/enforcementPlan"

export type PackageCategory = "protected" | "settings" | "launchable" | "nonLaunchable"

export interface DeviceStatus {
  hasDetectionPermission: boolean
  hasOverlayPermission: boolean
  isNfcAvailable: boolean
  isCameraAvailable: boolean
}

export interface BlockQuery {
  plan: EnforcementPlan
  now: number
  packageName: string
  packageCategory: PackageCategory
  device: DeviceStatus
}

export interface Lock {
  interval: BlockInterval
  profile: PlanProfile
}

/** Mirrors the Kotlin decision. test/fixtures/blockDecisionCases.json tests both. */
export function findBlockingLocks(query: BlockQuery): Lock[] {
  const { plan, now, packageName, packageCategory, device } = query
  const locks = getLocks(plan).filter(({ interval }) => isInEffect(interval, now))

  if (packageCategory === "protected") return []
  if (packageCategory === "settings") {
    if (!locks.every(({ profile }) => meetsRequirements(device, profile))) return []
    return locks.filter(({ interval }) => now < (interval.settingsBlockedUntil ?? -Infinity))
  }
  return locks.filter(({ profile }) => {
    const isListed = profile.packageNames.includes(packageName)
    if (profile.blockingMode === "blockList") return isListed
    return packageCategory === "launchable" && !isListed
  })
}

export function getLocks(plan: EnforcementPlan): Lock[] {
  return plan.intervals.flatMap((interval) => {
    const profile = plan.profiles.find(({ id }) => id === interval.profileId)
    return profile ? [{ interval, profile }] : []
  })
}

export function isInEffect(interval: BlockInterval, now: number): boolean {
  return (interval.startsAt ?? -Infinity) <= now && now < (interval.endsAt ?? Infinity)
}

export function isSuspended(interval: BlockInterval, now: number): boolean {
  return interval.isResumption && now < (interval.startsAt ?? -Infinity)
}

/** The earliest instant after `now` at which a decision can change. */
export function findNextBoundary(plan: EnforcementPlan, now: number): number | null {
  const boundaries = plan.intervals
    .flatMap((interval) => [interval.startsAt, interval.endsAt, interval.settingsBlockedUntil])
    .filter((instant): instant is number => instant !== null && instant > now)
  return boundaries.length > 0 ? Math.min(...boundaries) : null
}

/** Whether the lock can be enforced and ended without a visit to system settings. */
function meetsRequirements(device: DeviceStatus, profile: PlanProfile): boolean {
  return (
    device.hasDetectionPermission &&
    device.hasOverlayPermission &&
    (profile.method !== "nfc" || device.isNfcAvailable) &&
    (profile.method !== "qr" || device.isCameraAvailable)
  )
}
