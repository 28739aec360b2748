import { getVisibleText } from "./steps"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { PACKAGES } from "../support/records"

test("check 1: Continue stays disabled until detection and overlay are granted", async ({
  phone,
}) => {
  async function grantInSettings(settingName: string | RegExp, switchName: string) {
    await getButton(phone, settingName).click()
    await phone.getByRole("switch", { name: switchName }).check()
    await getButton(phone, "Navigate up").click()
    await expect(getVisibleText(phone, "Let’s set up blocking")).toBeVisible()
  }

  await getButton(phone, "Blocker Tags").click()
  await expect(getVisibleText(phone, "Let’s set up blocking")).toBeVisible()
  await expect(getButton(phone, "Continue")).toBeDisabled()

  await grantInSettings(/^Open Settings: (Usage access|See which app)/, "Permit usage access")
  await expect(getVisibleText(phone, "Granted")).toHaveCount(1)
  await expect(getButton(phone, "Continue")).toBeDisabled()

  await grantInSettings("Open Settings: Display over other apps", "Allow display over other apps")
  await expect(getButton(phone, "Continue")).toBeEnabled()
})

test("check 1: the overlay permission alone does not enable Continue", async ({
  phone,
  simulator,
}) => {
  await simulator.setPermission("overlay", true)

  await simulator.launchApp(PACKAGES.blockerTags)

  await expect(getButton(phone, "Continue")).toBeDisabled()
})

test("check 2: Home shows the empty state after Setup", async ({ phone, simulator }) => {
  await simulator.setPermission("usageAccess", true)
  await simulator.setPermission("overlay", true)
  await simulator.launchApp(PACKAGES.blockerTags)

  await getButton(phone, "Continue").click()

  await expect(getVisibleText(phone, "No profiles yet — create one")).toBeVisible()
  await expect(getButton(phone, "Create profile")).toBeVisible()
})
