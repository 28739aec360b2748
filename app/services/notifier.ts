import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type AndroidChannel,
  type Event,
} from "@notifee/react-native"

import { i18n } from "@/i18n/i18n"
import type { AppLifecycle } from "core/ports/appLifecycle"
import type { NotificationAction, Notifier } from "core/ports/notifier"

const SMALL_ICON = "ic_notification"

/** Stored in the notification, so that a later process can handle its tap or post it again. */
interface NotificationContent {
  id: string
  title: string
  body: string
  action: NotificationAction
  isPersistent: boolean
}

export function createNotifier(lifecycle: AppLifecycle): Notifier {
  const actionListeners = new Set<(action: NotificationAction) => void>()

  /**
   * Notifee stores the latest tap until getInitialNotification removes it, which makes it the one
   * source that yields each tap once: a PRESS event is lost while JavaScript is starting.
   */
  async function reportPendingTap(): Promise<void> {
    if (actionListeners.size === 0) return
    const tap = await notifee.getInitialNotification()
    // Without a stored tap, Notifee returns the Activity's intent, which Recents delivers again.
    // That result has no pressAction.
    if (!tap?.pressAction) return
    const content = parseContent(tap.notification.data)
    if (content) actionListeners.forEach((listener) => listener(content.action))
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await reportPendingTap()
    if (type === EventType.DISMISSED) {
      // Android 14 and later let the user swipe an ongoing notification away.
      const content = parseContent(detail.notification?.data)
      if (content?.isPersistent) await displayNotification(content)
    }
  }

  notifee.onBackgroundEvent(handleEvent)
  notifee.onForegroundEvent((event) => void handleEvent(event))
  lifecycle.isForeground.subscribe(() => {
    if (lifecycle.isForeground.getValue()) void reportPendingTap()
  })

  return {
    show: (id, title, body, action, options) =>
      displayNotification({ id, title, body, action, isPersistent: !!options?.isPersistent }),
    cancel: (id) => notifee.cancelNotification(id),
    subscribeToActions: (listener) => {
      actionListeners.add(listener)
      void reportPendingTap()
      return () => {
        actionListeners.delete(listener)
      }
    },
  }
}

async function displayNotification(content: NotificationContent): Promise<void> {
  const channelId = await notifee.createChannel(getChannel(content.action))
  const body = escapeHtml(content.body)
  await notifee.displayNotification({
    id: content.id,
    title: escapeHtml(content.title),
    body,
    data: { contentJson: JSON.stringify(content) },
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: "default", launchActivity: "default" },
      ongoing: content.isPersistent,
      autoCancel: !content.isPersistent,
      onlyAlertOnce: content.isPersistent,
    },
  })
}

function getChannel(action: NotificationAction): AndroidChannel {
  const id = action.type === "chooseProfile" ? "profileChooser" : "warnings"
  return { id, name: i18n.t(`notificationChannels.${id}`), importance: AndroidImportance.HIGH }
}

function parseContent(data: Record<string, unknown> | undefined): NotificationContent | null {
  return typeof data?.contentJson === "string" ? JSON.parse(data.contentJson) : null
}

/** Notifee passes titles and bodies through Html.fromHtml. */
function escapeHtml(text: string): string {
  return text
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;")
    .replaceAll("\n", "<br>")
}
