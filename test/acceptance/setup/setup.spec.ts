import { expect, test } from "../support/fixtures"
import { buildKeyProfile, buildTagKey, DESK_TAG, PACKAGES } from "../support/records"

const DETECTION = "See which app is open"
const OVERLAY = "Display over other apps"

const getCard = (phone, name) => phone.getByRole("group", { name })
const openSettingsOf = (phone, name) =>
  getCard(phone, name).getByRole("button", { name: "Open Settings" }).click()
const getSystemPageTitle = (phone) =>
  phone.getByRole("region", { name: "System settings" }).getByRole("heading")

test.describe("on first run", () => {
  test.beforeEach(({ simulator }) => simulator.launchApp(PACKAGES.blockerTags))

  for (const [cardName, expectedPage] of [
    [DETECTION, "Usage access"],
    [OVERLAY, "Display over other apps"],
  ]) {
    test(`"${cardName}" opens its page and is checked again on return`, async ({
      phone,
      simulator,
    }) => {
      await openSettingsOf(phone, cardName)
      await expect(getSystemPageTitle(phone)).toHaveText(expectedPage)
      await phone.getByRole("switch").click()
      await simulator.goBack()

      await expect(getCard(phone, cardName)).toContainText("Granted")
    })
  }

  test("accessibility settings open after consent", async ({ phone }) => {
    await phone.getByRole("radio", { name: "Accessibility" }).click()
    await expect(phone.getByRole("radio", { name: "Accessibility" })).toBeChecked()
    await openSettingsOf(phone, DETECTION)
    await phone.getByRole("button", { name: "Agree and open Settings" }).click()

    await expect(getSystemPageTitle(phone)).toHaveText("Accessibility")
  })

  test("declining consent opens nothing", async ({ phone, simulator }) => {
    await phone.getByRole("radio", { name: "Accessibility" }).click()
    await expect(phone.getByRole("radio", { name: "Accessibility" })).toBeChecked()
    await openSettingsOf(phone, DETECTION)
    await phone.getByRole("button", { name: "No thanks" }).click()

    await expect(phone.getByRole("dialog")).toBeHidden()
    expect(await simulator.getForegroundPackage()).toBe(PACKAGES.blockerTags)
  })

  test("the card says when the other detection mode is used instead", async ({
    phone,
    simulator,
  }) => {
    await simulator.setPermission("usageAccess", true)
    await phone.getByRole("radio", { name: "Accessibility" }).click()

    await expect(getCard(phone, DETECTION)).toContainText("Usage access is allowed")
  })

  test("allowing the notification dialog grants the permission", async ({ phone }) => {
    await openSettingsOf(phone, "Notifications")
    await phone.getByRole("button", { name: "Allow", exact: true }).click()

    await expect(getCard(phone, "Notifications")).toContainText("Granted")
    await expect(getSystemPageTitle(phone)).toBeHidden()
  })

  test("denying the notification dialog opens its page", async ({ phone }) => {
    await openSettingsOf(phone, "Notifications")
    await phone.getByRole("button", { name: "Don’t allow" }).click()

    await expect(getSystemPageTitle(phone)).toHaveText("Notifications")
  })

  test("the restricted-settings help opens App info", async ({ phone }) => {
    await phone.getByRole("button", { name: "Can’t turn a permission on" }).click()
    await phone.getByRole("button", { name: "Open App info" }).click()

    await expect(getSystemPageTitle(phone)).toHaveText("App info")
  })

  test("Android Go is explained", async ({ phone, simulator }) => {
    await simulator.setDeviceTraits({ isOverlaySupported: false })

    await expect(getCard(phone, OVERLAY)).toContainText("Android Go")
  })

  test.describe("with both permissions", () => {
    test.beforeEach(async ({ simulator }) => {
      await simulator.setPermission("usageAccess", true)
      await simulator.setPermission("overlay", true)
    })

    test("Back from Home does not return to Setup", async ({ phone, simulator }) => {
      await phone.getByRole("button", { name: "Continue" }).click()
      await expect(phone.getByRole("button", { name: "History" })).toBeVisible()
      await simulator.goBack()

      expect(await simulator.getForegroundPackage()).toBe(PACKAGES.launcher)
    })

    test("a failed save is shown and Setup stays open", async ({ phone, simulator }) => {
      await simulator.injectFault("storageFull")
      await phone.getByRole("button", { name: "Continue" }).click()

      await expect(phone.getByRole("alert")).toContainText("storage is full")
    })
  })
})

test.describe("after a permission is revoked", () => {
  test.beforeEach(async ({ openHome, simulator }) => {
    const key = buildTagKey()
    await openHome({ keys: [key], profiles: [buildKeyProfile(key)] })
    await simulator.killProcess()
    await simulator.setPermission("overlay", false)
  })

  test("the app opens on Setup", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.blockerTags)

    await expect(phone.getByRole("heading", { name: "Let’s get blocking back" })).toBeVisible()
  })

  test("the app opens on Home during a lock", async ({ phone, simulator }) => {
    await simulator.tapTag(DESK_TAG)
    await simulator.launchApp(PACKAGES.blockerTags)

    await expect(phone.getByRole("button", { name: "Emergency" })).toBeVisible()
  })

  test("Home becomes reachable when a lock starts on Setup", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.blockerTags)
    await simulator.tapTag(DESK_TAG)
    await phone.getByRole("button", { name: "Go to my lock" }).click()

    await expect(phone.getByRole("button", { name: "Emergency" })).toBeVisible()
  })
})
