import type { Locator } from "@playwright/test"
import { execFileSync } from "node:child_process"

import { getVisibleText } from "./steps"
import {
  expectRemainingCount,
  spendEmergencyUnlock,
  submitRefillCode,
} from "../emergency/emergencyActions"
import { lockByPress, spendAllEmergencyUnlocks } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { buildProfile, PACKAGES } from "../support/records"

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

function issueRefillCode(installId: string) {
  return execFileSync("npm", ["run", "-s", "support", "--", "issue-refill-code", installId], {
    encoding: "utf8",
    env: { ...process.env, REFILL_PRIVATE_KEY_FILE: "dev/signing/refill-private.pem" },
  })
}

async function lockAndOpenEmergency(phone: Locator) {
  await lockByPress(phone, "Focus")
  await getButton(phone, "Emergency").click()
}

test("check 9: an emergency unlock ends every lock and leaves 5", async ({
  openHome,
  phone,
  simulator,
}) => {
  const dinner = buildProfile({ name: "Dinner", blockedPackages: [PACKAGES.mail] })
  await openHome({ profiles: [buildProfile(), dinner] })
  await lockByPress(phone, "Dinner")
  await lockAndOpenEmergency(phone)
  await expectRemainingCount(phone, 6)

  await spendEmergencyUnlock(phone)

  await expectRemainingCount(phone, 5)
  expect(await simulator.getSessions()).toMatchObject([
    { endedBy: "emergency" },
    { endedBy: "emergency" },
  ])
  expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")
})

test("check 9: at 0, a code from support refills once", async ({ openHome, phone }) => {
  await openHome({ profiles: [buildProfile()] })
  await spendAllEmergencyUnlocks(phone, "Focus")
  await lockAndOpenEmergency(phone)
  await expectRemainingCount(phone, 0)
  await expect(getButton(phone, "Use one")).toBeDisabled()
  const code = issueRefillCode(await getVisibleText(phone, UUID_PATTERN).innerText())

  await submitRefillCode(phone, code)
  await expectRemainingCount(phone, 6)

  await spendEmergencyUnlock(phone)
  await submitRefillCode(phone, code)
  await expect(getVisibleText(phone, "This code has already been used")).toBeVisible()
  await expectRemainingCount(phone, 5)
})
