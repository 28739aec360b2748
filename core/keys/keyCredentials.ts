import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js"

import type { KeyCredential, KeyScan, UnlockKey } from "./unlockKey"
import type { Random } from "../ports/random"
import type { Profile } from "../profiles/profile"

export const KEY_TEXT_PREFIX = "zl-key:"

/** The text of a written tag or a generated code. */
export function createKeyText(random: Random): string {
  return `${KEY_TEXT_PREFIX}${random.createUuid()}`
}

export function getCredential(scan: KeyScan): KeyCredential {
  if (scan.type === "qr") {
    const qrHash = bytesToHex(sha256(utf8ToBytes(scan.text)))
    return { type: "qr", nfcUid: null, nfcPayload: null, qrHash }
  }
  const nfcUid = normalizeUid(scan.uid)
  return { type: "nfc", nfcUid, nfcPayload: scan.payload || null, qrHash: null }
}

/** Returns null for a UID that cannot identify a tag: empty, all zeros or random per tap. */
export function normalizeUid(uid: string | null): string | null {
  const digits = (uid ?? "").replace(/[\s:-]/g, "").toUpperCase()
  // ISO 14443-3 reserves 4-byte UIDs that start with 0x08 for random values.
  return /^(0*|08.{6})$/.test(digits) ? null : digits
}

/** A payload or hash match takes precedence over a UID match. */
export function findMatchingKey(
  keys: UnlockKey[],
  credential: KeyCredential
): UnlockKey | undefined {
  for (const field of ["qrHash", "nfcPayload", "nfcUid"] as const) {
    const value = credential[field]
    const matchingKey = value === null ? undefined : keys.find((key) => key[field] === value)
    if (matchingKey) return matchingKey
  }
  return undefined
}

export function getProfilesUsingKey(profiles: Profile[], keyId: string): Profile[] {
  return profiles.filter((profile) => profile.keyId === keyId)
}
