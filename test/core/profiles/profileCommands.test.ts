import { MAX_PROFILE_COUNT } from "core/limits"
import { areDraftsEqual } from "core/profiles/profileDraft"
import { validateProfile } from "core/profiles/validateProfile"

import {
  buildDraft,
  buildSchedule,
  editProfile,
  getSessions,
  setUpCore,
  setUpLockedCore,
} from "../support/builders"

function getProfile(harness) {
  return harness.getSnapshot().profiles[0]
}

describe("validateProfile", () => {
  it.each([
    ["a blank name", { name: " \n\u200b" }, { name: "empty" }],
    ["a name of invisible characters", { name: "\u200e \u2060" }, { name: "empty" }],
    [
      "a name that differs in a direction mark",
      { name: "\u200eCafé Straße" },
      { name: "duplicate" },
    ],
    ["31 code points", { name: "a".repeat(31) }, { name: "tooLong" }],
    ["30 astral code points", { name: "😀".repeat(30) }, {}],
    ["a name that differs in case and spaces", { name: " CAFÉ  straße\n" }, { name: "duplicate" }],
    [
      "a name that differs in normalization form",
      { name: "Cafe\u0301 STRASSE" },
      { name: "duplicate" },
    ],
    ["no apps", { blockedPackages: [] }, { apps: "empty" }],
    ["an empty allow list", { blockingMode: "allowList", blockedPackages: [] }, {}],
    ["5001 apps", { blockedPackages: Array(5001).fill("a") }, { apps: "tooMany" }],
    ["a key method without a key", { method: "nfc" }, { key: "missing" }],
    ["a key of the other type", { method: "nfc", keyId: "code" }, { key: "missing" }],
    ["an auto-end of 4 min", { autoEndMinutes: 4 }, { autoEndMinutes: "outOfRange" }],
    ["an auto-end of 1441 min", { autoEndMinutes: 1441 }, { autoEndMinutes: "outOfRange" }],
    ["an auto-end that is not a number", { autoEndMinutes: NaN }, { autoEndMinutes: "outOfRange" }],
    [
      "a schedule without days",
      { schedules: [buildSchedule({ daysOfWeek: [] })] },
      { schedules: "invalid" },
    ],
    ["21 schedules", { schedules: Array(21).fill(buildSchedule()) }, { schedules: "tooMany" }],
    [
      "4 breaks",
      { suspensionPolicy: { maxCount: 4, durationMinutes: 5 } },
      { suspensionPolicy: "outOfRange" },
    ],
    [
      "a 7 min break",
      { suspensionPolicy: { maxCount: 1, durationMinutes: 7 } },
      { suspensionPolicy: "outOfRange" },
    ],
    ["a reminder of 81 code points", { reminderText: "a".repeat(81) }, { reminderText: "tooLong" }],
  ])("validates %s", async (_description, overrides, expectedErrors) => {
    const harness = await setUpCore([{ name: "Café Straße" }])
    expect(validateProfile(buildDraft({ id: "new", ...overrides }), harness.getSnapshot())).toEqual(
      expectedErrors
    )
  })
})

describe("saveProfile", () => {
  it("stores a pasted name as one clean line", async () => {
    expect(getProfile(await setUpCore([{ name: "  Deep\r\n work\t" }])).name).toBe("Deep work")
  })

  it.each(["'); DROP TABLE profiles;--", '{"a":1}', "null", "007", "😀 \\u0000"])(
    "stores the name %s as text",
    async (name) => {
      const harness = await setUpCore([{ name }])
      await harness.restart()
      expect(getProfile(harness).name).toBe(name)
    }
  )

  it("drops the key of a press profile", async () => {
    expect(getProfile(await setUpCore([{ keyId: "tag" }])).keyId).toBeNull()
  })

  it("refuses an invalid draft", async () => {
    const { core } = await setUpCore([])
    await expect(core.saveProfile(buildDraft({ method: "qr" }))).rejects.toMatchObject({
      code: "invalidProfile",
    })
  })

  it("refuses a profile past the limit", async () => {
    const { core } = await setUpCore(
      Array.from({ length: MAX_PROFILE_COUNT }, (_, index) => ({ id: `p${index}` }))
    )
    await expect(core.saveProfile(buildDraft())).rejects.toMatchObject({
      code: "profileLimitReached",
    })
  })
})

