export type CommandErrorCode =
  | "storageFailure"
  | "storageFull"
  | "databaseTooNew"
  | "invalidProfile"
  | "profileNotFound"
  | "profileLocked"
  | "profileHasNoApps"
  | "profileLimitReached"
  | "keyRequired"
  | "invalidKey"
  | "keyNotFound"
  | "keyInUse"
  | "keyAlreadyExists"
  | "keyLimitReached"
  | "noActiveLock"
  | "suspensionUnavailable"
  | "noEmergencyUnlocks"
  | "refillCodeMalformed"
  | "refillCodeTooLong"
  | "refillCodeInvalidSignature"
  | "refillCodeForOtherInstall"
  | "refillCodeAlreadyUsed"
  | "refillUnavailable"

/** A refused or failed command, which changed nothing. Screens translate `code`. */
export class CommandError extends Error {
  readonly code: CommandErrorCode

  constructor(code: CommandErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = "CommandError"
    this.code = code
  }
}
