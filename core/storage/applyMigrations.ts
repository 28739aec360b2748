import { runTransaction } from "./transaction"
import { CommandError } from "../commandError"
import type { Database } from "../ports/database"

/** The statements that take a schema from one version to the next. Never edit a released one. */
export type Migration = string[]

/** `PRAGMA user_version` holds the count of applied migrations. */
export async function applyMigrations(database: Database, migrations: Migration[]): Promise<void> {
  const [versionRow] = await database.execute("PRAGMA user_version")
  const storedVersion = Number(versionRow.user_version)
  if (storedVersion > migrations.length) {
    throw new CommandError(
      "databaseTooNew",
      `user_version must be at most ${migrations.length}, received ${storedVersion}`
    )
  }
  if (storedVersion === migrations.length) return

  await runTransaction(database, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await database.execute(statement)
    }
    await database.execute(`PRAGMA user_version = ${migrations.length}`)
  })
}
