export const scanner = {
  codeTitles: { toggle: "Scan a code", lock: "Lock {{name}}", unlock: "Unlock {{name}}" },
  codeHints: {
    toggle: "Scan a code to lock or unlock.",
    lock: "Scan “{{keyLabel}}” to lock.",
    unlock: "Scan “{{keyLabel}}” to unlock.",
  },
  tagTitles: {
    toggle: "Tap a tag to lock or unlock",
    lock: "Tap “{{keyLabel}}” to lock",
    unlock: "Tap “{{keyLabel}}” to unlock",
  },
  switchToTag: "Tap a tag instead",
  switchToCode: "Scan a code instead",
  lostKey: { nfc: "Lost your tag?", qr: "Lost your code?" },

  refusals: {
    wrongKey: "This isn't the key for this lock",
    unknownKey: "This isn’t one of your keys",
    unusedKey: "No profile uses this key yet",
  },
  justUsed: "This key was just used. Try again in a moment.",

  chooser: {
    title: "Which profile do you want to lock?",
    description: "These profiles use “{{keyLabel}}”.",
    alreadyLocked: "Already locked",
    noApps: "No apps to block",
    emptyTitle: "Nothing to lock",
    keyDeleted: "This key has been deleted.",
    keyUnused: "No profile uses “{{keyLabel}}” any more.",
    confirmationTitle: "Lock {{name}}?",
    confirmationDescription:
      "You have no emergency unlocks left, and this lock has no end time. If you lose “{{keyLabel}}”, you’ll need a refill code from support to end it.",
    confirm: "Lock anyway",
  },
} as const
