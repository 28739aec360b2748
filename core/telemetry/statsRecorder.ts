export type StatsEventName =
  | "setup_completed"
  | "profile_created"
  | "key_created"
  | "lock_started"
  | "lock_ended"
  | "emergency_unlock_used"
  | "refill_applied"

export interface StatsRecorder {
  /** Queues an event. Returns at once, never throws, and does nothing while disabled. */
  recordEvent(eventName: StatsEventName): void
  /**
   * A recorder starts disabled. Enabling it sends what is queued. Disabling it stops any request
   * or retry at once and clears the queue. Never rejects and never waits for the network.
   */
  setEnabled(isEnabled: boolean): Promise<void>
  /** Sends what is queued and due. Returns at once and never throws. */
  requestFlush(): void
}
