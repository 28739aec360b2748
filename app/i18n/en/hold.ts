export const hold = {
  label: "Hold to unlock",
  screenReaderHint: "Starts a two-second countdown. Activate again to cancel.",
  idle: { title: "Hold to unlock", description: "Press the ring for two seconds." },
  holding: { title: "Keep holding", description: "Let go and the lock stays on." },
  released: { title: "Still locked", description: "Hold until the ring is full." },
  countingDown: { title: "Unlocking", description: "Double-tap again to cancel." },
  complete: { title: "Unlocked", description: "The lock has ended." },
} as const
