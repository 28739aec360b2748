import { randomUUID } from "node:crypto"

import {
  expectRemainingCount,
  lockWithDeskTag,
  spendEmergencyUnlock,
  submitRefillCode,
} from "./emergencyActions"
import { issueTestRefillCode } from "../../../dev/signing/testRefillKey"
import { expect, test } from "../support/fixtures"
import { buildKeyProfile, buildTagKey, HOUR_MS } from "../support/records"

test.beforeEach(async ({ openHome, phone }) => {
  const key = buildTagKey()
  await openHome({ keys: [key], profiles: [buildKeyProfile(key, { autoEndMinutes: 30 })] })
  await phone.getByRole("button", { name: "Emergency" }).click()
})

test("Use one is disabled with no lock on, and says why", async ({ phone }) => {
  await expect(phone.getByRole("button", { name: "Use one" })).toBeDisabled()
  await expect(phone.getByText("No lock is on")).toBeVisible()
})

test("sharing sends the install ID", async ({ phone, simulator }) => {
  await phone.getByRole("button", { name: "Share install ID" }).click()

  expect(await simulator.getSharedItems()).toEqual([
    { type: "sharedText", text: expect.stringContaining(await simulator.getInstallId()) },
  ])
})

test.describe("with the confirmation open", () => {
  test.beforeEach(async ({ phone, simulator }) => {
    await lockWithDeskTag(simulator)
    await phone.getByRole("button", { name: "Use one" }).click()
  })

  test("declining keeps the lock and the count", async ({ phone, simulator }) => {
    await phone.getByRole("button", { name: "Stay locked" }).click()

    await expectRemainingCount(phone, 6)
    expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])
  })

  test("it closes when the lock ends by itself", async ({ phone, simulator }) => {
    await simulator.advanceTime(HOUR_MS)

    await expect(phone.getByRole("dialog")).toBeHidden()
    await expectRemainingCount(phone, 6)
  })

  test("a failed write is shown and keeps the lock", async ({ phone, simulator }) => {
    await simulator.injectFault("storageWrite")
    await phone.getByRole("button", { name: "Unlock everything" }).click()

    await expect(phone.getByRole("alert")).toContainText("couldn’t be saved")
    expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])
  })
})

test.describe("with 5 unlocks left", () => {
  test.beforeEach(async ({ phone, simulator }) => {
    await lockWithDeskTag(simulator)
    await spendEmergencyUnlock(phone)
  })

  test("a code that was wrapped and lower-cased by an email refills", async ({
    phone,
    simulator,
  }) => {
    const code = issueTestRefillCode(await simulator.getInstallId())
    await submitRefillCode(phone, ` ${code.toLowerCase().replace(/.{60}/g, "$&\r\n")} `)

    await expectRemainingCount(phone, 6)
  })

  for (const [description, code, expectedMessage] of [
    ["a malformed code", "BT1-ABC", "isn’t a complete refill code"],
    ["a code for another install", issueTestRefillCode(randomUUID()), "for another install"],
    ["oversized text", "x".repeat(20_000), "too much text"],
  ]) {
    test(`${description} gets its own message and changes nothing`, async ({ phone }) => {
      await submitRefillCode(phone, code)

      await expect(phone.getByRole("alert").filter({ hasText: expectedMessage })).toBeVisible()
      await expectRemainingCount(phone, 5)
    })
  }

  test("a scanned code refills", async ({ phone, simulator }) => {
    await phone.getByRole("button", { name: "Scan refill code" }).click()
    await simulator.showQrCode(issueTestRefillCode(await simulator.getInstallId()))

    await expectRemainingCount(phone, 6)
  })

  test("scanning the same code again is refused", async ({ phone, simulator }) => {
    const code = issueTestRefillCode(await simulator.getInstallId())
    for (let scanCount = 0; scanCount < 2; scanCount += 1) {
      await phone.getByRole("button", { name: "Scan refill code" }).click()
      await simulator.showQrCode(code)
    }

    await expect(phone.getByText("already been used")).toBeVisible()
  })
})

test("the scanner works once the camera is allowed in Settings", async ({ phone, simulator }) => {
  await simulator.setPermission("camera", false)
  await phone.getByRole("button", { name: "Scan refill code" }).click()
  await phone.getByRole("button", { name: "Don’t allow" }).click()
  await phone.getByRole("button", { name: "Open Settings" }).click()
  await phone.getByRole("switch", { name: "Allow camera" }).click()
  await simulator.goBack()
  await simulator.showQrCode(issueTestRefillCode(await simulator.getInstallId()))

  await expect(phone.getByText("Refilled.")).toBeVisible()
})
