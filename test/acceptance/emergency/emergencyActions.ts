import { expect } from "../support/fixtures"
import { DESK_TAG, MINUTE_MS } from "../support/records"

export async function lockWithDeskTag(simulator) {
  // A repeated scan is ignored for a few seconds.
  await simulator.advanceTime(MINUTE_MS)
  await simulator.tapTag(DESK_TAG)
}

export async function spendEmergencyUnlock(phone) {
  await phone.getByRole("button", { name: "Use one" }).click()
  await phone.getByRole("button", { name: "Unlock everything" }).click()
  await expect(phone.getByRole("dialog")).toBeHidden()
}

export async function submitRefillCode(phone, code) {
  await phone.getByRole("textbox", { name: "Refill code" }).fill(code)
  await phone.getByRole("button", { name: "Refill", exact: true }).click()
}

export async function expectRemainingCount(phone, expectedCount) {
  const name = `${expectedCount} of 6 emergency unlocks left`
  await expect(phone.getByRole("img", { name })).toBeVisible()
}
