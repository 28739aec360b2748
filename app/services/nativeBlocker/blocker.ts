import NativeBlocker from "@/specs/NativeBlocker"
import type { Blocker } from "core/ports/blocker"

export const blocker: Blocker = {
  publishPlan: (plan) => NativeBlocker.publishPlanJson(JSON.stringify(plan)),
  getQueuedEvents: async () => JSON.parse(await NativeBlocker.getQueuedEventsJson()),
  acknowledgeEvents: (eventIds) => NativeBlocker.acknowledgeEvents(eventIds),
  setUnlockScreenVisible: (isVisible) => NativeBlocker.setUnlockScreenVisible(isVisible),
  openLauncher: () => NativeBlocker.openLauncher(),
  openApp: (packageName) => NativeBlocker.openApp(packageName),
}
