// Gradle runs this before each release build.
import { existsSync, readFileSync } from "node:fs"
import path from "node:path"

import { findConfigErrors } from "./releaseConfig/findConfigErrors"
import { parseEnvFile } from "./releaseConfig/parseEnvFile"

// react-native-config also resolves ENVFILE against the project root.
const envFilePath = path.resolve(__dirname, "..", process.env.ENVFILE || ".env")

const errors = existsSync(envFilePath)
  ? findConfigErrors(parseEnvFile(readFileSync(envFilePath, "utf8")))
  : ["The file does not exist. Copy .env.example and set every value."]

if (errors.length > 0) {
  console.error(`${envFilePath} is not a valid release configuration:`)
  for (const error of errors) console.error(`  ${error}`)
  process.exitCode = 1
}
