import { i18n } from "@/i18n/i18n"
import type { CoreStatus } from "core/core"
import { canEnforceLocks } from "core/permissions/blockingReadiness"
import type { Notifier } from "core/ports/notifier"
import type { PermissionStatus } from "core/ports/permissions"

const PAUSED_NOTIFICATION_ID = "blocking-paused"

export function isBlockingPaused(
  status: CoreStatus,
  permissions: PermissionStatus | null
): boolean {
  return (
    status.type === "ready" &&
    permissions !== null &&
    !canEnforceLocks(permissions) &&
    status.snapshot.sessions.some(({ state }) => state === "active")
  )
}

export function updatePausedNotification(notifier: Notifier, isPaused: boolean): Promise<void> {
  if (!isPaused) return notifier.cancel(PAUSED_NOTIFICATION_ID)
  return notifier.show(
    PAUSED_NOTIFICATION_ID,
    i18n.t("background.pausedTitle"),
    i18n.t("background.pausedBody"),
    { type: "openSetup" },
    { isPersistent: true }
  )
}
