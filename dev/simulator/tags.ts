import { bytesToHex, randomBytes } from "@noble/hashes/utils.js"

import type { ConnectedTag } from "core/ports/tagReader"

import type { Phone } from "./phone"
import type { SimulatedTag } from "./simulatorApi"

const DEFAULT_CAPACITY_BYTES = 144
// NDEF sizes: a short URI record before its text, and the Android Application Record.
const URI_RECORD_HEADER_BYTES = 5
const APPLICATION_RECORD_BYTES = 33

/** Reader mode takes the tag while the app is resumed. Otherwise Android dispatches it. */
export function tapTag(phone: Phone, tag: SimulatedTag): void {
  if (phone.storage.getValue().nfcState !== "enabled") return

  const connectedTag = connectTag(phone, tag)
  const listeners = phone.isAppResumed() ? [...phone.startProcess().context.tagListeners] : []
  if (listeners.length === 0) {
    phone.enforcer.dispatchTag({ uid: connectedTag.uid, payload: connectedTag.payload })
  }
  for (const listener of listeners) void listener(connectedTag)
}

function connectTag(phone: Phone, tag: SimulatedTag): ConnectedTag {
  const storageKey = tag.uid ?? ""
  const writtenPayload = phone.storage.getValue().tagPayloadsByUid[storageKey] ?? null
  const content = tag.payload === undefined ? writtenPayload : tag.payload
  const capacityBytes = tag.capacityBytes ?? DEFAULT_CAPACITY_BYTES

  return {
    uid: tag.hasRandomUid ? `08${bytesToHex(randomBytes(3)).toUpperCase()}` : tag.uid,
    payload: content?.startsWith("zl-key:") ? content : null,
    hasContent: Boolean(content),
    isWritable: !tag.isReadOnly,
    capacityBytes: tag.isUnformatted && !content ? null : capacityBytes,

    write: async (payload, { hasApplicationRecord }) => {
      const sizeBytes =
        URI_RECORD_HEADER_BYTES +
        payload.length +
        (hasApplicationRecord ? APPLICATION_RECORD_BYTES : 0)
      await phone.waitUntilFaultCleared("tagWritePending")
      if (phone.hasFault("tagWrite")) throw new Error("Tag was lost")
      if (tag.isReadOnly) throw new Error("Tag is read-only")
      if (sizeBytes > capacityBytes) {
        throw new Error(`Message must be at most ${capacityBytes} bytes, received ${sizeBytes}`)
      }
      const { tagPayloadsByUid } = phone.storage.getValue()
      phone.storage.update({ tagPayloadsByUid: { ...tagPayloadsByUid, [storageKey]: payload } })
    },
  }
}
