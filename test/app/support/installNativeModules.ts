// A Jest setup file. It replaces only the native side of each library, so that tests run the
// library's own JavaScript, including its argument validation.
import { randomBytes } from "node:crypto"
import { NativeModules } from "react-native"

const eventEmitterMethods = { addListener: () => {}, removeListeners: () => {} }

const createAsyncMock = (value = null) => jest.fn(async () => value)

/** nfc-manager's native methods end with a callback that takes (error, result). */
const createCallbackMock = (result = null) => jest.fn((...args) => args.at(-1)(null, result))

const storedSettings = new Map()

Object.assign(NativeModules, {
  NativeBlocker: {
    publishPlanJson: createAsyncMock(),
    getQueuedEventsJson: createAsyncMock("[]"),
    acknowledgeEvents: createAsyncMock(),
    setUnlockScreenVisible: jest.fn(),
    openLauncher: jest.fn(),
    openApp: jest.fn(),
    listAppsJson: createAsyncMock("[]"),
    getIconUri: createAsyncMock(),
    getPermissionStatusJson: createAsyncMock("{}"),
    openSettings: createAsyncMock(),
    getElapsedRealtime: () => performance.now(),
    getBootCount: () => 1,
    getTimeZoneId: () => "UTC",
    getUtcOffsetMs: () => 0,
    is24HourFormat: () => true,
    getFirstDayOfWeek: () => 1,
    getNativeCrashJson: createAsyncMock(),
    deleteNativeCrash: createAsyncMock(),
  },
  NfcManager: {
    ...eventEmitterMethods,
    start: createCallbackMock(),
    isEnabled: createCallbackMock(true),
    isSupported: createCallbackMock(true),
    registerTagEvent: createCallbackMock(),
    unregisterTagEvent: createCallbackMock(),
    connect: createCallbackMock(),
    writeNdefMessage: createCallbackMock(),
    formatNdef: createCallbackMock(),
    cancelTechnologyRequest: createCallbackMock(),
  },
  NotifeeApiModule: {
    ...eventEmitterMethods,
    createChannel: createAsyncMock(),
    displayNotification: createAsyncMock(),
    cancelAllNotificationsWithIds: createAsyncMock(),
    getInitialNotification: createAsyncMock(),
  },
  OPSQLite: {},
  RNAsyncStorage: {
    getValues: async (_name, keys) => keys.map((key) => ({ key, value: storedSettings.get(key) })),
    setValues: async (_name, entries) => {
      for (const { key, value } of entries) storedSettings.set(key, value)
    },
  },
  RNBootSplash: { getConstants: () => ({}), hide: createAsyncMock() },
  RNCConfigModule: { getConfig: () => ({ config: { VERSION_NAME: "1.0.0" } }) },
  RNCTimePicker: { open: jest.fn(), dismiss: createAsyncMock(true) },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNFSManager: {
    ...eventEmitterMethods,
    RNFSCachesDirectoryPath: "/cache",
    RNFSPicturesDirectoryPath: "/Pictures",
    mkdir: createAsyncMock(),
    writeFile: createAsyncMock(),
    scanFile: createAsyncMock(),
    unlink: createAsyncMock(),
  },
  RNGetRandomValues: { getRandomBase64: (byteCount) => randomBytes(byteCount).toString("base64") },
  RNHapticFeedback: { trigger: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: createAsyncMock(false),
    open: createAsyncMock({ success: true }),
  },
  RNViewShot: { captureRef: createAsyncMock("") },
})

// op-sqlite's JSI binding.
globalThis.__OPSQLiteProxy = { open: jest.fn() }
