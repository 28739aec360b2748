import type { Unsubscribe } from "../store"

export type NotificationAction = { type: "openSetup" } | { type: "chooseProfile"; keyId: string }

/** Every notification except the foreground service's own. */
export interface Notifier {
  /** `title` and `body` are plain text. A persistent notification survives a tap and a swipe. */
  show(
    id: string,
    title: string,
    body: string,
    action: NotificationAction,
    options?: { isPersistent: boolean }
  ): Promise<void>
  cancel(id: string): Promise<void>
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToActions(listener: (action: NotificationAction) => void): Unsubscribe
}
