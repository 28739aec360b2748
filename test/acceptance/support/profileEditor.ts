import type { Locator } from "@playwright/test"

import { pressButton } from "./controls"
import { expect } from "./fixtures"

// The preview's capture inlines every font, which takes many seconds on a busy machine.
export const CAPTURE_TIMEOUT_MS = 45_000

export async function openEditor(phone: Locator, profileName = "Focus"): Promise<void> {
  await phone.getByRole("button", { name: `Edit ${profileName},` }).click()
}

export async function openAppPicker(phone: Locator): Promise<void> {
  await pressButton(phone, /^(Choose apps$|Apps to block,|Block everything except,|No exceptions)/)
}

/** Toggles `appLabels` in the picker and returns to the editor. */
export async function toggleApps(phone: Locator, appLabels: string[]): Promise<void> {
  await openAppPicker(phone)
  for (const name of appLabels) await phone.getByRole("checkbox", { name, exact: true }).click()
  await pressButton(phone, /^Done/)
}

/** Selects the method in the editor and opens its list of keys. */
export async function openKeySetup(phone: Locator, method: "NFC tag" | "QR code"): Promise<void> {
  await phone.getByRole("radio", { name: method }).click()
  await pressButton(phone, /^(Choose a (tag|code)$|Key: )/)
}

/** `time` is "HH:mm". */
export async function pickTime(
  phone: Locator,
  field: "Starts" | "Ends",
  time: string
): Promise<void> {
  await pressButton(phone, new RegExp(`^${field} `))
  await phone.getByLabel("Select time").fill(time)
  await pressButton(phone, "OK")
}

/** Waits for Home, which shows that the save succeeded. */
export async function saveProfile(phone: Locator): Promise<void> {
  await pressButton(phone, "Save")
  await expect(phone.getByRole("button", { name: "History" })).toBeVisible()
}

/** Presses Save image or Share, and waits for `expectedMessage`. */
export async function exportImage(
  phone: Locator,
  action: "Save image" | "Share",
  expectedMessage: string
): Promise<void> {
  await pressButton(phone, action)
  await expect(phone.getByText(expectedMessage)).toBeVisible({ timeout: CAPTURE_TIMEOUT_MS })
}
