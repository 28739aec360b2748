import type { EnforcementPlan } from "../locks/enforcementPlan"

interface QueuedEvent {
  id: string
  /** Wall clock. */
  occurredAt: number
  elapsedRealtime: number
  bootCount: number
}

/** A tag that Android dispatched outside the in-app reader. */
export interface TagScanEvent extends QueuedEvent {
  type: "tagScan"
  /** Hexadecimal. */
  uid: string | null
  /** The first URI or text record that starts with `zl-key:`. */
  payload: string | null
}

/** "blockRequest": a blocked app reached the foreground. "unlockRequest": the overlay's Unlock. */
export interface BlockRequest extends QueuedEvent {
  type: "blockRequest" | "unlockRequest"
  packageName: string
  /** false once the user has left or the process has restarted, so no screen is expected. */
  isAwaitingScreen: boolean
}

export type BlockerEvent = TagScanEvent | BlockRequest

/**
 * The enforcement layer. It runs the headless task after it queues an event, at each interval
 * boundary, on boot and update, when the clock or zone changes, and when a permission that
 * blocking needs is lost or regained during a lock.
 */
export interface Blocker {
  /** Resolves once the plan is stored. */
  publishPlan(plan: EnforcementPlan): Promise<void>
  /** Unacknowledged events, oldest first. */
  getQueuedEvents(): Promise<BlockerEvent[]>
  acknowledgeEvents(eventIds: string[]): Promise<void>
  /** While true and this app is resumed, the overlay stays hidden after its Unlock button. */
  setUnlockScreenVisible(isVisible: boolean): void
  openLauncher(): void
  /** Brings an app to the foreground: the one that was blocked, or this one. */
  openApp(packageName: string): void
}

export const APPLICATION_ID = "com.blockertags"
