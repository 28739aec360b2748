import { ed25519 } from "@noble/curves/ed25519.js"
import { hexToBytes, randomBytes } from "@noble/hashes/utils.js"

import { createRefillCode, NONCE_BYTE_COUNT } from "core/emergency/refillCode"

// The key pair in refill-private.pem, as raw bytes for the browser. It protects nothing, and a
// release build refuses it.
const TEST_REFILL_PRIVATE_KEY = "f44d47d2703da5c12fa0422a12202af04418b3f1dfcef21ebe00d04963ac7743"
export const TEST_REFILL_PUBLIC_KEY =
  "0d8a186d1c3c07febfcbee122ea0f2971901d93c40d4acbfc5909980a1ee8e09"

export function issueTestRefillCode(installId: string): string {
  return createRefillCode(installId, randomBytes(NONCE_BYTE_COUNT), (message) =>
    ed25519.sign(message, hexToBytes(TEST_REFILL_PRIVATE_KEY))
  )
}
