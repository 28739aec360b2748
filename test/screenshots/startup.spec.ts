import { describeVariants } from "./support/variants"
import { test } from "../acceptance/support/fixtures"
import { PACKAGES } from "../acceptance/support/records"

describeVariants((variant) => {
  test("loading", async ({ simulator, saveScreenshot }) => {
    await simulator.injectFault("storageOpenPending")
    await simulator.launchApp(PACKAGES.blockerTags)
    await saveScreenshot(`${variant.name}/home-loading`)
  })

  test("storage error", async ({ simulator, saveScreenshot }) => {
    await simulator.injectFault("storageOpen")
    await simulator.launchApp(PACKAGES.blockerTags)
    await saveScreenshot(`${variant.name}/startup-storage-error`)
  })

  test("render error", async ({ openHome, phone, simulator, saveScreenshot, consoleProblems }) => {
    await openHome()
    // Violates the port's contract, which makes the Reliability screen throw.
    await simulator.setDeviceTraits({ manufacturer: null })
    await phone.getByRole("button", { name: "Settings" }).click()
    await phone.getByRole("button", { name: "Reliability" }).click()
    await saveScreenshot(`${variant.name}/startup-render-error`)
    consoleProblems.splice(0)
  })
})
