import type { Page } from "@playwright/test"
import { toBuffer } from "qrcode"

import { advanceMinutes, expectBlockScreen, getVisibleText } from "./steps"
import { lockByPress } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { buildProfile, KITCHEN_CODE, PACKAGES } from "../support/records"

function getPanelButton(page: Page, name: string | RegExp) {
  return getButton(page.getByRole("complementary", { name: "Phone simulator" }), name)
}

test("a lock survives a page reload", async ({ openHome, page, phone, simulator }) => {
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone, "Focus")
  const expectedSessions = await simulator.getSessions()

  await page.reload()

  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  expect(await simulator.getSessions()).toEqual(expectedSessions)
})

test("a timer shows the new time as soon as advanceTime resolves", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone, "Focus")

  await advanceMinutes(simulator, 84)

  expect(await phone.getByRole("timer").innerText()).toBe("1:24:00")
})

test("a boundary starts the process without opening the app", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile({ autoEndMinutes: 5 })] })
  await lockByPress(phone, "Focus")
  await simulator.killProcess()

  await advanceMinutes(simulator, 4)
  expect(await simulator.isProcessRunning()).toBe(false)

  await advanceMinutes(simulator, 1)
  expect(await simulator.isProcessRunning()).toBe(true)
  expect(await simulator.getForegroundPackage()).toBe(PACKAGES.launcher)
})

test.describe("the control panel", () => {
  test.use({ viewport: { width: 1360, height: 900 } })

  test.beforeEach(async ({ page, phone }) => {
    await page.goto("/")
    await getPanelButton(page, "Load sample data").click()
    await expect(getButton(phone, "Lock Deep work")).toBeVisible()
  })

  test("locks with a sample tag and opens a blocked app from the launcher", async ({
    page,
    phone,
  }) => {
    await getPanelButton(page, "Kill app").click()
    await getPanelButton(page, /^Desk tag/).click()
    await expect(getVisibleText(phone, "Deep work is locked")).toBeVisible()

    await getButton(phone, "Clips").click()

    await expectBlockScreen(phone, "Clips")
  })

  test("shows a code from an image file to the camera", async ({ page, phone }) => {
    const file = { name: "code.png", mimeType: "image/png", buffer: await toBuffer(KITCHEN_CODE) }
    await getButton(phone, "Lock Bedtime").click()
    await expect(getVisibleText(phone, "Scan “Kitchen code” to lock.")).toBeVisible()

    await page.getByLabel("Show an image file").setInputFiles(file)

    await expect(getButton(phone, "Scan your code: Bedtime")).toBeVisible()
  })

  test("refuses a file that is not an image", async ({ page }) => {
    const file = { name: "notes.png", mimeType: "image/png", buffer: Buffer.from("notes") }

    await page.getByLabel("Show an image file").setInputFiles(file)

    await expect(page.getByText("That file is not an image of a QR code.")).toBeVisible()
  })

  test("issues a refill code that the app accepts", async ({ page, phone }) => {
    await getButton(phone, "Emergency").click()
    await getButton(phone, "Scan refill code").click()

    await getPanelButton(page, "Issue a refill code").click()
    await getPanelButton(page, "Show as QR code").click()

    await expect(phone.getByLabel("6 of 6 emergency unlocks left")).toBeVisible()
  })

  test("returns to Setup after a fresh install", async ({ page, phone }) => {
    await getPanelButton(page, "Fresh install").click()

    await expect(getVisibleText(phone, "Let’s set up blocking")).toBeVisible()
  })
})
