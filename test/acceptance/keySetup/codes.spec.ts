import type { Locator } from "@playwright/test"
import jsQR from "jsqr"
import { PNG } from "pngjs"

import type { Simulator } from "../../../dev/simulator/simulatorApi"
import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import {
  CAPTURE_TIMEOUT_MS,
  exportImage,
  openEditor,
  openKeySetup,
  saveProfile,
} from "../support/profileEditor"
import {
  buildCodeKey,
  buildProfile,
  hashCodeText,
  KITCHEN_CODE,
  SECOND_MS,
} from "../support/records"

const storedKey = buildCodeKey()

/** Decodes the last image that the app saved or shared. Only dark modules on light decode. */
async function decodeExportedImage(simulator: Simulator): Promise<string> {
  const item = (await simulator.getSharedItems()).at(-1)
  if (!item || item.type === "sharedText") throw new Error("the app exported no image")
  const { data, width, height } = PNG.sync.read(Buffer.from(item.pngBase64, "base64"))
  const code = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: "dontInvert" })
  if (!code) throw new Error(`the ${width} x ${height} image contains no QR code`)
  return code.data
}

async function saveImage(phone: Locator): Promise<void> {
  await exportImage(phone, "Save image", "Saved to Pictures")
}

test.beforeEach(async ({ openHome, phone }) => {
  await openHome({ keys: [storedKey], profiles: [buildProfile()] })
  await openEditor(phone)
  await openKeySetup(phone, "QR code")
})

test.describe("Generate code", () => {
  test.beforeEach(async ({ phone }) => {
    await pressButton(phone, /^Generate code/)
  })

  for (const colorScheme of ["light", "dark"] as const) {
    test.describe(`in the ${colorScheme} theme`, () => {
      test.use({ colorScheme })

      test("the saved image locks and unlocks its profile", async ({ phone, simulator }) => {
        await saveImage(phone)
        await pressButton(phone, "Use this code")
        await saveProfile(phone)
        const codeText = await decodeExportedImage(simulator)

        await simulator.advanceTime(3 * SECOND_MS)
        await pressButton(phone, "Lock Focus")
        await simulator.showQrCode(codeText)
        expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])

        await simulator.advanceTime(3 * SECOND_MS)
        await pressButton(phone, "Scan your code: Focus")
        await simulator.showQrCode(codeText)
        expect(await simulator.getSessions()).toMatchObject([{ state: "ended", endedBy: "key" }])
      })
    })
  }

  test("the key stores the hash of the shared code, not its text", async ({ phone, simulator }) => {
    await exportImage(phone, "Share", "Shared. Check that it arrived")

    await pressButton(phone, "Use this code")

    const codeText = await decodeExportedImage(simulator)
    const keys = await simulator.getKeys()
    expect(keys.at(-1)).toMatchObject({ label: "My code", qrHash: hashCodeText(codeText) })
    expect(JSON.stringify(keys)).not.toContain(codeText)
  })

  test("a code is not shown again", async ({ phone, simulator }) => {
    await saveImage(phone)
    const firstText = await decodeExportedImage(simulator)
    await pressButton(phone, "Use this code")
    await openKeySetup(phone, "QR code")

    await pressButton(phone, /^Generate code/)
    await saveImage(phone)

    expect(await decodeExportedImage(simulator)).not.toBe(firstText)
  })

  test("a code without a copy is kept only after confirmation", async ({ phone, simulator }) => {
    await pressButton(phone, "Use this code")
    expect(await simulator.getKeys()).toHaveLength(1)

    await pressButton(phone, "Use it anyway")

    await expect(phone.getByRole("button", { name: "Key: My code" })).toBeVisible()
  })

  test("a failed save says so and is not a copy", async ({ phone, simulator }) => {
    await simulator.injectFault("imageSave")
    await exportImage(phone, "Save image", "The image couldn’t be saved")

    await pressButton(phone, "Use this code")

    await expect(phone.getByText("You haven’t saved this code")).toBeVisible()
  })

  test.describe("after a share that the receiving app did not confirm", () => {
    test.beforeEach(async ({ phone, simulator }) => {
      await simulator.injectFault("shareDismissed")
      await pressButton(phone, "Share")
      await expect(phone.getByRole("button", { name: "Share" })).toBeEnabled({
        timeout: CAPTURE_TIMEOUT_MS,
      })
    })

    test("using the code asks whether a copy exists", async ({ phone }) => {
      await pressButton(phone, "Use this code")

      await expect(phone.getByText("Do you have a copy of this code?")).toBeVisible()
    })

    test("Back asks before it abandons the code", async ({ phone, simulator }) => {
      await simulator.goBack()

      await expect(phone.getByText("Leave without this code?")).toBeVisible()
    })
  })

  test("Back asks before it abandons a saved code", async ({ phone, simulator }) => {
    await saveImage(phone)

    await simulator.goBack()

    await expect(phone.getByText("Leave without this code?")).toBeVisible()
  })
})

test.describe("Scan existing code", () => {
  test.beforeEach(async ({ phone }) => {
    await pressButton(phone, /^Scan existing code/)
  })

  test("stores the code under the typed name", async ({ phone, simulator }) => {
    await simulator.showQrCode("https://example.com/poster")
    await phone.getByRole("textbox", { name: "Key name" }).fill("Hallway poster")
    await pressButton(phone, "Use this code")
    await saveProfile(phone)

    const key = (await simulator.getKeys()).at(-1)
    expect(key).toMatchObject({
      label: "Hallway poster",
      qrHash: hashCodeText("https://example.com/poster"),
    })
    expect(await simulator.getProfiles()).toMatchObject([{ method: "qr", keyId: key?.id }])
  })

  test("reuses a code that is already a key", async ({ phone, simulator }) => {
    await simulator.showQrCode(KITCHEN_CODE)
    await expect(phone.getByText("This code is already a key")).toBeVisible()

    await pressButton(phone, "Use this code")
    await saveProfile(phone)

    expect(await simulator.getProfiles()).toMatchObject([{ keyId: storedKey.id }])
  })
})
