import {
  buildJavaScriptReport,
  buildNativeReport,
  type CapturedEvent,
  type CrashReport,
  type ReportMetadata,
} from "./crashReport"
import { createDeliveryWorker } from "./createDeliveryWorker"
import { deleteExpiredRows } from "./deliveryPolicy"
import { ignoreTelemetryFailure, runTelemetryTask } from "./telemetryDatabase"
import type { Clock } from "../ports/clock"
import type { Database, OpenDatabase } from "../ports/database"
import type { NativeCrashLog } from "../ports/nativeCrashLog"
import type { Random } from "../ports/random"

export const MAX_QUEUED_REPORT_COUNT = 30

export interface CrashQueueOptions {
  openDatabase: OpenDatabase
  clock: Clock
  random: Random
  nativeCrashLog: NativeCrashLog
  release: string
  /** Resolves to the HTTP status. Rejects on a network failure and when `signal` aborts. */
  sendReport(report: CrashReport, signal: AbortSignal): Promise<number>
}

/** No method rejects. */
export interface CrashQueue {
  /** Queues the Kotlin crash of the previous process, if any, and sends what is queued and due. */
  start(): Promise<void>
  /** Resolves once the report is stored, before it is sent: a fatal error ends the process. */
  addEvent(event: CapturedEvent): Promise<void>
}

/** Sentry would refuse a report with any other status again, and it would block the queue. */
function isRetryableStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500
}

async function getOldestReport(database: Database): Promise<CrashReport | null> {
  const [row] = await database.execute(
    "SELECT report_json FROM crash_reports ORDER BY rowid LIMIT 1"
  )
  return row ? JSON.parse(String(row.report_json)) : null
}

async function deleteReport(database: Database, report: CrashReport): Promise<void> {
  await database.execute("DELETE FROM crash_reports WHERE id = ?", [report.event_id])
}

export function createCrashQueue(options: CrashQueueOptions): CrashQueue {
  const { openDatabase, clock, random, nativeCrashLog, release, sendReport } = options
  const worker = createDeliveryWorker<CrashReport>({
    openDatabase,
    clock,
    tableName: "crash_reports",
    getNextPayload: getOldestReport,
    deletePayload: deleteReport,
    async sendPayload(report, signal) {
      const status = await sendReport(report, signal)
      if (isRetryableStatus(status)) throw new Error(`Sentry responded with status ${status}`)
    },
  })

  function createMetadata(): ReportMetadata {
    return { eventId: random.createUuid().replaceAll("-", ""), release }
  }

  /** Inserts nothing while the queue holds MAX_QUEUED_REPORT_COUNT unexpired reports. */
  function insertReport(report: CrashReport): Promise<void> {
    return runTelemetryTask(openDatabase, async (database) => {
      await deleteExpiredRows(database, "crash_reports", clock.getNow())
      await database.execute(
        `INSERT INTO crash_reports (id, report_json, occurred_at)
         SELECT ?, ?, ? WHERE (SELECT count(*) FROM crash_reports) < ?`,
        [
          report.event_id,
          JSON.stringify(report),
          Math.round(report.timestamp * 1000),
          MAX_QUEUED_REPORT_COUNT,
        ]
      )
    })
  }

  async function importNativeCrash(): Promise<void> {
    const crash = await nativeCrashLog.getCrash()
    if (!crash) return
    await insertReport(buildNativeReport(crash, createMetadata()))
    await nativeCrashLog.deleteCrash()
  }

  return {
    async start() {
      await importNativeCrash().catch(ignoreTelemetryFailure)
      await worker.flushQueue()
    },
    async addEvent(event) {
      const report = buildJavaScriptReport(event, clock.getNow(), createMetadata())
      if (!report) return
      await insertReport(report).catch(ignoreTelemetryFailure)
      void worker.flushQueue()
    },
  }
}
