import { ed25519 } from "@noble/curves/ed25519.js"
import { createHash } from "node:crypto"

/** SHA-256 of the test public key in dev/signing. A release must build with dev/ deleted. */
const TEST_KEY_FINGERPRINT = "8457b3397e268c95fef7f6e9a38dbf19fb1400f1fec599d17f3536c50abdd1a8"

/** Returns the requirement that `value` violates, or null. */
type Validator = (value: string) => string | null

const VALIDATORS: Record<string, Validator> = {
  API_URL: validateApiUrl,
  SENTRY_DSN: validateSentryDsn,
  SUPPORT_EMAIL: validateEmailAddress,
  REFILL_PUBLIC_KEY: validatePublicKey,
}

export function findConfigErrors(values: Record<string, string | undefined>): string[] {
  return Object.entries(VALIDATORS).flatMap(([name, validate]) => {
    const value = values[name]
    if (!value) return [`${name} is missing`]
    const requirement = validate(value)
    return requirement === null ? [] : [`${name} ${requirement}, received "${value}"`]
  })
}

function validateApiUrl(value: string): string | null {
  const isValid = /^https:\/\/[^\s?#]+$/.test(value) && URL.canParse(value)
  return isValid ? null : "must be an https:// URL without a query or a fragment"
}

function validateSentryDsn(value: string): string | null {
  const isValid = /^https:\/\/\w+@[^\s/]+\/(\S+\/)?\d+$/.test(value)
  return isValid ? null : "must have the form https://<key>@<host>/<project id>"
}

function validateEmailAddress(value: string): string | null {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value) ? null : "must be an email address"
}

function validatePublicKey(value: string): string | null {
  if (!/^[0-9a-f]{64}$/i.test(value)) return "must be 64 hexadecimal digits"
  const key = Buffer.from(value, "hex")
  if (!ed25519.utils.isValidPublicKey(key) || ed25519.Point.fromBytes(key).isSmallOrder()) {
    return "must be an Ed25519 public key"
  }
  const isTestKey = createHash("sha256").update(key).digest("hex") === TEST_KEY_FINGERPRINT
  return isTestKey ? "must not be the test key, whose private key is public" : null
}
