import { createPrivateKey, type KeyObject, randomBytes, sign } from "node:crypto"
import { readFile } from "node:fs/promises"

import { createRefillCode, NONCE_BYTE_COUNT } from "core/emergency/refillCode"

import { findInstallId } from "./findInstallId"
import { describeError } from "../describeError"

async function readPrivateKey(privateKeyFile: string): Promise<KeyObject> {
  try {
    const key = createPrivateKey(await readFile(privateKeyFile))
    if (key.asymmetricKeyType !== "ed25519") throw new Error(`key type is ${key.asymmetricKeyType}`)
    return key
  } catch (error) {
    throw new Error(
      `REFILL_PRIVATE_KEY_FILE must be an Ed25519 private key in PEM, received ${privateKeyFile} (${describeError(error)})`
    )
  }
}

export async function issueRefillCode(
  pastedInstallId: string,
  privateKeyFile: string
): Promise<string> {
  const installId = findInstallId(pastedInstallId)
  if (installId === null) {
    throw new Error(
      `installId must be one UUID (32 hexadecimal digits), received ${JSON.stringify(pastedInstallId)}`
    )
  }
  const privateKey = await readPrivateKey(privateKeyFile)
  return createRefillCode(installId, randomBytes(NONCE_BYTE_COUNT), (message) =>
    sign(null, message, privateKey)
  )
}
