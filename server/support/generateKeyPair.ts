import { generateKeyPairSync } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"

/** Writes the private key into `outputDirectory` and resolves to the public key in hexadecimal. */
export async function generateKeyPair(outputDirectory: string): Promise<string> {
  const privateKeyFile = path.join(outputDirectory, "refill-private.pem")
  if (existsSync(privateKeyFile)) {
    throw new Error(`${privateKeyFile} already exists and is never overwritten`)
  }

  const { publicKey, privateKey } = generateKeyPairSync("ed25519", {
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
    publicKeyEncoding: { type: "spki", format: "der" },
  })
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 })
  await writeFile(privateKeyFile, privateKey, { flag: "wx", mode: 0o600 })
  // An Ed25519 SubjectPublicKeyInfo ends with the 32 bytes of the raw key.
  return publicKey.subarray(-32).toString("hex")
}
