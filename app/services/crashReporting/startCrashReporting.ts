import * as Sentry from "@sentry/react-native"

import type { AppConfig } from "@/config/appConfig"
import { APPLICATION_ID } from "core/ports/blocker"
import type { Clock } from "core/ports/clock"
import type { OpenDatabase } from "core/ports/database"
import type { NativeCrashLog } from "core/ports/nativeCrashLog"
import type { Random } from "core/ports/random"
import { createCrashQueue } from "core/telemetry/createCrashQueue"

import { createQueueTransport } from "./createQueueTransport"
import { sendCrashReport } from "./sendCrashReport"

export interface CrashReportingOptions {
  config: AppConfig
  openDatabase: OpenDatabase
  clock: Clock
  random: Random
  nativeCrashLog: NativeCrashLog
}

export interface CrashReporting {
  reportError: (error: unknown) => void
}

/** Call once per process. Without `config.sentryDsn`, nothing is stored or sent. */
export function startCrashReporting({ config, ...ports }: CrashReportingOptions): CrashReporting {
  if (!config.sentryDsn) return { reportError: logErrorInDevelopment }

  Sentry.init({
    dsn: config.sentryDsn,
    // The native SDK attaches an installation ID and keeps unsent reports without an age limit.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    attachStacktrace: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false }),
      Sentry.browserLinkedErrorsIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    transport: ({ url }) => {
      const crashQueue = createCrashQueue({
        ...ports,
        release: `${APPLICATION_ID}@${config.versionName}`,
        sendReport: (report, signal) => sendCrashReport(url, report, signal),
      })
      void crashQueue.start()
      return createQueueTransport(crashQueue)
    },
  })

  return {
    reportError: (error) => {
      logErrorInDevelopment(error)
      Sentry.captureException(error)
    },
  }
}

function logErrorInDevelopment(error: unknown): void {
  if (__DEV__) console.error(error)
}
