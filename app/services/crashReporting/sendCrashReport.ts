import { createEnvelope, type EventEnvelope, serializeEnvelope } from "@sentry/core"
import { SDK_NAME, SDK_VERSION } from "@sentry/react-native"

import type { CrashReport } from "core/telemetry/crashReport"

/** Posts one report to Sentry's envelope endpoint and resolves to the HTTP status. */
export async function sendCrashReport(
  envelopeUrl: string,
  report: CrashReport,
  signal: AbortSignal
): Promise<number> {
  const sdk = { name: SDK_NAME, version: SDK_VERSION }
  const envelope = createEnvelope<EventEnvelope>(
    // Sentry corrects clock drift from sent_at, so it is the time of this request.
    { event_id: report.event_id, sent_at: new Date().toISOString(), sdk },
    // Without infer_ip, Sentry stores the request's IP address with a JavaScript event.
    [[{ type: "event" }, { ...report, sdk: { ...sdk, settings: { infer_ip: "never" } } }]]
  )
  const response = await fetch(envelopeUrl, {
    method: "POST",
    headers: { "Content-Type": "application/x-sentry-envelope" },
    // serializeEnvelope returns bytes only for an envelope with a binary item.
    body: serializeEnvelope(envelope) as string,
    credentials: "omit",
    signal,
  })
  return response.status
}
