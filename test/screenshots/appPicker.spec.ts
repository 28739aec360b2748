import { describeVariants } from "./support/variants"
import { pressButton } from "../acceptance/support/controls"
import { test } from "../acceptance/support/fixtures"
import { openAppPicker, openEditor } from "../acceptance/support/profileEditor"
import { buildProfile, PACKAGES } from "../acceptance/support/records"

describeVariants(({ name: variant, pickName }) => {
  const prefix = `${variant}/app-picker`
  const profile = buildProfile({
    blockedPackages: [PACKAGES.chirp, PACKAGES.clips, PACKAGES.pixgram],
  })

  test("list and search", async ({ openHome, phone, simulator, saveScreenshot }) => {
    const label = pickName("Atlas", "Atlas of the Mediterranean Sea")
    await simulator.installApp({ packageName: "com.example.atlas", label })
    await openHome({ profiles: [profile] })
    await openEditor(phone)
    await openAppPicker(phone)
    await saveScreenshot(`${prefix}-list`)

    for (const name of ["Chirp", "Clips", "Pixgram"]) {
      await phone.getByRole("checkbox", { name }).click()
    }
    await saveScreenshot(`${prefix}-none-selected`)

    await phone.getByRole("checkbox", { name: label }).click()
    await phone.getByRole("textbox", { name: "Search apps" }).fill("a")
    await saveScreenshot(`${prefix}-search`)

    await phone.getByRole("textbox", { name: "Search apps" }).fill("Solitaire")
    await saveScreenshot(`${prefix}-no-match`)

    await pressButton(phone, "Back")
    await saveScreenshot(`${prefix}-unsaved-changes`)
  })

  test("allow list", async ({ openHome, phone, saveScreenshot }) => {
    await openHome({ profiles: [buildProfile({ blockingMode: "allowList" })] })
    await openEditor(phone)
    await saveScreenshot(`${variant}/profile-editor-allow-list`)

    await openAppPicker(phone)
    await saveScreenshot(`${prefix}-allow-list`)
  })

  test("locked", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome({ profiles: [profile] })
    await pressButton(phone, "Lock Focus")
    await simulator.uninstallApp(PACKAGES.chirp)
    await openEditor(phone)
    await openAppPicker(phone)
    await saveScreenshot(`${prefix}-locked`)
  })

  for (const [fault, state] of [
    ["appListPending", "loading"],
    ["appList", "load-error"],
  ] as const) {
    test(state, async ({ openHome, phone, simulator, saveScreenshot }) => {
      await simulator.injectFault(fault)
      await openHome({ profiles: [profile] })
      await openEditor(phone)
      await openAppPicker(phone)
      await saveScreenshot(`${prefix}-${state}`)
    })
  }
})
