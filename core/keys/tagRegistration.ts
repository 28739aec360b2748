import { createKeyText, findMatchingKey, getCredential, normalizeUid } from "./keyCredentials"
import type { KeyCredential, UnlockKey } from "./unlockKey"
import type { Random } from "../ports/random"
import type { ConnectedTag } from "../ports/tagReader"
import { createStore, type ReadonlyStore } from "../store"

// NDEF message sizes for `zl-key:<uuid>` and the application id com.blockertags.
const URI_MESSAGE_BYTE_COUNT = 48
const URI_AND_APPLICATION_MESSAGE_BYTE_COUNT = 81

export type UidReason = "existingTag" | "readOnly" | "tooSmall"

export type TagRegistrationStep =
  | { type: "waiting" }
  | { type: "writing" }
  /** Taps are ignored until confirmOverwrite() or restart(). */
  | { type: "overwriteConfirmation" }
  | { type: "waitingToOverwrite" }
  /** The tag left the field or refused the write. Another tap retries. */
  | { type: "writeFailed" }
  | { type: "waitingForSecondTap"; reason: UidReason }
  /** The tag has no UID, a random one, or two taps gave different ones. Another tap starts over. */
  | { type: "unstableUid"; reason: UidReason }
  | { type: "alreadyKey"; key: UnlockKey }
  /** `mayOpenOtherApp`: the tag's content may send background taps to another app. */
  | { type: "complete"; credential: KeyCredential; mayOpenOtherApp: boolean }

export interface TagRegistration {
  step: ReadonlyStore<TagRegistrationStep>
  handleTag(tag: ConnectedTag): Promise<void>
  confirmOverwrite(): void
  restart(): void
}

/** Turns taps into a credential. Mode "write" falls back to the UID if the tag cannot be written. */
export function createTagRegistration(
  mode: "write" | "existing",
  random: Random,
  getKeys: () => UnlockKey[]
): TagRegistration {
  const step = createStore<TagRegistrationStep>({ type: "waiting" })
  const payload = createKeyText(random)
  let previousUid: string | null = null

  async function handleTag(tag: ConnectedTag): Promise<void> {
    const currentStep = step.getValue()
    if (["writing", "overwriteConfirmation", "complete"].includes(currentStep.type)) return

    const credential = getCredential({ type: "nfc", uid: tag.uid, payload: tag.payload })
    const isSameTag = credential.nfcUid === previousUid
    previousUid = credential.nfcUid
    const key = findMatchingKey(getKeys(), credential)
    const uidReason = getUidReason(mode, tag)
    const mayOverwrite =
      isSameTag && ["waitingToOverwrite", "writeFailed"].includes(currentStep.type)

    if (key) {
      step.setValue({ type: "alreadyKey", key })
    } else if (currentStep.type === "waitingForSecondTap") {
      step.setValue(isSameTag ? completeByUid(tag) : { ...currentStep, type: "unstableUid" })
    } else if (uidReason) {
      const type = credential.nfcUid === null ? "unstableUid" : "waitingForSecondTap"
      step.setValue({ type, reason: uidReason })
    } else if (tag.hasContent && !mayOverwrite) {
      step.setValue({ type: "overwriteConfirmation" })
    } else {
      await writeTag(tag)
    }
  }

  async function writeTag(tag: ConnectedTag): Promise<void> {
    step.setValue({ type: "writing" })
    const hasApplicationRecord = (tag.capacityBytes ?? 0) >= URI_AND_APPLICATION_MESSAGE_BYTE_COUNT
    try {
      await tag.write(payload, { hasApplicationRecord })
      const credential = getCredential({ type: "nfc", uid: tag.uid, payload })
      step.setValue({ type: "complete", credential, mayOpenOtherApp: false })
    } catch {
      step.setValue({ type: "writeFailed" })
    }
  }

  return {
    step,
    handleTag,
    confirmOverwrite: () => step.setValue({ type: "waitingToOverwrite" }),
    restart: () => step.setValue({ type: "waiting" }),
  }
}

function getUidReason(mode: "write" | "existing", tag: ConnectedTag): UidReason | null {
  if (mode === "existing") return "existingTag"
  if (!tag.isWritable) return "readOnly"
  return (tag.capacityBytes ?? Infinity) < URI_MESSAGE_BYTE_COUNT ? "tooSmall" : null
}

function completeByUid(tag: ConnectedTag): TagRegistrationStep {
  return {
    type: "complete",
    credential: { type: "nfc", nfcUid: normalizeUid(tag.uid), nfcPayload: null, qrHash: null },
    mayOpenOtherApp: tag.hasContent && tag.payload === null,
  }
}
