import { openMemoryDatabase } from "../../dev/standIns/sqliteDatabase"

describe("openMemoryDatabase", () => {
  it("returns bound values unchanged", async () => {
    const database = await openMemoryDatabase()

    const rows = await database.execute("SELECT ? AS text, ? AS instant, ? AS absent", [
      "café",
      1_800_000_000_000,
      null,
    ])

    expect(rows).toStrictEqual([{ text: "café", instant: 1_800_000_000_000, absent: null }])
  })

  it("rejects with SQLite's message", async () => {
    const database = await openMemoryDatabase()

    await expect(database.execute("SELECT * FROM profiles")).rejects.toThrow("no such table")
  })

  it("shares no table between two databases", async () => {
    const firstDatabase = await openMemoryDatabase()
    const secondDatabase = await openMemoryDatabase()

    await firstDatabase.execute("CREATE TABLE profiles (id TEXT)")

    expect(await secondDatabase.execute("SELECT name FROM sqlite_schema")).toEqual([])
  })
})
