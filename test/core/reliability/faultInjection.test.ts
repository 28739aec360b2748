import { getCredential } from "core/keys/keyCredentials"
import { DAY_MS, MINUTE_MS } from "core/time/durations"

import { issueTestRefillCode } from "../../../dev/signing/testRefillKey"
import {
  buildDraft,
  buildKey,
  buildSchedule,
  CODE_SCAN,
  getEnforcedProfileIds,
  setUpCore,
  setUpLockedCore,
  TAG_SCAN,
  TOGGLE,
} from "../support/builders"

const INSTALL_ID = "7c1e52a4-90bd-4f36-8a17-d2c40e6b95f3"
const REFILL_CODE = issueTestRefillCode(INSTALL_ID)
const suspensionPolicy = { maxCount: 2, durationMinutes: 5 }

const COMMANDS = {
  saveProfile: ({ core }) =>
    core.saveProfile(
      buildDraft({ id: "idle", name: "New", schedules: [buildSchedule({ id: "new" })] })
    ),
  deleteProfile: ({ core }) => core.deleteProfile("idle"),
  pruneUninstalledApps: ({ core }) => core.pruneUninstalledApps(["com.other"]),
  createKey: ({ core }) => core.createKey("New", getCredential({ type: "qr", text: "new" })),
  renameKey: ({ core }) => core.renameKey("tag", "Renamed"),
  deleteKey: ({ core }) => core.deleteKey("spare"),
  startPressLock: ({ core }) => core.startPressLock("idle"),
  endPressLock: ({ core }) => core.endPressLock("work"),
  "submitScan that locks": ({ core }) => core.submitScan(TAG_SCAN, TOGGLE),
  "submitScan that unlocks": ({ core }) => core.submitScan(CODE_SCAN, TOGGLE),
  startKeyLock: ({ core }) => core.startKeyLock("desk", "tag"),
  startSuspension: ({ core }) => core.startSuspension("work"),
  endSuspension: ({ core }) => core.endSuspension("sleep"),
  recordBlockedLaunches: ({ core, clock }) =>
    core.recordBlockedLaunches([
      { id: "r", type: "blockRequest", packageName: "com.clips", occurredAt: clock.getNow() },
    ]),
  spendEmergencyUnlock: ({ core }) => core.spendEmergencyUnlock(),
  applyRefillCode: ({ core }) => core.applyRefillCode(REFILL_CODE),
}

/** Whether the statement at the fault runs, and whether every later statement fails too. */
const FAULTS = [
  { name: "fails", isExecuted: false, isFatal: false },
  { name: "fails after taking effect", isExecuted: true, isFatal: false },
  { name: "is preceded by a kill", isExecuted: false, isFatal: true },
  { name: "is followed by a kill", isExecuted: true, isFatal: true },
]

async function setUpFixture() {
  const harness = await setUpCore([])
  let idCount = 0
  harness.ports.random.createUuid = () => `id-${idCount++}`
  await harness.database.execute("UPDATE emergency_state SET install_id = ?, remaining = 3", [
    INSTALL_ID,
  ])
  await harness.restart()
  await harness.core.importKey(buildKey("spare", { type: "qr", text: "spare" }))
  for (const overrides of [
    { suspensionPolicy },
    { id: "idle", schedules: [buildSchedule()] },
    { id: "desk", method: "nfc", keyId: "tag" },
    { id: "sleep", method: "qr", keyId: "code", suspensionPolicy },
  ]) {
    await harness.core.saveProfile(buildDraft(overrides))
  }
  await harness.core.startPressLock("work")
  await harness.core.startKeyLock("sleep", "code")
  await harness.core.startSuspension("sleep")
  harness.clock.advance(MINUTE_MS)
  return harness
}

