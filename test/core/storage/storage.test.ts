import { applyMigrations } from "core/storage/applyMigrations"
import { LOCK_MIGRATIONS } from "core/storage/lockMigrations"

import { createCoreHarness } from "../../../dev/coreHarness/createCoreHarness"
import { openMemoryDatabase } from "../../../dev/standIns/sqliteDatabase"
import {
  buildDraft,
  buildSchedule,
  getLockedProfileIds,
  setUpCore,
  setUpLockedCore,
} from "../support/builders"

describe("lock database", () => {
  it("returns every record unchanged after a restart", async () => {
    const harness = await setUpLockedCore({
      autoEndMinutes: 90,
      isStrict: true,
      suspensionPolicy: { maxCount: 2, durationMinutes: 5 },
      reminderText: "Go outside",
      schedules: [buildSchedule(), buildSchedule({ id: "open", endTime: null, enabled: false })],
    })
    await harness.core.startSuspension("work")
    const expectedSnapshot = harness.getSnapshot()
    await harness.restart()
    expect(harness.getSnapshot()).toEqual(expectedSnapshot)
  })

  it("keeps settings across a restart", async () => {
    const harness = await setUpCore()
    await harness.core.updateSettings({ statsEnabled: false })
    await harness.restart()
    expect(harness.getSnapshot().settings.statsEnabled).toBe(false)
  })

  it("has a constraint against a second active session", async () => {
    const { database } = await setUpLockedCore()
    const insertion = database.execute(
      `INSERT INTO lock_sessions (id, profile_id, profile_name, started_at, state)
       VALUES ('second', 'work', 'work', 0, 'active')`
    )
    await expect(insertion).rejects.toThrow("UNIQUE constraint failed")
  })

  it("has a constraint against deleting a key in use", async () => {
    const { database } = await setUpCore([{ method: "nfc", keyId: "tag" }])
    await expect(database.execute("DELETE FROM unlock_keys")).rejects.toThrow("FOREIGN KEY")
  })
})

describe("migration from schema 1", () => {
  async function openSchema1Database() {
    const database = await openMemoryDatabase()
    await applyMigrations(database, LOCK_MIGRATIONS.slice(0, 1))
    for (const statement of [
      "INSERT INTO unlock_keys VALUES ('code', 'qr', 'Kitchen code', NULL, NULL, 'ab', 1)",
      `INSERT INTO profiles VALUES ('work', 'Work', 'qr', 'code', '["com.clips"]', NULL, 1, 2)`,
      "INSERT INTO schedules VALUES ('morning', 'work', '[1,2]', '09:00', '12:00', 1)",
      "INSERT INTO lock_sessions VALUES ('lock', 'work', 'Work', NULL, 5, NULL, NULL, NULL, NULL, 'active')",
      `INSERT INTO emergency_state VALUES (1, 'install', 4, '[3,4]', '["aa"]')`,
    ]) {
      await database.execute(statement)
    }
    return database
  }

  it("keeps every record", async () => {
    const harness = await createCoreHarness({ database: await openSchema1Database() })
    expect(harness.getSnapshot()).toMatchObject({
      keys: [{ label: "Kitchen code", qrHash: "ab" }],
      profiles: [{ name: "Work", keyId: "code", blockedPackages: ["com.clips"] }],
      schedules: [{ daysOfWeek: [1, 2], enabled: true }],
      sessions: [{ startedAt: 5, state: "active", suspensions: [] }],
      emergency: { installId: "install", remaining: 4, appliedRefillNonces: ["aa"] },
    })
  })

  it("leaves the profile options off", async () => {
    const harness = await createCoreHarness({ database: await openSchema1Database() })
    expect(harness.getSnapshot().profiles).toMatchObject([
      { blockingMode: "blockList", isStrict: false, suspensionPolicy: null, reminderText: null },
    ])
  })

  it("stays at schema 1 when a statement fails", async () => {
    const database = await openSchema1Database()
    await expect(applyMigrations(database, [...LOCK_MIGRATIONS, ["NOT SQL"]])).rejects.toThrow()
    expect(await database.execute("PRAGMA user_version")).toEqual([{ user_version: 1 }])
  })
})

describe("database from a newer version", () => {
  async function restartOnNewerSchema() {
    const harness = await setUpLockedCore()
    await harness.database.execute("PRAGMA user_version = 99")
    await harness.restart().catch(() => undefined)
    return harness
  }

  it("is reported", async () => {
    const { core } = await restartOnNewerSchema()
    expect(core.status.getValue()).toEqual({ type: "failed", errorCode: "databaseTooNew" })
  })

  it("keeps its rows", async () => {
    const { database } = await restartOnNewerSchema()
    expect(await database.execute("SELECT state FROM lock_sessions")).toEqual([{ state: "active" }])
  })

  it("leaves the published plan in force", async () => {
    expect((await restartOnNewerSchema()).publishedPlan.intervals).toHaveLength(1)
  })
})

describe("database that fails to open", () => {
  it("loads on a retry", async () => {
    const harness = await setUpLockedCore()
    harness.ports.openDatabase = jest
      .fn(async () => harness.database)
      .mockRejectedValueOnce(new Error("disk I/O error"))
    await expect(harness.restart()).rejects.toMatchObject({ code: "storageFailure" })
    await harness.core.reconcile()
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })
})

describe("corrupt settings", () => {
  async function restartOnCorruptSettings() {
    const harness = await setUpLockedCore()
    await harness.ports.settingsStore.setItem("settings", '{"statsEna')
    await harness.restart()
    return harness
  }

  it("do not prevent an unlock", async () => {
    const harness = await restartOnCorruptSettings()
    await harness.core.endPressLock("work")
    expect(getLockedProfileIds(harness)).toEqual([])
  })

  it("leave statistics off", async () => {
    expect((await restartOnCorruptSettings()).getSnapshot().settings.statsEnabled).toBe(false)
  })
})

describe("full disk", () => {
  const largeDraft = buildDraft({
    id: "large",
    blockedPackages: Array.from({ length: 2000 }, (_, index) => `com.example.app${index}`),
  })

  async function setUpFullDisk() {
    const harness = await setUpLockedCore()
    // SQLite raises a lower limit to the current size.
    await harness.database.execute("PRAGMA max_page_count = 1")
    return harness
  }

  it("rejects with storageFull", async () => {
    const { core } = await setUpFullDisk()
    await expect(core.saveProfile(largeDraft)).rejects.toMatchObject({ code: "storageFull" })
  })

  it("changes nothing", async () => {
    const harness = await setUpFullDisk()
    const expectedSnapshot = harness.getSnapshot()
    await harness.core.saveProfile(largeDraft).catch(() => undefined)
    await harness.restart()
    expect(harness.getSnapshot()).toEqual(expectedSnapshot)
  })

  it("accepts the command once space is free", async () => {
    const harness = await setUpFullDisk()
    await harness.core.saveProfile(largeDraft).catch(() => undefined)
    await harness.database.execute("PRAGMA max_page_count = 100000")
    await harness.core.saveProfile(largeDraft)
    expect(harness.getSnapshot().profiles).toHaveLength(2)
  })
})
