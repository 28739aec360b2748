import { startLoopbackEndpoint } from "../../../core/telemetry/loopbackEndpoint"
import {
  countRows,
  createNativeCrash,
  createNativeCrashLog,
  createTelemetryPorts,
} from "../../../core/telemetry/telemetryPorts"

const PRIVATE_TEXT = "Evening study"

let endpoint
let ports
let Sentry
let globalErrorHandler
let defaultErrorHandler

/** Loads the real SDK afresh, as a new process with a release build would. */
function startProcess({ hasDsn = true, nativeCrash = null } = {}) {
  jest.resetModules()
  delete global.__SENTRY__
  Sentry = require("@sentry/react-native")
  const { startCrashReporting } = require("@/services/crashReporting/startCrashReporting")
  global.ErrorUtils = {
    getGlobalHandler: () => defaultErrorHandler,
    setGlobalHandler: (handler) => (globalErrorHandler = handler),
  }
  return startCrashReporting({
    ...ports,
    config: {
      versionName: "1.2.3",
      sentryDsn: hasDsn ? `http://publickey@${endpoint.host}/42` : null,
    },
    nativeCrashLog: createNativeCrashLog(nativeCrash),
  })
}

/** An error with the stack format of Hermes bytecode. */
function createHermesError(message, options) {
  const error = new TypeError(message, options)
  error.stack = [
    `TypeError: ${message}`,
    "    at saveProfile (address at index.android.bundle:1:2040)",
    "    at forEach (native)",
    "    at onPress (address at index.android.bundle:1:1020)",
  ].join("\n")
  return error
}

async function receiveEnvelope() {
  const request = await endpoint.waitForRequest()
  const [header, itemHeader, event, ...otherLines] = request.body.split("\n").map(JSON.parse)
  return { ...request, header, itemHeader, event, otherLines }
}

beforeEach(async () => {
  global.__DEV__ = false
  endpoint = await startLoopbackEndpoint()
  ports = await createTelemetryPorts()
  defaultErrorHandler = jest.fn()
  // Retries use setTimeout with a long delay, which must not keep Jest running.
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  })
})

afterEach(async () => {
  await endpoint.close()
  jest.clearAllTimers()
})

it("posts one event to the DSN's envelope endpoint", async () => {
  startProcess().reportError(createHermesError("failed"))
  const { url, header, itemHeader, event, otherLines } = await receiveEnvelope()
  expect(url).toMatch(/^\/api\/42\/envelope\/\?sentry_version=7&sentry_key=publickey/)
  expect(header).toEqual({
    event_id: event.event_id,
    sent_at: expect.any(String),
    sdk: { name: Sentry.SDK_NAME, version: Sentry.SDK_VERSION },
  })
  expect([itemHeader, ...otherLines]).toEqual([{ type: "event" }])
})

it("sends exactly the allowed fields", async () => {
  startProcess().reportError(createHermesError("failed"))
  const bundleFrame = { filename: "app:///index.android.bundle", lineno: 1, in_app: true }
  expect((await receiveEnvelope()).event).toEqual({
    event_id: expect.stringMatching(/^[0-9a-f]{32}$/),
    timestamp: expect.any(Number),
    platform: "javascript",
    level: "error",
    release: "com.blockertags@1.2.3",
    sdk: { name: Sentry.SDK_NAME, version: Sentry.SDK_VERSION, settings: { infer_ip: "never" } },
    exception: {
      values: [
        {
          type: "TypeError",
          mechanism: { type: "generic", handled: true },
          stacktrace: {
            frames: [
              { ...bundleFrame, function: "onPress", colno: 1020 },
              { ...bundleFrame, function: "saveProfile", colno: 2040 },
            ],
          },
        },
      ],
    },
  })
})

it.each([
  ["the message", () => createHermesError(PRIVATE_TEXT)],
  ["a message line that parses as a frame", () => createHermesError(`x\n at ${PRIVATE_TEXT}:1:2`)],
  ["a cause", () => createHermesError("failed", { cause: new Error(PRIVATE_TEXT) })],
  ["the error name", () => Object.assign(createHermesError("failed"), { name: PRIVATE_TEXT })],
  ["a thrown string", () => PRIVATE_TEXT],
  ["a thrown object", () => ({ [PRIVATE_TEXT]: PRIVATE_TEXT })],
])("omits private text in %s", async (_location, createThrownValue) => {
  startProcess().reportError(createThrownValue())
  expect((await receiveEnvelope()).body).not.toContain(PRIVATE_TEXT)
})

it("omits whatever is set on the SDK's scope", async () => {
  const { reportError } = startProcess()
  Sentry.setUser({ id: PRIVATE_TEXT })
  Sentry.setTag("profile", PRIVATE_TEXT)
  Sentry.setContext("device", { id: PRIVATE_TEXT })
  Sentry.addBreadcrumb({ message: PRIVATE_TEXT })
  Sentry.getCurrentScope().addAttachment({ filename: "screen.txt", data: PRIVATE_TEXT })
  reportError(createHermesError("failed"))
  expect((await receiveEnvelope()).body).not.toContain(PRIVATE_TEXT)
})

it("sends nothing for a start or a message", async () => {
  const { reportError } = startProcess()
  Sentry.captureMessage("Started")
  reportError(createHermesError("failed"))
  expect((await receiveEnvelope()).event.exception.values[0].type).toBe("TypeError")
})

it("stores a fatal error before it lets the process end, without waiting for Sentry", async () => {
  endpoint.status = null
  const storedCountAtExit = new Promise((resolve) => {
    defaultErrorHandler = () => resolve(countRows(ports.database, "crash_reports"))
  })
  startProcess()
  globalErrorHandler(createHermesError("failed"), true)
  expect(await storedCountAtExit).toBe(1)
})

it("sends at the next start a fatal error that was not delivered", async () => {
  endpoint.status = null
  startProcess()
  globalErrorHandler(createHermesError("failed"), true)
  const { event } = await receiveEnvelope()
  startProcess()
  expect((await receiveEnvelope()).event).toEqual({ ...event, level: "fatal" })
})

it("sends the Kotlin crash of the previous process", async () => {
  startProcess({ nativeCrash: createNativeCrash(Date.now()) })
  expect((await receiveEnvelope()).event).toMatchObject({ platform: "java", level: "fatal" })
})

it("logs a reported error in a development build without a DSN", () => {
  const consoleError = jest.spyOn(console, "error").mockImplementationOnce(() => {})
  const error = createHermesError("failed")
  const { reportError } = startProcess({ hasDsn: false })
  global.__DEV__ = true

  reportError(error)

  expect(consoleError.mock.calls).toEqual([[error]])
})

it("does not initialise the SDK without a DSN", () => {
  startProcess({ hasDsn: false }).reportError(createHermesError("failed"))
  expect(Sentry.getClient()).toBeUndefined()
})