/** Returns an object whose `hasFired` tells whether the command reached `statementIndex`. */
function injectFault({ database, ports }, statementIndex, { isExecuted, isFatal }) {
  const { execute } = database
  const { publishPlan } = ports.blocker
  let statementCount = 0
  const injection = {
    hasFired: false,
    async remove() {
      // SQLite discards the open transaction of a process that died.
      if (injection.hasFired && isFatal) await execute("ROLLBACK").catch(() => undefined)
      Object.assign(database, { execute })
      Object.assign(ports.blocker, { publishPlan })
    },
  }
  database.execute = async (sql, parameters) => {
    if (injection.hasFired && isFatal) throw new Error("process is gone")
    if (statementCount++ !== statementIndex) return execute(sql, parameters)
    injection.hasFired = true
    if (isExecuted) await execute(sql, parameters)
    throw new Error("disk I/O error")
  }
  ports.blocker.publishPlan = async (plan) => {
    if (!(injection.hasFired && isFatal)) await publishPlan(plan)
  }
  return injection
}

async function getOutcomeAfterRestart(harness) {
  await harness.restart()
  return { snapshot: harness.getSnapshot(), publishedPlan: harness.publishedPlan }
}

describe.each(Object.entries(COMMANDS))("%s", (_commandName, runCommand) => {
  it.each(FAULTS)("happens fully or not at all when any statement $name", async (fault) => {
    const unchangedOutcome = await getOutcomeAfterRestart(await setUpFixture())
    const referenceHarness = await setUpFixture()
    await runCommand(referenceHarness)
    const completeOutcome = await getOutcomeAfterRestart(referenceHarness)
    expect(completeOutcome).not.toEqual(unchangedOutcome)

    for (let statementIndex = 0; ; statementIndex++) {
      const harness = await setUpFixture()
      const injection = injectFault(harness, statementIndex, fault)
      await runCommand(harness).catch(() => undefined)
      await injection.remove()
      if (!injection.hasFired) break
      expect([unchangedOutcome, completeOutcome]).toContainEqual(
        await getOutcomeAfterRestart(harness)
      )
    }
  })

  it("is published after a kill between the commit and the publication", async () => {
    const referenceHarness = await setUpFixture()
    await runCommand(referenceHarness)
    const harness = await setUpFixture()
    jest
      .spyOn(harness.ports.blocker, "publishPlan")
      .mockRejectedValueOnce(new Error("process is gone"))
    await runCommand(harness)
    expect(await getOutcomeAfterRestart(harness)).toEqual(
      await getOutcomeAfterRestart(referenceHarness)
    )
  })
})

it("publishes what storage holds when COMMIT fails after taking effect", async () => {
  const harness = await setUpCore()
  const { execute } = harness.database
  harness.database.execute = async (sql, parameters) => {
    const rows = await execute(sql, parameters)
    if (sql === "COMMIT") throw new Error("disk I/O error")
    return rows
  }
  await harness.core.startPressLock("work").catch(() => undefined)
  expect(getEnforcedProfileIds(harness.publishedPlan, harness.clock.getNow())).toEqual(["work"])
})

describe("failed publication", () => {
  async function setUpFailedPublication() {
    const harness = await setUpCore()
    jest.spyOn(harness.ports.blocker, "publishPlan").mockRejectedValueOnce(new Error("ENOSPC"))
    await harness.core.startPressLock("work")
    return harness
  }

  it("is visible in the snapshot", async () => {
    expect((await setUpFailedPublication()).getSnapshot().isPlanPublished).toBe(false)
  })

  it("is repeated by the next command", async () => {
    const harness = await setUpFailedPublication()
    await harness.core.reconcile()
    expect(getEnforcedProfileIds(harness.publishedPlan, harness.clock.getNow())).toEqual(["work"])
  })
})

describe("storage that refuses every write", () => {
  async function setUpReadOnlyStorage(overrides) {
    const harness = await setUpLockedCore(overrides)
    await harness.database.execute("PRAGMA query_only = ON")
    return harness
  }

  it("keeps a lock whose unlock could not be stored", async () => {
    const harness = await setUpReadOnlyStorage({})
    await expect(harness.core.endPressLock("work")).rejects.toMatchObject({
      code: "storageFailure",
    })
    expect(harness.publishedPlan.intervals).toHaveLength(1)
  })

  it("still ends a timed lock on screen", async () => {
    const harness = await setUpReadOnlyStorage({ autoEndMinutes: 5 })
    harness.clock.advance(DAY_MS)
    await harness.restart().catch(() => undefined)
    expect(harness.getSnapshot().sessions).toMatchObject([{ state: "ended" }])
  })
})
