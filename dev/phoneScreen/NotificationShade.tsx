import type { ReactElement } from "react"

import { AppIcon } from "./AppIcon"
import { PACKAGES } from "../simulator/appCatalog"
import { tapNotification } from "../simulator/notifications"
import {
  useFormattedNow,
  useVisibleNotifications,
  useSimulatorContext,
  useStoredField,
} from "../simulator/simulatorContext"

export function NotificationShade(): ReactElement {
  const { phone } = useSimulatorContext()
  const permissions = useStoredField("permissions")
  const date = useFormattedNow({ weekday: "short", day: "numeric", month: "short" })
  const notifications = useVisibleNotifications()

  return (
    <section
      className="system-window notification-shade"
      aria-label="Notification shade"
      onClick={() => phone.display.update({ isShadeOpen: false })}
    >
      <h1>{date}</h1>
      {notifications.map(({ id, title, body }) => (
        <button key={id} onClick={() => tapNotification(phone, id)}>
          <AppIcon packageName={PACKAGES.blockerTags} size={36} />
          <span>
            <strong>{title}</strong>
            {body}
          </span>
        </button>
      ))}
      {notifications.length === 0 && (
        <p>{permissions.notifications ? "No notifications" : "Notifications are not allowed"}</p>
      )}
    </section>
  )
}
