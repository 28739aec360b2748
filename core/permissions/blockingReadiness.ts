import type { PermissionStatus } from "../ports/permissions"
import type { DetectionMode } from "../settings/appSettings"

export function isDetectionModeGranted(mode: DetectionMode, status: PermissionStatus): boolean {
  return mode === "usage" ? status.usageAccess : status.accessibility
}

/** The other mode takes over while the chosen one has no permission. */
export function getEffectiveDetectionMode(
  chosenMode: DetectionMode,
  status: PermissionStatus
): DetectionMode | null {
  const modes: DetectionMode[] = [chosenMode, "usage", "accessibility"]
  return modes.find((mode) => isDetectionModeGranted(mode, status)) ?? null
}

export function canEnforceLocks(status: PermissionStatus): boolean {
  return status.overlay && (status.usageAccess || status.accessibility)
}

/** Whether Android lets an alarm restart the service after the process was killed. */
export function canRestartService(status: PermissionStatus): boolean {
  return status.exactAlarm || status.batteryExemption
}
