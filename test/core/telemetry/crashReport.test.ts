import { buildJavaScriptReport, buildNativeReport } from "core/telemetry/crashReport"

import { createNativeCrash, START_TIME } from "./telemetryPorts"

const metadata = { eventId: "0".repeat(32), release: "app@1.0.0" }

describe("buildJavaScriptReport", () => {
  it("returns null for an event without an exception", () => {
    expect(buildJavaScriptReport({ message: "Focus" }, START_TIME, metadata)).toBeNull()
  })

  it.each([
    ["RangeError", "RangeError"],
    ["Invariant Violation", "Invariant Violation"],
    ["com.example.social", "Error"],
    [undefined, "Error"],
  ])("reports the error name %s as %s", (type, expectedType) => {
    const report = buildJavaScriptReport({ exception: { values: [{ type }] } }, 0, metadata)
    expect(report.exception.values[0].type).toBe(expectedType)
  })
})

describe("buildNativeReport", () => {
  const { values } = buildNativeReport(createNativeCrash(START_TIME), metadata).exception

  it("lists the root cause first", () => {
    expect(values.map((exception) => exception.type)).toEqual([
      "java.io.IOException",
      "java.lang.IllegalStateException",
    ])
  })

  it("lists frames outermost first, without unknown files and lines", () => {
    expect(values[1].stacktrace.frames).toEqual([
      { module: "java.lang.reflect.Method", function: "invoke", in_app: false },
      {
        module: "com.blockertags.BlockingService",
        function: "onStartCommand",
        filename: "BlockingService.kt",
        lineno: 42,
        in_app: true,
      },
    ])
  })
})
