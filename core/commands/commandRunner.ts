import type { CommandContext, CommandOutcome } from "./command"
import { listStatsEvents } from "./listStatsEvents"
import { CommandError } from "../commandError"
import type { CoreStatus } from "../core"
import { buildEnforcementPlan } from "../locks/buildEnforcementPlan"
import { reconcileLocks } from "../locks/reconcileLocks"
import type { LockState } from "../lockState"
import type { Blocker } from "../ports/blocker"
import type { Clock } from "../ports/clock"
import type { Database, OpenDatabase } from "../ports/database"
import type { KeyValueStore } from "../ports/keyValueStore"
import type { Random } from "../ports/random"
import type { AppSettings } from "../settings/appSettings"
import { loadSettings, saveSettings } from "../settings/settingsRepository"
import { loadLockState, saveLockState } from "../storage/lockRepository"
import { runStorageTask } from "../storage/storageError"
import { createTaskQueue } from "../storage/taskQueue"
import { createStore, type ReadonlyStore } from "../store"
import type { StatsRecorder } from "../telemetry/statsRecorder"
import { readClock } from "../time/clockReading"
import { getTimeZone, type TimeZone } from "../time/timeZone"

export interface RunnerPorts {
  openDatabase: OpenDatabase
  settingsStore: KeyValueStore
  clock: Clock
  random: Random
  blocker: Pick<Blocker, "publishPlan">
  statsRecorder: StatsRecorder
}

type Command<Result> = (state: LockState, context: CommandContext) => CommandOutcome<Result>

export interface CommandRunner {
  status: ReadonlyStore<CoreStatus>
  runCommand<Result>(command: Command<Result>): Promise<Result>
  updateSettings(changes: Partial<AppSettings>): Promise<void>
}

/** What storage held after the last commit. */
interface StoredData {
  database: Database
  state: LockState
  settings: AppSettings
}

export function createCommandRunner(ports: RunnerPorts): CommandRunner {
  const { clock, random, settingsStore, statsRecorder } = ports
  const status = createStore<CoreStatus>({ type: "loading" })
  const enqueueTask = createTaskQueue()
  let storedData: StoredData | null = null

  async function loadStoredData(): Promise<StoredData> {
    try {
      return await runStorageTask(async () => {
        const database = await ports.openDatabase("locks")
        const state = await loadLockState(database, readClock(clock), random)
        const settings = await loadSettings(settingsStore)
        void statsRecorder.setEnabled(settings.statsEnabled)
        return { database, state, settings }
      })
    } catch (error) {
      reportStartFailure(error)
      throw error
    }
  }

  /** Screens that already show data keep it, and the failed command reports its own error. */
  function reportStartFailure(error: unknown): void {
    if (status.getValue().type === "ready") return
    const errorCode = error instanceof CommandError ? error.code : "storageFailure"
    status.setValue({ type: "failed", errorCode })
  }

  function reconcileState(state: LockState): [LockState, CommandContext] {
    const context = { ...readClock(clock), createId: () => random.createUuid() }
    const getZone = (timeZoneId: string): TimeZone => getTimeZone(clock, timeZoneId)
    const { createId, ...reading } = context
    return [reconcileLocks(state, reading, { getTimeZone: getZone, createId }), context]
  }

  async function publishState(state: LockState, settings: AppSettings): Promise<void> {
    const zone = getTimeZone(clock, state.checkpoint.timeZoneId)
    const plan = buildEnforcementPlan(state, zone, settings.detectionMode)
    const isPlanPublished = await ports.blocker.publishPlan(plan).then(
      () => true,
      () => false
    )
    status.setValue({ type: "ready", snapshot: { ...state, settings, plan, isPlanPublished } })
  }

  async function executeCommand<Result>(command: Command<Result>): Promise<Result> {
    const data = (storedData ??= await loadStoredData())
    const [reconciledState, context] = reconcileState(data.state)
    try {
      const { state, result } = command(reconciledState, context)
      await commitState(data, state)
      await publishState(state, data.settings)
      return result
    } catch (error) {
      // A failed COMMIT can have taken effect, so the plan follows what storage holds now.
      const { state } = storedData ?? (await loadStoredData().catch(() => data))
      // Reconciliation can be repeated from storage, so locks end on time even on a full disk.
      await publishState(reconcileState(state)[0], data.settings)
      throw error
    }
  }

  async function commitState(data: StoredData, state: LockState): Promise<void> {
    // After a failure the outcome is unknown, so the next command reads storage again.
    storedData = null
    await runStorageTask(() => saveLockState(data.database, data.state, state))
    storedData = { ...data, state }
    for (const eventName of listStatsEvents(data.state, state)) statsRecorder.recordEvent(eventName)
  }

  async function executeSettingsUpdate(changes: Partial<AppSettings>): Promise<void> {
    const data = (storedData ??= await loadStoredData())
    const settings = { ...data.settings, ...changes }
    await runStorageTask(() => saveSettings(settingsStore, settings))
    storedData = { ...data, settings }
    if (settings.statsEnabled !== data.settings.statsEnabled) {
      await statsRecorder.setEnabled(settings.statsEnabled)
    }
    if (settings.onboardingDone && !data.settings.onboardingDone) {
      statsRecorder.recordEvent("setup_completed")
    }
    await publishState(reconcileState(data.state)[0], settings)
  }

  return {
    status,
    runCommand: (command) => enqueueTask(() => executeCommand(command)),
    updateSettings: (changes) => enqueueTask(() => executeSettingsUpdate(changes)),
  }
}
