import { findMatchingKey, getProfilesUsingKey, normalizeUid } from "./keyCredentials"
import { addScanGuard, GUARD_AFTER_KEY_SETUP_MS } from "./scanGuards"
import type { KeyCredential, UnlockKey } from "./unlockKey"
import { CommandError } from "../commandError"
import type { CommandContext, CommandOutcome } from "../commands/command"
import { MAX_KEY_COUNT, MAX_NAME_LENGTH } from "../limits"
import type { LockState } from "../lockState"
import { normalizeLine } from "../text/singleLineText"
import { validateName } from "../text/validateName"

export function createKey(
  state: LockState,
  label: string,
  credential: KeyCredential,
  context: CommandContext
): CommandOutcome<UnlockKey> {
  const id = context.createId()
  const stateWithKey = importKey(state, { ...credential, id, label, createdAt: context.now })
  return {
    state: addScanGuard(stateWithKey, id, context, GUARD_AFTER_KEY_SETUP_MS),
    result: getKey(stateWithKey, id),
  }
}

export function importKey(state: LockState, record: UnlockKey): LockState {
  if (state.keys.length >= MAX_KEY_COUNT) {
    throw new CommandError("keyLimitReached", `key count must be at most ${MAX_KEY_COUNT}`)
  }
  const key = { ...record, label: parseLabel(record.label), nfcUid: normalizeUid(record.nfcUid) }
  const hasTagValue = key.nfcUid !== null || key.nfcPayload !== null
  const hasCodeValue = key.qrHash !== null
  if (hasTagValue !== (key.type === "nfc") || hasCodeValue !== (key.type === "qr")) {
    throw new CommandError("invalidKey", `credential does not match type "${key.type}"`)
  }
  if (findMatchingKey(state.keys, key) || state.keys.some(({ id }) => id === key.id)) {
    throw new CommandError("keyAlreadyExists", "a stored key has the same id or credential")
  }
  return { ...state, keys: [...state.keys, key] }
}

export function renameKey(state: LockState, keyId: string, label: string): LockState {
  const renamedKey = { ...getKey(state, keyId), label: parseLabel(label) }
  return { ...state, keys: state.keys.map((key) => (key.id === keyId ? renamedKey : key)) }
}

export function deleteKey(state: LockState, keyId: string): LockState {
  const profileCount = getProfilesUsingKey(state.profiles, keyId).length
  if (profileCount > 0) {
    throw new CommandError("keyInUse", `key ${keyId} is used by ${profileCount} profiles`)
  }
  return {
    ...state,
    keys: state.keys.filter(({ id }) => id !== keyId),
    scanGuards: state.scanGuards.filter(({ id }) => id !== keyId),
  }
}

function getKey(state: LockState, keyId: string): UnlockKey {
  const key = state.keys.find(({ id }) => id === keyId)
  if (!key) throw new CommandError("keyNotFound", `no key has id ${keyId}`)
  return key
}

function parseLabel(label: string): string {
  if (validateName(label)) {
    throw new CommandError("invalidKey", `label must have 1 to ${MAX_NAME_LENGTH} code points`)
  }
  return normalizeLine(label)
}