describe("locked profile", () => {
  const BLOCK_LIST = {
    blockedPackages: ["com.clips", "com.chirp"],
    isStrict: true,
    suspensionPolicy: { maxCount: 2, durationMinutes: 10 },
    schedules: [buildSchedule()],
  }
  const ALLOW_LIST = { blockingMode: "allowList", allowedPackages: ["com.clock"] }

  it.each([
    ["removing an app", BLOCK_LIST, { blockedPackages: ["com.clips"] }],
    ["changing the method", BLOCK_LIST, { method: "qr", keyId: "code" }],
    ["setting an auto-end", BLOCK_LIST, { autoEndMinutes: 5 }],
    ["deleting a schedule", BLOCK_LIST, { schedules: [] }],
    ["disabling a schedule", BLOCK_LIST, { schedules: [buildSchedule({ enabled: false })] }],
    ["turning strict mode off", BLOCK_LIST, { isStrict: false }],
    ["adding a break", BLOCK_LIST, { suspensionPolicy: { maxCount: 3, durationMinutes: 10 } }],
    ["lengthening breaks", BLOCK_LIST, { suspensionPolicy: { maxCount: 2, durationMinutes: 15 } }],
    ["turning breaks on", ALLOW_LIST, { suspensionPolicy: { maxCount: 1, durationMinutes: 5 } }],
    ["changing the blocking mode", BLOCK_LIST, { blockingMode: "allowList" }],
    ["allowing another app", ALLOW_LIST, { allowedPackages: ["com.clock", "com.clips"] }],
  ])("refuses %s", async (_description, profile, changes) => {
    await expect(editProfile(await setUpLockedCore(profile), changes)).rejects.toMatchObject({
      code: "profileLocked",
    })
  })

  it.each([
    ["renaming", BLOCK_LIST, { name: "Renamed" }],
    ["adding an app", BLOCK_LIST, { blockedPackages: ["com.chirp", "com.news", "com.clips"] }],
    ["turning breaks off", BLOCK_LIST, { suspensionPolicy: null }],
    ["changing the reminder", BLOCK_LIST, { reminderText: "Go outside" }],
    ["turning strict mode on", ALLOW_LIST, { isStrict: true }],
    ["allowing fewer apps", ALLOW_LIST, { allowedPackages: [] }],
  ])("accepts %s", async (_description, profile, changes) => {
    const harness = await setUpLockedCore(profile)
    await editProfile(harness, changes)
    expect(getProfile(harness)).toMatchObject(changes)
  })

  it("refuses changing the key", async () => {
    const harness = await setUpCore([{ method: "qr", keyId: "code" }])
    const key = await harness.core.createKey("Other", {
      type: "qr",
      nfcUid: null,
      nfcPayload: null,
      qrHash: "ab",
    })
    await harness.core.startKeyLock("work", "code")
    await expect(editProfile(harness, { keyId: key.id })).rejects.toMatchObject({
      code: "profileLocked",
    })
  })

  it("refuses deletion", async () => {
    const { core } = await setUpLockedCore()
    await expect(core.deleteProfile("work")).rejects.toMatchObject({ code: "profileLocked" })
  })
})

describe("deleteProfile", () => {
  it("keeps past sessions under the last name", async () => {
    const harness = await setUpLockedCore()
    await harness.core.endPressLock("work")
    await editProfile(harness, { name: "Renamed" })
    await harness.core.deleteProfile("work")
    expect(getSessions(harness)).toMatchObject([{ profileName: "Renamed" }])
  })

  it("removes the profile's schedules", async () => {
    const harness = await setUpCore([{ schedules: [buildSchedule()] }])
    await harness.core.deleteProfile("work")
    expect(harness.getSnapshot().schedules).toEqual([])
  })
})

describe("pruneUninstalledApps", () => {
  const blockedPackages = ["com.clips", "com.chirp"]

  it("drops an uninstalled app", async () => {
    const harness = await setUpCore([{ blockedPackages }])
    await harness.core.pruneUninstalledApps(["com.chirp"])
    expect(getProfile(harness).blockedPackages).toEqual(["com.chirp"])
  })

  it("keeps the list of a locked profile", async () => {
    const harness = await setUpLockedCore({ blockedPackages })
    await harness.core.pruneUninstalledApps(["com.chirp"])
    expect(getProfile(harness).blockedPackages).toEqual(blockedPackages)
  })

  it("keeps the list after an empty query", async () => {
    const harness = await setUpCore([{ blockedPackages }])
    await harness.core.pruneUninstalledApps([])
    expect(getProfile(harness).blockedPackages).toEqual(blockedPackages)
  })
})

describe("areDraftsEqual", () => {
  it("ignores package order and surrounding spaces", () => {
    const first = buildDraft({ name: "Work", blockedPackages: ["a", "b"] })
    expect(areDraftsEqual(first, { ...first, name: "Work ", blockedPackages: ["b", "a"] })).toBe(
      true
    )
  })

  it("detects a changed schedule", () => {
    const first = buildDraft({ schedules: [buildSchedule()] })
    expect(areDraftsEqual(first, { ...first, schedules: [buildSchedule({ endTime: null })] })).toBe(
      false
    )
  })
})
