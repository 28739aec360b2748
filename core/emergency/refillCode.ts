import { ed25519 } from "@noble/curves/ed25519.js"
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js"
import { base32crockford } from "@scure/base"

import { CommandError } from "../commandError"
import { MAX_PASTED_TEXT_LENGTH } from "../limits"

// A code is "BT1-" and Crockford base32 of installId (16) | nonce (8) | Ed25519 signature (64).
const PREFIX = "BT1"
const SIGNATURE_CONTEXT = "blocker-tags-refill-v1"
const INSTALL_ID_BYTE_COUNT = 16
export const NONCE_BYTE_COUNT = 8
const BODY_BYTE_COUNT = INSTALL_ID_BYTE_COUNT + NONCE_BYTE_COUNT
const CODE_BYTE_COUNT = BODY_BYTE_COUNT + 64

/** Returns the canonical lower-case UUID, or null if `text` is not one. */
export function parseInstallId(text: string): string | null {
  const groups = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/.exec(
    removeSeparators(text).toLowerCase()
  )
  return groups ? groups.slice(1).join("-") : null
}

export function createRefillCode(
  installId: string,
  nonce: Uint8Array,
  signMessage: (message: Uint8Array) => Uint8Array
): string {
  const body = concatBytes(hexToBytes(removeSeparators(installId)), nonce)
  if (body.length !== BODY_BYTE_COUNT) {
    throw new Error(
      `installId and nonce must total ${BODY_BYTE_COUNT} bytes, received ${body.length}`
    )
  }
  const signature = signMessage(buildSignedMessage(body))
  return `${PREFIX}-${base32crockford.encode(concatBytes(body, signature))}`
}

/** Returns the code's nonce in hexadecimal. Throws CommandError if the code is not valid. */
export function verifyRefillCode(text: string, installId: string, publicKeyHex: string): string {
  const bytes = decodeRefillCode(text)
  const body = bytes.subarray(0, BODY_BYTE_COUNT)
  const signature = bytes.subarray(BODY_BYTE_COUNT)
  const publicKey = hexToBytes(publicKeyHex)
  if (!ed25519.verify(signature, buildSignedMessage(body), publicKey, { zip215: false })) {
    throw new CommandError("refillCodeInvalidSignature", "signature does not match the public key")
  }
  if (parseInstallId(bytesToHex(body.subarray(0, INSTALL_ID_BYTE_COUNT))) !== installId) {
    throw new CommandError("refillCodeForOtherInstall", "code was issued for another installId")
  }
  return bytesToHex(body.subarray(INSTALL_ID_BYTE_COUNT))
}

function decodeRefillCode(text: string): Uint8Array {
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    throw new CommandError(
      "refillCodeTooLong",
      `code must be at most ${MAX_PASTED_TEXT_LENGTH} characters, received ${text.length}`
    )
  }
  const compactText = removeSeparators(text).toUpperCase()
  const bytes = compactText.startsWith(PREFIX)
    ? decodeBase32(compactText.slice(PREFIX.length))
    : null
  if (bytes?.length !== CODE_BYTE_COUNT) {
    throw new CommandError(
      "refillCodeMalformed",
      `code must be "${PREFIX}-" followed by ${CODE_BYTE_COUNT} bytes in Crockford base32`
    )
  }
  return bytes
}

function decodeBase32(text: string): Uint8Array | null {
  try {
    return base32crockford.decode(text)
  } catch {
    return null
  }
}

function buildSignedMessage(body: Uint8Array): Uint8Array {
  return concatBytes(utf8ToBytes(SIGNATURE_CONTEXT), body)
}

/** Removes what mail programs add: white space, dashes, invisible characters and quote marks. */
function removeSeparators(text: string): string {
  return text.replace(/[\s\p{Pd}\p{Cf}>]/gu, "")
}
