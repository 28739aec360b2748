import HapticFeedback from "react-native-haptic-feedback"

import type { Haptics } from "core/ports/feedback"

const FEEDBACK_TYPES = {
  tick: "impactLight",
  success: "notificationSuccess",
  error: "notificationError",
} as const

export const haptics: Haptics = {
  play: (effect) => HapticFeedback.trigger(FEEDBACK_TYPES[effect]),
}
