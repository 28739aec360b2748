import { PACKAGES } from "./appCatalog"
import { getLocks, isInEffect } from "./blockDecision"
import type { Phone } from "./phone"
import type { VisibleNotification } from "./simulatorApi"

export const ONGOING_NOTIFICATION_ID = "ongoing-lock"

export function getVisibleNotifications(phone: Phone): VisibleNotification[] {
  const { permissions, notifications } = phone.storage.getValue()
  if (!permissions.notifications) return []
  const postedNotifications = notifications.map(({ id, title, body }) => ({ id, title, body }))
  const ongoingNotification = buildOngoingNotification(phone)
  return ongoingNotification ? [ongoingNotification, ...postedNotifications] : postedNotifications
}

export function tapNotification(phone: Phone, id: string): void {
  if (!getVisibleNotifications(phone).some((notification) => notification.id === id)) {
    throw new Error(`id must name a visible notification, received "${id}"`)
  }
  const { notifications } = phone.storage.getValue()
  const tapped = notifications.find((notification) => notification.id === id)
  if (tapped && !tapped.isPersistent) cancelNotification(phone, id)

  phone.openApp(PACKAGES.blockerTags)
  if (tapped) phone.process?.context.actionListeners.forEach((listener) => listener(tapped.action))
}

export function cancelNotification(phone: Phone, id: string): void {
  const { notifications } = phone.storage.getValue()
  phone.storage.update({ notifications: notifications.filter((posted) => posted.id !== id) })
}

/** Formats like Android's Chronometer: "04:07", then "1:04:07". */
export function formatChronometer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  const hours = Math.floor(totalSeconds / 3600)
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":")
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}

/** The foreground service's notification. Its chronometer is part of `body`. */
function buildOngoingNotification(phone: Phone): VisibleNotification | null {
  const { plan } = phone.storage.getValue()
  const now = phone.clock.getNow()
  const locks = plan ? getLocks(plan) : []

  const suspendedLock = locks.find(
    ({ interval }) => interval.isResumption && now < (interval.startsAt ?? now)
  )
  if (suspendedLock) {
    const remainingMs = (suspendedLock.interval.startsAt ?? now) - now
    return {
      id: ONGOING_NOTIFICATION_ID,
      title: `${suspendedLock.profile.name} is on a break`,
      body: `${formatChronometer(remainingMs)} left`,
    }
  }

  const activeLocks = locks.filter(({ interval }) => isInEffect(interval, now))
  if (activeLocks.length === 0) return null
  const startedAt = Math.min(...activeLocks.map(({ interval }) => interval.sessionStartedAt))
  return {
    id: ONGOING_NOTIFICATION_ID,
    title: activeLocks.map(({ profile }) => profile.name).join(", "),
    body: `Locked for ${formatChronometer(now - startedAt)}`,
  }
}
