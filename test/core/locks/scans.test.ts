import { getCredential } from "core/keys/keyCredentials"

import {
  buildDraft,
  CODE_SCAN,
  getLockedProfileIds,
  getSessions,
  setUpCore,
  TAG_SCAN,
  TOGGLE,
} from "../support/builders"

const TAG_PROFILE = { method: "nfc", keyId: "tag" }
const CODE_PROFILE = { method: "qr", keyId: "code" }
const SHARED_TAG_PROFILES = [TAG_PROFILE, { ...TAG_PROFILE, id: "sleep" }]
const UNLOCK_WORK = { type: "unlock", profileId: "work" }

async function setUpKeyLock(profiles) {
  const harness = await setUpCore(profiles)
  await harness.core.startKeyLock("work", profiles[0].keyId)
  harness.clock.advance(2000)
  return harness
}

function buildTagEvent({ clock }) {
  const time = { elapsedRealtime: clock.getElapsedRealtime(), bootCount: clock.getBootCount() }
  return { ...TAG_SCAN, ...time, type: "tagScan", id: "event", occurredAt: clock.getNow() }
}

describe("key matching", () => {
  it.each([
    ["the payload with a randomized UID", { ...TAG_SCAN, uid: "08112233" }],
    ["the UID without a payload", { ...TAG_SCAN, payload: null }],
    [
      "the UID in lower case with separators",
      { type: "nfc", uid: "04:a1:b2:c3:d4:e5:f6", payload: null },
    ],
  ])("accepts %s", async (_description, scan) => {
    const harness = await setUpCore([TAG_PROFILE])
    expect(await harness.core.submitScan(scan, TOGGLE)).toMatchObject({ type: "locked" })
  })

  it.each([
    [
      "a tag written by another install",
      { type: "nfc", uid: "04FFFFFFFFFFFF", payload: "zl-key:other" },
    ],
    ["a tag without UID or payload", { type: "nfc", uid: null, payload: null }],
    ["a QR code that holds the tag's payload", { type: "qr", text: TAG_SCAN.payload }],
  ])("does not recognize %s", async (_description, scan) => {
    const harness = await setUpCore([TAG_PROFILE])
    expect(await harness.core.submitScan(scan, TOGGLE)).toEqual({ type: "unknownKey" })
  })

  it("does not accept the stored hash as a code", async () => {
    const harness = await setUpKeyLock([CODE_PROFILE])
    const scan = { type: "qr", text: getCredential(CODE_SCAN).qrHash }
    expect(await harness.core.submitScan(scan, UNLOCK_WORK)).toEqual({ type: "wrongKey" })
  })
})

describe("scan", () => {
  it("ends the lock with endedBy key", async () => {
    const harness = await setUpKeyLock([CODE_PROFILE])
    await harness.core.submitScan(CODE_SCAN, UNLOCK_WORK)
    expect(getSessions(harness)).toMatchObject([{ state: "ended", endedBy: "key" }])
  })

  it("changes no lock for another profile's key", async () => {
    const harness = await setUpKeyLock([CODE_PROFILE, { ...TAG_PROFILE, id: "sleep" }])
    expect(await harness.core.submitScan(TAG_SCAN, UNLOCK_WORK)).toEqual({ type: "wrongKey" })
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })

  it("does not start a lock when the user meant to unlock", async () => {
    const harness = await setUpCore([CODE_PROFILE])
    await harness.core.submitScan(CODE_SCAN, UNLOCK_WORK)
    expect(getSessions(harness)).toEqual([])
  })

  it("reports a key that no profile uses", async () => {
    const harness = await setUpCore([CODE_PROFILE])
    expect(await harness.core.submitScan(TAG_SCAN, TOGGLE)).toEqual({ type: "unusedKey" })
  })

  it("reports a profile without apps", async () => {
    const harness = await setUpCore([CODE_PROFILE])
    await harness.core.pruneUninstalledApps(["com.other"])
    expect(await harness.core.submitScan(CODE_SCAN, TOGGLE)).toMatchObject({
      type: "profileHasNoApps",
    })
  })
})

