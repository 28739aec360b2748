import { createDatabaseOpener } from "@/services/database"

const openNative = globalThis.__OPSQLiteProxy.open
const connection = { execute: jest.fn(), delete: jest.fn() }

beforeEach(() => {
  jest.clearAllMocks()
  openNative.mockReturnValue(connection)
})

it("opens one connection for each file", async () => {
  const openDatabase = createDatabaseOpener()
  await Promise.all([openDatabase("locks"), openDatabase("locks"), openDatabase("telemetry")])
  expect(openNative.mock.calls).toEqual([[{ name: "locks.db" }], [{ name: "telemetry.db" }]])
})

it("opens the same file again after a failed open, without deleting it", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined)
  const openDatabase = createDatabaseOpener()
  openNative.mockImplementationOnce(() => {
    throw new Error("unable to open database file")
  })

  await expect(openDatabase("locks")).rejects.toThrow("unable to open database file")
  await openDatabase("locks")

  expect(openNative.mock.calls).toEqual([[{ name: "locks.db" }], [{ name: "locks.db" }]])
  expect(connection.delete).not.toHaveBeenCalled()
})

it("logs the cause of a failed statement", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementationOnce(() => undefined)
  connection.execute.mockRejectedValueOnce(new Error("disk I/O error"))
  const database = await createDatabaseOpener()("locks")

  await expect(database.execute("COMMIT")).rejects.toThrow("disk I/O error")

  expect(warn).toHaveBeenCalledWith(expect.stringContaining("disk I/O error"))
})

it("binds parameters and resolves to the rows", async () => {
  connection.execute.mockResolvedValue({ columnNames: ["name"], rawRows: [["Work"]] })
  const database = await createDatabaseOpener()("locks")

  expect(await database.execute("SELECT ? AS name", ["Work"])).toEqual([{ name: "Work" }])
  expect(connection.execute).toHaveBeenCalledWith("SELECT ? AS name", ["Work"])
})
