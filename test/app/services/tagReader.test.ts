import { DeviceEventEmitter, NativeModules } from "react-native"
import { Ndef } from "react-native-nfc-manager"

import { createTagReader } from "@/services/nfc/tagReader"

import { flushPromises } from "../support/flushPromises"

const native = NativeModules.NfcManager
const PAYLOAD = "zl-key:0b0e7a52-6a0f-4d55-9d0c-3f1f0a6f1c11"
const ndefTag = { id: "04A1B2C3D4E5F6", maxSize: 137, isWritable: true }
const unformattedTag = { id: "04A1", techTypes: ["android.nfc.tech.NdefFormatable"] }

let elapsedRealtime
let reader

beforeEach(() => {
  jest.clearAllMocks()
  elapsedRealtime = 0
  reader = createTagReader(() => elapsedRealtime)
})

function setNextResult(method, error, result) {
  method.mockImplementationOnce((...args) => args.at(-1)(error, result))
}

async function discoverTag(event, delayMs = 1000) {
  elapsedRealtime += delayMs
  DeviceEventEmitter.emit("NfcManagerDiscoverTag", event)
  await flushPromises()
}

function subscribeToTags() {
  const listener = jest.fn(async () => {})
  return { listener, unsubscribe: reader.subscribeToTags(listener) }
}

async function readTag(event) {
  const { listener } = subscribeToTags()
  await discoverTag(event)
  return listener.mock.lastCall[0]
}

/** Android reports a record's type as bytes. */
function toNativeRecord(record) {
  return { ...record, type: Ndef.util.stringToBytes(record.type) }
}

describe("state", () => {
  it.each([
    [true, "disabled"],
    [false, "absent"],
  ])("with NFC off and isSupported %s is %s", async (isSupported, expectedState) => {
    setNextResult(native.isEnabled, null, false)
    setNextResult(native.isSupported, null, isSupported)
    expect(await reader.getState()).toBe(expectedState)
  })

  it("reports only completed changes", () => {
    const listener = jest.fn()
    reader.subscribeToState(listener)
    for (const state of ["turning_off", "off", "turning_on", "on"]) {
      DeviceEventEmitter.emit("NfcManagerStateChanged", { state })
    }
    expect(listener.mock.calls).toEqual([["disabled"], ["enabled"]])
  })
})

describe("reader mode", () => {
  it("is held until the last subscriber leaves", async () => {
    const [first, second] = [subscribeToTags(), subscribeToTags()]
    first.unsubscribe()
    await flushPromises()
    expect(native.registerTagEvent.mock.calls).toEqual([
      [expect.objectContaining({ isReaderModeEnabled: true }), expect.any(Function)],
    ])
    expect(native.unregisterTagEvent).not.toHaveBeenCalled()

    second.unsubscribe()
    await flushPromises()
    expect(native.unregisterTagEvent).toHaveBeenCalledTimes(1)
  })

  it("is enabled again for a later subscriber", async () => {
    const first = subscribeToTags()
    await flushPromises()
    first.unsubscribe()
    await flushPromises()
    subscribeToTags()
    await flushPromises()
    expect(native.registerTagEvent).toHaveBeenCalledTimes(2)
  })

  it("is released only after a running listener has settled", async () => {
    let resolveListener
    const unsubscribe = reader.subscribeToTags(
      () => new Promise((resolve) => (resolveListener = resolve))
    )
    await discoverTag(ndefTag)
    unsubscribe()
    await flushPromises()
    expect(native.unregisterTagEvent).not.toHaveBeenCalled()

    resolveListener()
    await flushPromises()
    expect(native.unregisterTagEvent).toHaveBeenCalledTimes(1)
  })
})

