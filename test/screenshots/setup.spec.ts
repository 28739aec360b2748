import { describeVariants } from "./support/variants"
import { test } from "../acceptance/support/fixtures"
import { buildKeyProfile, buildTagKey, DESK_TAG, PACKAGES } from "../acceptance/support/records"

describeVariants((variant) => {
  test("first run", async ({ phone, simulator, saveScreenshot }) => {
    const saveState = (state) => saveScreenshot(`${variant.name}/setup-${state}`)
    await simulator.launchApp(PACKAGES.blockerTags)
    await saveState("nothing-granted")

    await simulator.setPermission("usageAccess", true)
    await saveState("partly-granted")

    await phone.getByRole("radio", { name: "Accessibility" }).click()
    await saveState("accessibility")

    await phone.getByRole("button", { name: "Open Settings" }).first().click()
    await saveState("consent")
    await phone.getByRole("button", { name: "No thanks" }).click()

    await phone.getByRole("button", { name: "Can’t turn a permission on" }).click()
    await saveState("restricted-settings")
    await phone.getByRole("button", { name: "Close" }).click()

    await simulator.setDeviceTraits({ isOverlaySupported: false })
    await phone.getByText("Android Go").scrollIntoViewIfNeeded()
    await saveState("android-go")

    await simulator.setDeviceTraits({ isOverlaySupported: true })
    for (const name of ["accessibility", "overlay", "notifications"] as const) {
      await simulator.setPermission(name, true)
    }
    await saveState("ready")
  })

  test("after setup", async ({ openHome, phone, simulator, saveScreenshot }) => {
    const saveState = (state) => saveScreenshot(`${variant.name}/setup-${state}`)
    const key = buildTagKey()
    await openHome({ keys: [key], profiles: [buildKeyProfile(key)] })
    await phone.getByRole("button", { name: "Settings" }).click()
    await phone.getByRole("button", { name: "Setup" }).click()
    await saveState("reopened")

    await simulator.killProcess()
    await simulator.setPermission("overlay", false)
    await simulator.launchApp(PACKAGES.blockerTags)
    await saveState("permission-revoked")

    await simulator.killProcess()
    await simulator.tapTag(DESK_TAG)
    const notifications = await simulator.getNotifications()
    await simulator.tapNotification(notifications.find(({ title }) => title.includes("paused")).id)
    await saveState("paused")
  })
})
