import type { Locator } from "@playwright/test"

import { MAX_KEY_COUNT } from "../../../core/limits"
import type { SimulatedTag, Simulator } from "../../../dev/simulator/simulatorApi"
import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openEditor, openKeySetup, saveProfile } from "../support/profileEditor"
import { buildProfile, buildTagKey, DESK_TAG, SECOND_MS } from "../support/records"

const TAG = { uid: "04A1A2A3A4A5A6" }
const LINK = "https://example.com"
const storedKey = buildTagKey()

/** Accepts the key on screen, saves the profile and taps `tag` once the setup guard has passed. */
async function expectTagToLock(phone: Locator, simulator: Simulator, tag: SimulatedTag) {
  await pressButton(phone, "Use this tag")
  await saveProfile(phone)
  await simulator.advanceTime(3 * SECOND_MS)
  await simulator.tapTag(tag)
  expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])
}

test.describe("with one stored tag", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    await openHome({ keys: [storedKey], profiles: [buildProfile()] })
    await openEditor(phone)
    await openKeySetup(phone, "NFC tag")
  })

  test("a profile can reuse the stored key", async ({ phone, simulator }) => {
    await phone.getByRole("radio", { name: "Desk tag" }).click()
    await saveProfile(phone)

    expect(await simulator.getProfiles()).toMatchObject([{ method: "nfc", keyId: storedKey.id }])
  })

  test.describe("Write new tag", () => {
    test.beforeEach(async ({ phone }) => {
      await pressButton(phone, /^Write new tag/)
      await expect(phone.getByText("Tap the tag to write")).toBeVisible()
    })

    for (const [description, tag] of [
      ["a 48-byte tag", { ...TAG, capacityBytes: 48 }],
      ["an unformatted tag", { ...TAG, isUnformatted: true }],
      ["a tag with a random UID", { ...TAG, hasRandomUid: true }],
    ] as const) {
      test(`writes ${description}`, async ({ phone, simulator }) => {
        await simulator.tapTag(tag)

        await expect(phone.getByText("Tag written")).toBeVisible()
        await expectTagToLock(phone, simulator, tag)
      })
    }

    for (const [description, tag] of [
      ["read-only", { ...TAG, isReadOnly: true }],
      ["too small", { ...TAG, capacityBytes: 40 }],
    ] as const) {
      test(`registers a tag that is ${description} by UID`, async ({ phone, simulator }) => {
        await simulator.tapTag(tag)
        await expect(phone.getByText(`This tag is ${description}`)).toBeVisible()

        await simulator.tapTag(tag)

        await expectTagToLock(phone, simulator, tag)
      })
    }

    test("asks for another tap after the tag was lost", async ({ phone, simulator }) => {
      await simulator.injectFault("tagWrite")
      await simulator.tapTag(TAG)
      await expect(phone.getByRole("alert")).toContainText("Hold it still")
      await simulator.clearFaults()

      await simulator.tapTag(TAG)

      await expectTagToLock(phone, simulator, TAG)
    })

    test("overwrites content after confirmation", async ({ phone, simulator }) => {
      await simulator.tapTag({ ...TAG, payload: LINK })
      await pressButton(phone, "Replace it")

      await simulator.tapTag({ ...TAG, payload: LINK })

      expect(await simulator.getTagPayload(TAG.uid)).toMatch(/^zl-key:/)
    })

    test("writes nothing without that confirmation", async ({ phone, simulator }) => {
      await simulator.tapTag({ ...TAG, payload: LINK })

      await simulator.tapTag({ ...TAG, payload: LINK })

      await expect(phone.getByText("Replace what’s on this tag?")).toBeVisible()
      expect(await simulator.getTagPayload(TAG.uid)).toBeNull()
    })

    test("leaves a tag that is already a key working", async ({ phone, simulator }) => {
      await simulator.tapTag(DESK_TAG)

      await expect(phone.getByText("This tag is already a key")).toBeVisible()
      await expectTagToLock(phone, simulator, DESK_TAG)
      expect(await simulator.getKeys()).toMatchObject([{ id: storedKey.id }])
    })

    test("refuses an empty key name", async ({ phone, simulator }) => {
      await simulator.tapTag(TAG)
      await phone.getByRole("textbox", { name: "Key name" }).fill(" ")

      await pressButton(phone, "Use this tag")

      await expect(phone.getByRole("alert")).toHaveText("Give this key a name.")
    })

    test("stores no key after a failed write to storage", async ({ phone, simulator }) => {
      await simulator.tapTag(TAG)
      await simulator.injectFault("storageWrite")

      await pressButton(phone, "Use this tag")

      await expect(phone.getByRole("alert")).toContainText("nothing changed")
      expect(await simulator.getKeys()).toHaveLength(1)
    })

    test("asks before Back abandons a written tag", async ({ phone, simulator }) => {
      await simulator.tapTag(TAG)

      await simulator.goBack()

      await expect(phone.getByText("Leave without this tag?")).toBeVisible()
    })
  })

  test.describe("Use existing tag", () => {
    test.beforeEach(async ({ phone }) => {
      await pressButton(phone, /^Use existing tag/)
      await expect(phone.getByText("Tap the tag to use")).toBeVisible()
    })

    test("registers the UID after two taps and writes nothing", async ({ phone, simulator }) => {
      await simulator.tapTag(TAG)
      await simulator.tapTag(TAG)

      await expectTagToLock(phone, simulator, TAG)
      expect(await simulator.getTagPayload(TAG.uid)).toBeNull()
    })

    test("explains a UID that changes", async ({ phone, simulator }) => {
      await simulator.tapTag({ ...TAG, hasRandomUid: true })
      await simulator.tapTag({ ...TAG, hasRandomUid: true })

      await expect(phone.getByRole("alert")).toContainText("doesn’t give the same ID each time")
    })
  })
})

test("the default key name is unused", async ({ openHome, phone, simulator }) => {
  await openHome({ keys: [buildTagKey({ label: "My tag" })], profiles: [buildProfile()] })
  await openEditor(phone)
  await openKeySetup(phone, "NFC tag")
  await pressButton(phone, /^Write new tag/)

  await simulator.tapTag(TAG)

  await expect(phone.getByRole("textbox", { name: "Key name" })).toHaveValue("My tag 2")
})

test("no tag can be written at the key limit", async ({ openHome, phone }) => {
  const keys = Array.from({ length: MAX_KEY_COUNT }, (_, index) =>
    buildTagKey({ label: `Tag ${index}`, nfcUid: null, nfcPayload: `zl-key:${index}` })
  )
  await openHome({ keys, profiles: [buildProfile()] })
  await openEditor(phone)

  await openKeySetup(phone, "NFC tag")

  await expect(phone.getByText("You can’t add more keys")).toBeVisible()
  await expect(phone.getByRole("button", { name: "Write new tag" })).toHaveCount(0)
})