describe("discovery", () => {
  it("goes to the most recent subscriber only", async () => {
    const [first, second] = [subscribeToTags(), subscribeToTags()]
    await discoverTag(ndefTag)
    expect(first.listener).not.toHaveBeenCalled()
    expect(second.listener).toHaveBeenCalledTimes(1)
  })

  it.each([
    [115, 1],
    [1000, 2],
  ])("of one tag twice, %i ms apart, is reported as %i tap(s)", async (delayMs, tapCount) => {
    const { listener } = subscribeToTags()
    await discoverTag(ndefTag)
    await discoverTag(ndefTag, delayMs)
    expect(listener).toHaveBeenCalledTimes(tapCount)
  })

  it("ignores a tag that arrived as an intent", async () => {
    const { listener } = subscribeToTags()
    DeviceEventEmitter.emit("NfcManagerDiscoverBackgroundTag", ndefTag)
    await flushPromises()
    expect(listener).not.toHaveBeenCalled()
  })
})

describe("reading", () => {
  it.each([
    ["URI", Ndef.uriRecord(PAYLOAD)],
    ["text", Ndef.textRecord(PAYLOAD)],
  ])("finds the key in a %s record after a foreign record", async (_name, record) => {
    const ndefMessage = [Ndef.uriRecord("https://example.com"), record].map(toNativeRecord)
    expect(await readTag({ ...ndefTag, ndefMessage })).toMatchObject({
      uid: ndefTag.id,
      payload: PAYLOAD,
      hasContent: true,
    })
  })

  it("reports a text record that is not UTF-8 as content without a key", async () => {
    const ndefMessage = [{ tnf: 1, type: [0x54], payload: [0x80, 0xff, 0xfe] }]
    expect(await readTag({ ...ndefTag, ndefMessage })).toMatchObject({
      payload: null,
      hasContent: true,
    })
  })

  it("reports the empty record of a new tag as no content", async () => {
    const tag = await readTag({ ...ndefTag, ndefMessage: [{ tnf: 0, type: [], payload: [] }] })
    expect(tag).toMatchObject({ hasContent: false, isWritable: true, capacityBytes: 137 })
  })

  it.each([
    ["a read-only tag", { ...ndefTag, isWritable: false }, { isWritable: false }],
    ["an unformatted tag", unformattedTag, { isWritable: true, capacityBytes: null }],
    ["a card without NDEF or an id", { id: "", techTypes: [] }, { isWritable: false, uid: null }],
  ])("describes %s", async (_name, event, expectedFields) => {
    expect(await readTag(event)).toMatchObject(expectedFields)
  })
})

describe("writing", () => {
  it("writes the URI record before the application record", async () => {
    await (await readTag(ndefTag)).write(PAYLOAD, { hasApplicationRecord: true })
    const records = Ndef.decodeMessage(native.writeNdefMessage.mock.lastCall[0])
    expect(records.map(({ type, payload }) => [type, Ndef.util.bytesToString(payload)])).toEqual([
      ["U", `\0${PAYLOAD}`],
      ["android.com:pkg", "com.blockertags"],
    ])
  })

  it("formats an unformatted tag with the URI record alone", async () => {
    await (await readTag(unformattedTag)).write(PAYLOAD, { hasApplicationRecord: false })
    expect(native.connect.mock.lastCall[0]).toEqual(["NdefFormatable"])
    expect(native.formatNdef.mock.lastCall[0]).toEqual(
      Ndef.encodeMessage([Ndef.uriRecord(PAYLOAD)])
    )
  })

  it("rejects and closes the connection when the tag is pulled away", async () => {
    const tag = await readTag(ndefTag)
    setNextResult(native.writeNdefMessage, "android.nfc.TagLostException")
    await expect(tag.write(PAYLOAD, { hasApplicationRecord: true })).rejects.toThrow("TagLost")
    expect(native.cancelTechnologyRequest).toHaveBeenCalledTimes(1)
  })

  it("never writes to a tag other than the one that was read", async () => {
    const tag = await readTag(ndefTag)
    await discoverTag(unformattedTag)
    await expect(tag.write(PAYLOAD, { hasApplicationRecord: true })).rejects.toThrow("Another tag")
    expect(native.connect).not.toHaveBeenCalled()
  })
})
