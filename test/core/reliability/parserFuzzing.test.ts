import { ed25519 } from "@noble/curves/ed25519.js"
import fc from "fast-check"

import { CommandError } from "core/commandError"
import { createRefillCode, verifyRefillCode } from "core/emergency/refillCode"
import { findMatchingKey, getCredential } from "core/keys/keyCredentials"

import { issueTestRefillCode, TEST_REFILL_PUBLIC_KEY } from "../../../dev/signing/testRefillKey"
import { buildKey, CODE_SCAN, TAG_SCAN } from "../support/builders"

const SEED = 20270104
const INSTALL_ID = "7c1e52a4-90bd-4f36-8a17-d2c40e6b95f3"
const BASE32_DIGITS = [..."0123456789ABCDEFGHJKMNPQRSTVWXYZ"]
const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: "binary" }),
  fc.constantFrom("\ud800", "\0")
)

function expectRejection(text) {
  expect(() => verifyRefillCode(text, INSTALL_ID, TEST_REFILL_PUBLIC_KEY)).toThrow(CommandError)
}

describe("refill code parser", () => {
  it("rejects arbitrary text", () => {
    const textArbitrary = fc.oneof(
      anyText,
      anyText.map((text) => `BT1-${text}`)
    )
    fc.assert(fc.property(textArbitrary, expectRejection), { seed: SEED, numRuns: 2000 })
  })

  it("rejects well-formed codes with an arbitrary signature", () => {
    const codeArbitrary = fc
      .uint8Array({ minLength: 64, maxLength: 64 })
      .map((signature) => createRefillCode(INSTALL_ID, new Uint8Array(8), () => signature))
    fc.assert(fc.property(codeArbitrary, expectRejection), { seed: SEED, numRuns: 200 })
  })

  it("rejects codes signed with another key", () => {
    const codeArbitrary = fc
      .uint8Array({ minLength: 32, maxLength: 32 })
      .map((secretKey) =>
        createRefillCode(INSTALL_ID, new Uint8Array(8), (message) =>
          ed25519.sign(message, secretKey)
        )
      )
    fc.assert(fc.property(codeArbitrary, expectRejection), { seed: SEED, numRuns: 20 })
  })

  it("rejects a valid code with any one digit changed", () => {
    const code = issueTestRefillCode(INSTALL_ID)
    for (let index = "BT1-".length; index < code.length; index++) {
      const otherDigit =
        BASE32_DIGITS[(BASE32_DIGITS.indexOf(code[index]) + 1) % BASE32_DIGITS.length]
      expectRejection(code.slice(0, index) + otherDigit + code.slice(index + 1))
    }
  })
})

it("no arbitrary tag or code matches a stored key", () => {
  const keys = [buildKey("tag", TAG_SCAN), buildKey("code", CODE_SCAN)]
  const payloadArbitrary = fc.oneof(
    anyText,
    fc.string({ minLength: 1 }).map((suffix) => TAG_SCAN.payload + suffix)
  )
  const scanArbitrary = fc.oneof(
    fc.record({
      type: fc.constant("nfc"),
      uid: fc.option(anyText),
      payload: fc.option(payloadArbitrary),
    }),
    fc.record({ type: fc.constant("qr"), text: anyText })
  )
  fc.assert(
    fc.property(scanArbitrary, (scan) => {
      expect(findMatchingKey(keys, getCredential(scan))).toBeUndefined()
    }),
    { seed: SEED, numRuns: 5000 }
  )
})
