export const background = {
  locked: "{{name}} is locked",
  unlocked_one: "{{names}} is unlocked",
  unlocked_other: "{{names}} are unlocked",
  unusedKey: "No profile uses this tag yet",
  profileHasNoApps: "{{name}} has no apps to block",
  chooserTitle: "Which profile do you want to lock?",
  chooserBody: "This tag belongs to several profiles. Tap to choose.",
  confirmationTitle: "Lock {{name}}?",
  confirmationBody: "You have no emergency unlocks left. Tap to confirm.",
  pausedTitle: "Blocking paused — permission missing",
  pausedBody: "Your lock is still on. Tap to allow the permission again.",
} as const
