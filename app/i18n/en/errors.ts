import type { CommandErrorCode } from "core/commandError"

export const errors = {
  storageFailure: "That couldn’t be saved, so nothing changed. Try again.",
  storageFull: "Your phone’s storage is full, so nothing changed. Free some space and try again.",
  databaseTooNew:
    "Your data was saved by a newer version of Blocker Tags. Update the app to use it.",
  invalidProfile: "Some details of this profile need another look.",
  profileNotFound: "This profile no longer exists.",
  profileLocked: "This profile is locked. Unlock it first.",
  profileHasNoApps: "This profile has no apps to block. Add at least one.",
  profileLimitReached: "You can’t add more profiles. Delete one you don’t use.",
  keyRequired: "This profile needs its tag or code.",
  invalidKey: "This key couldn’t be saved. Check its name and try again.",
  keyNotFound: "This key no longer exists.",
  keyInUse: "A profile uses this key. Give that profile another key first.",
  keyAlreadyExists: "This is already one of your keys.",
  keyLimitReached: "You can’t add more keys. Delete one you don’t use in Settings.",
  noActiveLock: "No lock is on right now.",
  suspensionUnavailable: "You can’t take a break right now.",
  noEmergencyUnlocks: "You have no emergency unlocks left.",
  refillCodeMalformed: "This isn’t a complete refill code. Copy all of it, starting with BT1.",
  refillCodeTooLong: "That’s too much text. Paste only the code, which starts with BT1.",
  refillCodeInvalidSignature: "This code isn’t valid. Copy it again, or ask support for a new one.",
  refillCodeForOtherInstall: "This code is for another install. Send support the ID shown here.",
  refillCodeAlreadyUsed: "This code has already been used. Ask support for a new one.",
  refillUnavailable: "This build of the app can’t check refill codes.",
  unexpected: "Something went wrong. Try again.",
} as const satisfies Record<CommandErrorCode | "unexpected", string>
