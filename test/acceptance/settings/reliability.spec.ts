import { expect, test } from "../support/fixtures"

test.beforeEach(async ({ openHome, phone, simulator }) => {
  await openHome()
  await simulator.setPermission("exactAlarm", false)
  await simulator.setDeviceTraits({ isTagIntentAllowed: false })
  await phone.getByRole("button", { name: "Settings" }).click()
  await phone.getByRole("button", { name: "Reliability" }).click()
})

for (const [cardName, switchName] of [
  ["Run without limits", "Don’t optimise battery use"],
  ["Alarms and reminders", "Allow alarms and reminders"],
  ["Launch via NFC", "Allow launch via NFC"],
]) {
  test(`"${cardName}" is allowed from its system page`, async ({ phone, simulator }) => {
    const card = phone.getByRole("group", { name: cardName })
    await card.getByRole("button", { name: "Open Settings" }).click()
    await phone.getByRole("switch", { name: switchName }).click()
    await simulator.goBack()

    await expect(card.getByText("Allowed", { exact: true })).toBeVisible()
  })
}

test("a background restriction is reported", async ({ phone, simulator }) => {
  await simulator.setDeviceTraits({ isBackgroundRestricted: true })

  await expect(phone.getByRole("group", { name: "Background use" })).toContainText("Restricted")
})

test("autostart is explained only on phones that have it", async ({ phone, simulator }) => {
  const card = phone.getByRole("group", { name: "Autostart" })
  await expect(card).toBeHidden()

  await simulator.setDeviceTraits({ manufacturer: "Xiaomi" })

  await expect(card).toContainText("Turn on Autostart")
})

test("a phone without NFC has no NFC card", async ({ phone, simulator }) => {
  await simulator.setNfcState("absent")

  await expect(phone.getByRole("group", { name: "Launch via NFC" })).toBeHidden()
})
