import { randomUUID } from "node:crypto"

import type { Core, CoreSnapshot } from "core/core"
import { createCore, type CorePorts } from "core/createCore"
import type { EnforcementPlan } from "core/locks/enforcementPlan"
import type { Database } from "core/ports/database"
import type { StatsEventName } from "core/telemetry/statsRecorder"

import { createManualClock, type ManualClock } from "./manualClock"
import { TEST_REFILL_PUBLIC_KEY } from "../signing/testRefillKey"
import { openMemoryDatabase } from "../standIns/sqliteDatabase"

/** core/ on real SQLite in Node, for tests and benchmarks. */
export interface CoreHarness {
  core: Core
  /** Its members can be replaced before restart(). */
  ports: CorePorts
  clock: ManualClock
  database: Database
  publishedPlan: EnforcementPlan | null
  statsEvents: StatsEventName[]
  getSnapshot(): CoreSnapshot
  /** Replaces `core` as a new process would, and reconciles. */
  restart(): Promise<void>
}

export interface CoreHarnessOptions {
  /** ISO 8601. The default is a Monday at 08:00 UTC. */
  now?: string
  timeZoneId?: string
  database?: Database
}

export async function createCoreHarness(options: CoreHarnessOptions = {}): Promise<CoreHarness> {
  const { now = "2027-01-04T08:00:00Z", timeZoneId = "UTC" } = options
  const clock = createManualClock(Date.parse(now), timeZoneId)
  const database = options.database ?? (await openMemoryDatabase())
  const settings = new Map<string, string>()
  const ports: CorePorts = {
    clock,
    openDatabase: async () => database,
    settingsStore: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => void settings.set(key, value),
    },
    random: { createUuid: randomUUID },
    blocker: { publishPlan: async (plan) => void (harness.publishedPlan = plan) },
    statsRecorder: {
      recordEvent: (eventName) => void harness.statsEvents.push(eventName),
      setEnabled: async () => undefined,
      requestFlush: () => undefined,
    },
    refillPublicKey: TEST_REFILL_PUBLIC_KEY,
  }

  const harness: CoreHarness = {
    core: createCore(ports),
    ports,
    clock,
    database,
    publishedPlan: null,
    statsEvents: [],
    getSnapshot() {
      const status = harness.core.status.getValue()
      if (status.type !== "ready") throw new Error(`status must be "ready", is "${status.type}"`)
      return status.snapshot
    },
    async restart() {
      harness.core = createCore(ports)
      await harness.core.reconcile()
    },
  }
  await harness.core.reconcile()
  return harness
}