describe("shared key", () => {
  it("requires a choice while no profile is active", async () => {
    const harness = await setUpCore(SHARED_TAG_PROFILES)
    expect(await harness.core.submitScan(TAG_SCAN, TOGGLE)).toEqual({
      type: "choiceRequired",
      keyId: "tag",
    })
  })

  it("unlocks the active profile without locking the idle one", async () => {
    const harness = await setUpKeyLock(SHARED_TAG_PROFILES)
    await harness.core.submitScan(TAG_SCAN, TOGGLE)
    expect(getLockedProfileIds(harness)).toEqual([])
  })

  it("locks a second profile when that is the intent", async () => {
    const harness = await setUpKeyLock(SHARED_TAG_PROFILES)
    await harness.core.submitScan(TAG_SCAN, { type: "lock", profileId: "sleep" })
    expect(getLockedProfileIds(harness)).toEqual(["work", "sleep"])
  })

  it("unlocks every active profile", async () => {
    const harness = await setUpKeyLock(SHARED_TAG_PROFILES)
    await harness.core.startKeyLock("sleep", "tag")
    harness.clock.advance(2000)
    await harness.core.submitScan(TAG_SCAN, UNLOCK_WORK)
    expect(getLockedProfileIds(harness)).toEqual([])
  })
})

describe("repeated scan", () => {
  it.each([
    [115, "ignored"],
    [1999, "ignored"],
    [2000, "unlocked"],
  ])("%i ms after the result is %s", async (delayMs, expectedType) => {
    const harness = await setUpCore([TAG_PROFILE])
    await harness.core.applyTagScanEvent(buildTagEvent(harness))
    harness.clock.advance(delayMs)
    expect(await harness.core.submitScan(TAG_SCAN, TOGGLE)).toMatchObject({ type: expectedType })
  })

  it("toggles once for two taps during a slow start", async () => {
    const harness = await setUpCore([TAG_PROFILE])
    const firstEvent = buildTagEvent(harness)
    harness.clock.advance(4000)
    const secondEvent = buildTagEvent(harness)
    harness.clock.advance(1000)
    await harness.core.applyTagScanEvent(firstEvent)
    await harness.core.applyTagScanEvent(secondEvent)
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })

  it("ignores an event that is delivered again after a process kill", async () => {
    const harness = await setUpCore([TAG_PROFILE])
    const event = buildTagEvent(harness)
    await harness.core.applyTagScanEvent(event)
    harness.clock.advance(30_000)
    await harness.restart()
    expect(await harness.core.applyTagScanEvent(event)).toEqual({ type: "ignored" })
  })

  it.each([
    ["an earlier boot", (clock) => clock.reboot(1000)],
    ["more than a minute ago", (clock) => clock.advance(60_001)],
  ])("ignores an event from %s", async (_description, passTime) => {
    const harness = await setUpCore([TAG_PROFILE])
    const event = buildTagEvent(harness)
    passTime(harness.clock)
    expect(await harness.core.applyTagScanEvent(event)).toEqual({ type: "ignored" })
  })

  it("accepts a tap right after a reboot", async () => {
    const harness = await setUpKeyLock([TAG_PROFILE])
    harness.clock.reboot(1000)
    expect(await harness.core.submitScan(TAG_SCAN, TOGGLE)).toMatchObject({ type: "unlocked" })
  })

  it.each([
    [2999, "ignored"],
    [3000, "locked"],
  ])("%i ms after key setup is %s", async (delayMs, expectedType) => {
    const harness = await setUpCore([])
    const scan = { type: "qr", text: "new code" }
    const key = await harness.core.createKey("New", getCredential(scan))
    await harness.core.saveProfile(buildDraft({ method: "qr", keyId: key.id }))
    harness.clock.advance(delayMs)
    expect(await harness.core.submitScan(scan, TOGGLE)).toMatchObject({ type: expectedType })
  })
})
