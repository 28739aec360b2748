import { createDeliveryWorker, type DeliveryWorker } from "./createDeliveryWorker"
import { clearStatsQueue, deleteBatch, getNextBatch, insertEvent } from "./statsQueue"
import type { StatsEventName, StatsRecorder } from "./statsRecorder"
import { ignoreTelemetryFailure, runTelemetryTask } from "./telemetryDatabase"
import type { Clock } from "../ports/clock"
import type { OpenDatabase } from "../ports/database"
import type { Random } from "../ports/random"
import type { StatsBatch, StatsEndpoint } from "../ports/statsEndpoint"

export interface StatsRecorderPorts {
  openDatabase: OpenDatabase
  clock: Clock
  random: Random
  /** With null, the recorder stays disabled. */
  statsEndpoint: StatsEndpoint | null
}

export function createStatsRecorder(ports: StatsRecorderPorts): StatsRecorder {
  const { openDatabase, clock, random, statsEndpoint } = ports
  /** null while disabled. */
  let worker: DeliveryWorker | null = null

  function requestFlush(): void {
    void worker?.flushQueue()
  }

  function recordEvent(eventName: StatsEventName): void {
    if (!worker) return
    runTelemetryTask(openDatabase, (database) => insertEvent(database, eventName, clock.getNow()))
      .then(requestFlush)
      .catch(ignoreTelemetryFailure)
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (!statsEndpoint) return

    if (isEnabled) {
      worker ??= createDeliveryWorker<StatsBatch>({
        openDatabase,
        clock,
        tableName: "stats_events",
        getNextPayload: (database) => getNextBatch(database, random),
        deletePayload: deleteBatch,
        sendPayload: (batch, signal) => statsEndpoint.sendBatch(batch, signal),
      })
      requestFlush()
    } else {
      worker?.stopDelivery()
      worker = null
      await runTelemetryTask(openDatabase, clearStatsQueue).catch(ignoreTelemetryFailure)
    }
  }

  return { recordEvent, setEnabled, requestFlush }
}
