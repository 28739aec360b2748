import { program } from "commander"
import { toFile } from "qrcode"

import { generateKeyPair } from "./generateKeyPair"
import { issueRefillCode } from "./issueRefillCode"
import { formatCountTable, readDailyCounts } from "./reportStats"
import { getDatabaseUrl, requireVariable } from "../config"
import { describeError } from "../describeError"

program
  .name("npm run -s support --")
  .description("Support tools for Blocker Tags.")
  .showHelpAfterError("(add --help for usage)")

program
  .command("generate-key-pair")
  .description("write refill-private.pem and print the public key in hexadecimal")
  .argument("<directory>", "created if missing; an existing key is never overwritten")
  .action(async (outputDirectory: string) => {
    console.log(await generateKeyPair(outputDirectory))
  })

program
  .command("issue-refill-code")
  .description("print a code that restores one install's six emergency unlocks, once")
  .argument("<installId...>", "from the Emergency screen; case, spaces and hyphens are ignored")
  .option("--qr <file>", "also write the code as a QR image (.png or .svg)")
  .addHelpText("after", "\nEnvironment:\n  REFILL_PRIVATE_KEY_FILE  path of refill-private.pem")
  .action(async (installIdParts: string[], options: { qr?: string }) => {
    const keyFile = requireVariable("REFILL_PRIVATE_KEY_FILE", "the path of refill-private.pem")
    const code = await issueRefillCode(installIdParts.join(" "), keyFile)
    if (options.qr) await toFile(options.qr, code, { scale: 12 })
    console.log(code)
  })

program
  .command("report-stats")
  .description("print event counts by UTC day")
  .option("--json", "print [{ day, eventName, eventCount }] instead of a table")
  .addHelpText("after", "\nEnvironment:\n  DATABASE_URL  the server's PostgreSQL URL")
  .action(async (options: { json?: boolean }) => {
    const counts = await readDailyCounts(getDatabaseUrl())
    console.log(options.json ? JSON.stringify(counts, null, 2) : formatCountTable(counts))
  })

program.parseAsync().catch((error) => {
  console.error(`error: ${describeError(error)}`)
  process.exitCode = 1
})
