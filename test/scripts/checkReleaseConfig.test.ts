import { ed25519 } from "@noble/curves/ed25519.js"
import { spawnSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { TEST_REFILL_PUBLIC_KEY } from "../../dev/signing/testRefillKey"
import { findConfigErrors } from "../../scripts/releaseConfig/findConfigErrors"
import { parseEnvFile } from "../../scripts/releaseConfig/parseEnvFile"

const validValues = {
  API_URL: "https://api.example.com",
  SENTRY_DSN: "https://0123abcd@o1.ingest.example.com/42",
  SUPPORT_EMAIL: "support@example.com",
  REFILL_PUBLIC_KEY: Buffer.from(ed25519.keygen().publicKey).toString("hex"),
}

describe("findConfigErrors", () => {
  it("accepts a complete configuration", () => {
    expect(findConfigErrors(validValues)).toEqual([])
  })

  it.each([
    ["API_URL", undefined, "is missing"],
    ["API_URL", "http://api.example.com", "must be an https:// URL"],
    ["API_URL", "https://api.example.com # production", "must be an https:// URL"],
    ["SENTRY_DSN", "http://0123abcd@o1.ingest.example.com/42", "must have the form https://"],
    ["SENTRY_DSN", "https://o1.ingest.example.com/42", "must have the form https://"],
    ["SUPPORT_EMAIL", "support", "must be an email address"],
    ["REFILL_PUBLIC_KEY", "abc123", "must be 64 hexadecimal digits"],
    ["REFILL_PUBLIC_KEY", "02".padEnd(64, "0"), "must be an Ed25519 public key"],
    ["REFILL_PUBLIC_KEY", "0".repeat(64), "must be an Ed25519 public key"],
    ["REFILL_PUBLIC_KEY", TEST_REFILL_PUBLIC_KEY, "must not be the test key"],
    ["REFILL_PUBLIC_KEY", TEST_REFILL_PUBLIC_KEY.toUpperCase(), "must not be the test key"],
  ])("refuses %s=%s", (name, value, expectedMessage) => {
    expect(findConfigErrors({ ...validValues, [name]: value })).toEqual([
      expect.stringContaining(`${name} ${expectedMessage}`),
    ])
  })
})

describe("parseEnvFile", () => {
  it("reads quotes, spaces, export and CRLF, and skips comment lines", () => {
    const text = `# A=0\r\nexport B = "one two" \r\nC='x=y'\nD=\nE=1 # kept`
    expect(parseEnvFile(text)).toEqual({ B: "one two", C: "x=y", D: "", E: "1 # kept" })
  })
})

describe("the command", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "release-config-"))
  afterAll(() => rmSync(directory, { recursive: true }))

  function runCommand(envFile) {
    return spawnSync("npx", ["tsx", "scripts/checkReleaseConfig.ts"], {
      env: { ...process.env, ENVFILE: envFile },
      encoding: "utf8",
    })
  }

  it("exits with 0 for a valid file", () => {
    const envFile = path.join(directory, "valid.env")
    const lines = Object.entries(validValues).map(([name, value]) => `${name}=${value}`)
    writeFileSync(envFile, lines.join("\n"))
    expect(runCommand(envFile).status).toBe(0)
  })

  it("names each empty value of .env.example", () => {
    const { status, stderr } = runCommand(".env.example")
    expect(status).toBe(1)
    expect(stderr.match(/\w+(?= is missing)/g)).toEqual(Object.keys(validValues))
  })

  it("says that the file does not exist", () => {
    const { status, stderr } = runCommand(path.join(directory, "absent.env"))
    expect(status).toBe(1)
    expect(stderr).toContain("does not exist")
  })
})
