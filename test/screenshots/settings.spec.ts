import { describeVariants } from "./support/variants"
import { test } from "../acceptance/support/fixtures"
import { buildCodeKey, buildKeyProfile, buildTagKey } from "../acceptance/support/records"

describeVariants((variant) => {
  test("settings and reliability", async ({ openHome, phone, simulator, saveScreenshot }) => {
    const saveState = (state) => saveScreenshot(`${variant.name}/${state}`)
    await openHome()
    await phone.getByRole("button", { name: "Settings" }).click()
    await saveState("settings-statistics-on")

    await phone.getByRole("button", { name: "Keys" }).click()
    await saveState("keys-empty")
    await simulator.goBack()

    await phone.getByRole("button", { name: "Reliability" }).click()
    await simulator.setPermission("batteryExemption", true)
    await saveState("reliability-ready")

    await simulator.setPermission("batteryExemption", false)
    await simulator.setPermission("exactAlarm", false)
    await simulator.setDeviceTraits({
      manufacturer: "Xiaomi",
      isBackgroundRestricted: true,
      isTagIntentAllowed: false,
    })
    await saveState("reliability-restricted")
    await phone.getByRole("button", { name: "Autostart" }).scrollIntoViewIfNeeded()
    await saveState("reliability-autostart")
    await simulator.goBack()

    await phone.getByRole("switch", { name: "Usage statistics" }).click()
    await saveState("settings-statistics-off")
  })

  test("keys", async ({ openHome, phone, simulator, saveScreenshot }) => {
    const saveState = (state) => saveScreenshot(`${variant.name}/keys-${state}`)
    const tagKey = buildTagKey({
      label: variant.pickName("Desk tag", "Sticker under the hallway desk"),
    })
    const codeKey = buildCodeKey({ label: variant.pickName("Kitchen code", "W".repeat(30)) })
    const profileNames = [variant.pickName("Deep work", "Deep work before the team call"), "Study"]
    await openHome({
      keys: [tagKey, codeKey],
      profiles: profileNames.map((name) => buildKeyProfile(tagKey, { name })),
    })
    await phone.getByRole("button", { name: "Settings" }).click()
    await phone.getByRole("button", { name: "Keys" }).click()
    await saveState("list")

    await phone.getByRole("button", { name: tagKey.label }).click()
    await saveState("rename")

    await phone.getByRole("textbox", { name: "Name" }).clear()
    await phone.getByRole("button", { name: "Save" }).click()
    await saveState("rename-error")

    await phone.getByRole("button", { name: "Cancel" }).click()
    await saveState("rename-unsaved")
    await phone.getByRole("button", { name: "Keep editing" }).click()

    await phone.getByRole("button", { name: "Delete key" }).click()
    await saveState("delete-refused")
    await simulator.goBack()

    await phone.getByRole("button", { name: codeKey.label }).click()
    await phone.getByRole("button", { name: "Delete key" }).click()
    await saveState("delete")
  })
})
