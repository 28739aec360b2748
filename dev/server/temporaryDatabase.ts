import { randomBytes } from "node:crypto"
import { Client, type QueryResultRow } from "pg"

import { describeError } from "../../server/describeError"

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/postgres"

export interface TemporaryDatabase {
  url: string
  drop(): Promise<void>
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect()
  try {
    return (await client.query<Row>(sql)).rows
  } finally {
    await client.end()
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL
  const databaseName = `blocker_tags_test_${randomBytes(6).toString("hex")}`
  const url = new URL(adminUrl)
  url.pathname = databaseName

  try {
    await queryDatabase(adminUrl, `CREATE DATABASE ${databaseName}`)
  } catch (error) {
    throw new Error(
      `Cannot create a database on PostgreSQL at ${url.host}: ${describeError(error)}. ` +
        `Start PostgreSQL and set DATABASE_URL to a role with CREATEDB (default ${DEFAULT_DATABASE_URL}).`
    )
  }
  return {
    url: url.href,
    async drop() {
      await queryDatabase(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`)
    },
  }
}
