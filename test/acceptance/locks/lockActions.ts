import { expect, type Locator } from "@playwright/test"

import type { Simulator } from "../../../dev/simulator/simulatorApi"
import { spendEmergencyUnlock } from "../emergency/emergencyActions"
import { getButton, getHeading } from "../support/controls"
import { KITCHEN_CODE, SECOND_MS } from "../support/records"

/** Longer than the time for which core ignores a key that it has just used. */
export const SCAN_GUARD_MS = 3 * SECOND_MS

export function getLockCard(phone: Locator, profileName: string) {
  return phone.getByRole("button", { name: `Edit ${profileName}, Locked` })
}

export async function lockByPress(phone: Locator, profileName = "Focus") {
  await getButton(phone, `Lock ${profileName}`).click()
  await expect(getLockCard(phone, profileName)).toBeVisible()
}

export async function showCode(phone: Locator, simulator: Simulator, text = KITCHEN_CODE) {
  await expect(getButton(phone, "Turn on the torch")).toBeVisible()
  await simulator.showQrCode(text)
}

export async function lockByCode(phone: Locator, simulator: Simulator, profileName = "Focus") {
  await getButton(phone, `Lock ${profileName}`).click()
  await showCode(phone, simulator)
  await expect(getLockCard(phone, profileName)).toBeVisible()
  await simulator.advanceTime(SCAN_GUARD_MS)
}

export async function pressHoldRing(phone: Locator) {
  await getButton(phone, "Hold to unlock").hover()
  await phone.page().mouse.down()
}

export async function completeHold(phone: Locator) {
  await pressHoldRing(phone)
  await getHeading(phone, "Keep holding").waitFor()
  await getHeading(phone, "Keep holding").waitFor({ state: "hidden" })
  await phone.page().mouse.up()
}

export async function startBreak(phone: Locator, simulator: Simulator) {
  await getButton(phone, /^Take a break/).click()
  await expect(getHeading(phone, "Your break is about to start")).toBeVisible()
  await simulator.advanceTime(10 * SECOND_MS)
}

export async function getActiveProfileNames(simulator: Simulator) {
  const sessions = await simulator.getSessions()
  return sessions.filter(({ state }) => state === "active").map(({ profileName }) => profileName)
}

/** Starts on Home, with the long-press profile `profileName` unlocked, and returns there. */
export async function spendAllEmergencyUnlocks(phone: Locator, profileName: string) {
  for (let index = 0; index < 6; index += 1) {
    await lockByPress(phone, profileName)
    await getButton(phone, "Emergency").click()
    await spendEmergencyUnlock(phone)
    await getButton(phone, "Back").click()
  }
}
