import { describeVariants } from "./support/variants"
import { pressButton } from "../acceptance/support/controls"
import { test } from "../acceptance/support/fixtures"
import { exportImage, openEditor, openKeySetup } from "../acceptance/support/profileEditor"
import {
  buildCodeKey,
  buildKeyProfile,
  buildProfile,
  buildTagKey,
  DESK_TAG,
  KITCHEN_CODE,
} from "../acceptance/support/records"

const BLANK_TAG = { uid: "04A1A2A3A4A5A6" }

describeVariants(({ name: variant, pickName }) => {
  const prefix = `${variant}/key-setup`
  const tagKey = buildTagKey({ label: pickName("Desk tag", "Sticker under the kitchen sink") })
  const codeLabel = pickName("Kitchen code", "Code inside the garden toolbox")
  const records = {
    keys: [tagKey, buildCodeKey({ label: codeLabel })],
    profiles: [
      buildProfile(),
      buildKeyProfile(tagKey, { name: pickName("Deep work", "Wednesday morning writing time") }),
    ],
  }

  test("write a tag", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome(records)
    await openEditor(phone)
    await openKeySetup(phone, "NFC tag")
    await saveScreenshot(`${prefix}-stored-tags`)

    await pressButton(phone, /^Write new tag/)
    await saveScreenshot(`${prefix}-tag-waiting`)

    await simulator.tapTag(DESK_TAG)
    await saveScreenshot(`${prefix}-tag-already-key`)

    await simulator.tapTag({ ...BLANK_TAG, payload: "https://example.com" })
    await saveScreenshot(`${prefix}-tag-overwrite`)

    await pressButton(phone, "Replace it")
    await saveScreenshot(`${prefix}-tag-waiting-to-overwrite`)

    await simulator.injectFault("tagWrite")
    await simulator.tapTag(BLANK_TAG)
    await saveScreenshot(`${prefix}-tag-lost`)

    await simulator.injectFault("tagWritePending")
    await simulator.tapTag(BLANK_TAG)
    await saveScreenshot(`${prefix}-tag-writing`)

    await simulator.clearFaults()
    await saveScreenshot(`${prefix}-tag-written`)
  })

  test("tag that cannot be written", async ({ openHome, phone, simulator, saveScreenshot }) => {
    const readOnlyTag = { ...BLANK_TAG, isReadOnly: true, payload: "https://example.com" }
    await openHome({ profiles: [buildProfile()] })
    await openEditor(phone)
    await openKeySetup(phone, "NFC tag")
    await saveScreenshot(`${prefix}-no-tags`)

    await pressButton(phone, /^Write new tag/)
    await simulator.setNfcState("disabled")
    await saveScreenshot(`${prefix}-nfc-off`)

    await simulator.setNfcState("enabled")
    await simulator.tapTag({ uid: "04B1B2B3B4B5B6", capacityBytes: 40 })
    await saveScreenshot(`${prefix}-tag-too-small`)

    await simulator.tapTag(readOnlyTag)
    await saveScreenshot(`${prefix}-tag-unstable-uid`)

    await simulator.tapTag(readOnlyTag)
    await saveScreenshot(`${prefix}-tag-read-only`)

    await simulator.tapTag(readOnlyTag)
    await saveScreenshot(`${prefix}-tag-recognised`)
  })

  test("existing tag", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome(records)
    await openEditor(phone)
    await openKeySetup(phone, "NFC tag")
    await pressButton(phone, /^Use existing tag/)
    await simulator.tapTag(BLANK_TAG)
    await saveScreenshot(`${prefix}-tag-second-tap`)
  })

  test("generated code", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome({ profiles: [buildProfile()] })
    await openEditor(phone)
    await openKeySetup(phone, "QR code")
    await saveScreenshot(`${prefix}-no-codes`)

    await pressButton(phone, /^Generate code/)
    await saveScreenshot(`${prefix}-code-generated`)

    await phone.getByRole("textbox", { name: "Key name" }).fill(codeLabel)
    await pressButton(phone, "Use this code")
    await saveScreenshot(`${prefix}-code-not-saved`)
    await pressButton(phone, "Go back")

    await simulator.injectFault("imageSave")
    await exportImage(phone, "Save image", "The image couldn’t be saved")
    await saveScreenshot(`${prefix}-code-save-failed`)

    await simulator.clearFaults()
    await exportImage(phone, "Save image", "Saved to Pictures")
    await saveScreenshot(`${prefix}-code-saved`)
  })

  test("existing code", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome(records)
    await openEditor(phone)
    await openKeySetup(phone, "QR code")
    await pressButton(phone, /^Scan existing code/)
    await saveScreenshot(`${prefix}-code-scanner`)

    await simulator.showQrCode(KITCHEN_CODE)
    await saveScreenshot(`${prefix}-code-already-key`)

    await pressButton(phone, "Scan another")
    await simulator.showQrCode("https://example.com/poster")
    await saveScreenshot(`${prefix}-code-name`)
  })
})
