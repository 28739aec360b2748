import { type Event, makePromiseBuffer, type Transport } from "@sentry/core"

import type { CrashQueue } from "core/telemetry/createCrashQueue"

/**
 * Hands each event to the crash queue, which applies the allow list, and discards every other
 * envelope item. `beforeSend` would not do: the SDK skips it for its own internal errors.
 */
export function createQueueTransport(crashQueue: CrashQueue): Transport {
  const pendingWrites = makePromiseBuffer<void>()

  return {
    async send([, items]) {
      for (const [itemHeaders, payload] of items) {
        if (itemHeaders.type === "event") {
          await pendingWrites.add(() => crashQueue.addEvent(payload as Event))
        }
      }
      return {}
    },
    // After a fatal error, the SDK awaits this and then lets the process end.
    flush: (timeoutMs) => pendingWrites.drain(timeoutMs),
  }
}
