import { randomUUID } from "node:crypto"

import { describeVariants } from "./support/variants"
import { issueTestRefillCode } from "../../dev/signing/testRefillKey"
import {
  lockWithDeskTag,
  spendEmergencyUnlock,
  submitRefillCode,
} from "../acceptance/emergency/emergencyActions"
import { test } from "../acceptance/support/fixtures"
import { buildKeyProfile, buildTagKey } from "../acceptance/support/records"

describeVariants((variant) => {
  test.beforeEach(async ({ openHome, phone }) => {
    const key = buildTagKey()
    await openHome({ keys: [key], profiles: [buildKeyProfile(key, { autoEndMinutes: 60 })] })
    await phone.getByRole("button", { name: "Emergency" }).click()
  })

  test("unlocks", async ({ phone, simulator, saveScreenshot }) => {
    const saveState = (state) => saveScreenshot(`${variant.name}/emergency-${state}`)

    await saveState("no-lock")

    await lockWithDeskTag(simulator)
    await saveState("six")

    await phone.getByRole("button", { name: "Use one" }).click()
    await saveState("confirmation")
    await phone.getByRole("button", { name: "Unlock everything" }).click()
    await saveState("unlocked")

    for (let remaining = 5; remaining > 0; remaining -= 1) {
      await lockWithDeskTag(simulator)
      if (remaining === 3) await saveState("some")
      await spendEmergencyUnlock(phone)
    }
    await lockWithDeskTag(simulator)
    await saveState("none-left")
  })

  test("refill codes", async ({ phone, simulator, saveScreenshot }) => {
    const validCode = issueTestRefillCode(await simulator.getInstallId())
    for (const [state, code] of [
      ["malformed", "BT1-7G2K"],
      ["other-install", issueTestRefillCode(randomUUID())],
      ["refilled", validCode],
      ["already-used", validCode],
    ]) {
      await submitRefillCode(phone, code)
      await saveScreenshot(`${variant.name}/emergency-${state}`)
    }
  })

  test("refill scanner", async ({ phone, saveScreenshot }) => {
    await phone.getByRole("button", { name: "Scan refill code" }).click()
    await saveScreenshot(`${variant.name}/emergency-scanner`)
  })
})
