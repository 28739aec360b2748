import { APPLICATION_ID } from "../ports/blocker"
import type { NativeCrash } from "../ports/nativeCrashLog"

interface StackFrame {
  filename?: string
  module?: string
  function?: string
  lineno?: number
  colno?: number
  in_app?: boolean
}

interface ReportedException {
  type: string
  mechanism: { type: "generic"; handled: boolean }
  /** Outermost frame first. */
  stacktrace: { frames: StackFrame[] }
}

/**
 * The allow list: every field that a crash report may hold, named as in Sentry's event payload.
 * It has no exception message, since one can contain a profile name, a package name or a key.
 */
export interface CrashReport {
  event_id: string
  /** Epoch seconds. */
  timestamp: number
  platform: "javascript" | "java"
  level: "fatal" | "error"
  release: string
  /** The root cause first and the thrown exception last. */
  exception: { values: ReportedException[] }
}

export interface ReportMetadata {
  /** 32 hexadecimal digits, random for each report. */
  eventId: string
  release: string
}

/** The fields that are read from an event that the Sentry SDK captured. */
export interface CapturedEvent {
  level?: string
  exception?: { values?: { type?: string; stacktrace?: { frames?: StackFrame[] } }[] }
}

const BUNDLE_FILE_NAME = "app:///index.android.bundle"
const ERROR_NAME_PATTERN = /^(\w*(Error|Exception)|Invariant Violation)$/

/** The stack parser also turns lines of a multi-line message into frames. This excludes them. */
function isBundleFrame(frame: StackFrame): boolean {
  return frame.filename === BUNDLE_FILE_NAME && frame.lineno !== undefined
}

/** null for an event without an exception, which is not a crash. */
export function buildJavaScriptReport(
  event: CapturedEvent,
  occurredAt: number,
  { eventId, release }: ReportMetadata
): CrashReport | null {
  const exceptions = event.exception?.values ?? []
  if (exceptions.length === 0) return null

  const isFatal = event.level === "fatal"
  return {
    event_id: eventId,
    timestamp: occurredAt / 1000,
    platform: "javascript",
    level: isFatal ? "fatal" : "error",
    release,
    exception: {
      values: exceptions.map(({ type = "", stacktrace }) => ({
        type: ERROR_NAME_PATTERN.test(type) ? type : "Error",
        mechanism: { type: "generic", handled: !isFatal },
        stacktrace: {
          frames: (stacktrace?.frames ?? []).filter(isBundleFrame).map((frame) => ({
            filename: BUNDLE_FILE_NAME,
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
            in_app: true,
          })),
        },
      })),
    },
  }
}

export function buildNativeReport(
  crash: NativeCrash,
  { eventId, release }: ReportMetadata
): CrashReport {
  const exceptions = crash.exceptions.map(({ className, frames }): ReportedException => ({
    type: className,
    mechanism: { type: "generic", handled: false },
    stacktrace: {
      frames: frames
        .map((frame) => ({
          module: frame.className,
          function: frame.methodName,
          filename: frame.fileName ?? undefined,
          // The JVM gives a negative line number to a native or unknown location.
          lineno: frame.lineNumber >= 0 ? frame.lineNumber : undefined,
          in_app: frame.className.startsWith(`${APPLICATION_ID}.`),
        }))
        .reverse(),
    },
  }))
  return {
    event_id: eventId,
    timestamp: crash.occurredAt / 1000,
    platform: "java",
    level: "fatal",
    release,
    exception: { values: exceptions.reverse() },
  }
}
