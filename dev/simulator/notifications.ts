import { PACKAGES } from "./appCatalog"
import type { Phone } from "./phone"
import { buildServiceNotification } from "./serviceNotification"
import type { VisibleNotification } from "./simulatorApi"

export function getVisibleNotifications(phone: Phone): VisibleNotification[] {
  const { permissions, notifications } = phone.storage.getValue()
  if (!permissions.notifications) return []
  const postedNotifications = notifications.map(({ id, title, body }) => ({ id, title, body }))
  const ongoingNotification = buildServiceNotification(
    phone.storage.getValue(),
    phone.clock.getNow()
  )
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
  if (!notifications.some((posted) => posted.id === id)) return
  phone.storage.update({ notifications: notifications.filter((posted) => posted.id !== id) })
}
