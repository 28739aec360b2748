/** Shown in the system's notification settings. */
export const notificationChannels = {
  profileChooser: "Choose a profile",
  warnings: "Warnings",
} as const
