import { expectAccessibleControls } from "./expectAccessibleControls"
import { lockByCode, lockByPress, startBreak } from "../locks/lockActions"
import { getButton, getHeading, pressButton } from "../support/controls"
import { test } from "../support/fixtures"
import { openAppPicker, openEditor, openKeySetup } from "../support/profileEditor"
import {
  buildCodeKey,
  buildKeyProfile,
  buildProfile,
  buildSchedule,
  buildTagKey,
  DESK_TAG,
  PACKAGES,
} from "../support/records"

const tagKey = buildTagKey()
const codeKey = buildCodeKey()
const focus = buildProfile({ suspensionPolicy: { maxCount: 2, durationMinutes: 5 } })
const records = {
  keys: [tagKey, codeKey],
  profiles: [
    focus,
    buildKeyProfile(tagKey, { name: "Work" }),
    buildKeyProfile(tagKey, { name: "Study" }),
    buildKeyProfile(codeKey, { name: "Bedtime" }),
  ],
  schedules: [buildSchedule(focus)],
  settings: { reliabilityOfferDone: false },
}

/** Checks the screen or the route sheet that shows the heading `title`. */
async function checkScreen(phone, title) {
  await getHeading(phone, title).waitFor()
  await expectAccessibleControls(phone.locator(".app-window"))
}

async function checkModalAndClose(phone, closeLabel = "Cancel") {
  const dialog = phone.getByRole("dialog")
  await expectAccessibleControls(dialog)
  await pressButton(dialog, closeLabel)
  await dialog.waitFor({ state: "hidden" })
}

// The narrowest supported screen leaves the least room for a target.
test.use({ viewport: { width: 320, height: 568 } })

test.describe("every control has a role, a name and a 48 dp target", () => {
  test("Setup", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.blockerTags)
    await checkScreen(phone, "Let’s set up blocking")

    await phone.getByRole("radio", { name: "Accessibility" }).click()
    await pressButton(phone, "Open Settings: See which app is open")
    await checkModalAndClose(phone, "No thanks")

    await pressButton(phone, /^Can’t turn a permission on/)
    await checkModalAndClose(phone, "Close")
  })

  test("the storage error", async ({ phone, simulator }) => {
    await simulator.injectFault("storageOpen")
    await simulator.launchApp(PACKAGES.blockerTags)
    await checkScreen(phone, "Your data couldn’t be opened")
  })

  test("Home", async ({ openHome, phone, simulator }) => {
    await openHome()
    await checkScreen(phone, "No profiles yet — create one")

    await simulator.seedDatabase(records)
    await checkScreen(phone, "Profiles")

    await lockByPress(phone)
    await simulator.setDeviceTraits({ isBackgroundRestricted: true })
    await checkScreen(phone, "Other profiles")

    await pressButton(phone, /^Take a break/)
    await checkModalAndClose(phone)

    await startBreak(phone, simulator)
    await getButton(phone, "End break from Focus").waitFor()
    await checkScreen(phone, "Other profiles")
  })

  test.describe("with profiles", () => {
    test.beforeEach(({ openHome }) => openHome(records))

    test("the profile editor and its sheets", async ({ phone }) => {
      await openEditor(phone)
      await pressButton(phone, /^More options/)
      await phone.getByRole("switch", { name: "Block everything except" }).click()
      await checkScreen(phone, "Edit profile")

      await pressButton(phone, /^End automatically/)
      await phone.getByRole("radio", { name: "Custom" }).click()
      await checkModalAndClose(phone)

      await pressButton(phone, /^09:00/)
      await checkModalAndClose(phone)

      await phone.getByRole("switch", { name: "Strict mode" }).click()
      await checkModalAndClose(phone)
    })

    test("the app picker", async ({ phone }) => {
      await openEditor(phone)
      await openAppPicker(phone)
      await phone.getByRole("textbox", { name: "Search apps" }).fill("cl")
      await phone.getByRole("checkbox", { name: "Browser" }).waitFor({ state: "hidden" })
      await checkScreen(phone, "Choose apps")
    })

    test("tag setup", async ({ phone, simulator }) => {
      await openEditor(phone)
      await openKeySetup(phone, "NFC tag")
      await checkScreen(phone, "Choose a tag")

      await pressButton(phone, /^Write new tag/)
      await simulator.tapTag({ uid: "04A1A2A3A4A5A6" })
      await checkScreen(phone, "Tag written")
    })

    test("code setup", async ({ phone, simulator }) => {
      await openEditor(phone)
      await openKeySetup(phone, "QR code")
      await pressButton(phone, /^Generate code/)
      await checkScreen(phone, "Your QR code")

      await pressButton(phone, "Back")
      await pressButton(phone, /^Scan existing code/)
      await checkScreen(phone, "Scan existing code")

      await simulator.showQrCode("https://example.com/poster")
      await checkModalAndClose(phone, "Scan another")
    })

    test("the tag sheet and the profile chooser", async ({ phone, simulator }) => {
      await pressButton(phone, "Scan a tag or code")
      await checkScreen(phone, "Tap a tag to lock or unlock")

      await simulator.tapTag(DESK_TAG)
      await checkScreen(phone, "Which profile do you want to lock?")
    })

    test("the block screen and the scanner", async ({ phone, simulator }) => {
      await lockByCode(phone, simulator, "Bedtime")
      await lockByPress(phone)
      await simulator.launchApp(PACKAGES.clips)
      await checkScreen(phone, "Clips can wait")

      await pressButton(phone, /^Unlock Bedtime/)
      await checkScreen(phone, "Unlock Bedtime")
    })

    test("Hold", async ({ phone }) => {
      await lockByPress(phone)
      await pressButton(phone, "Hold to unlock: Focus")
      await checkScreen(phone, "Hold to unlock")
    })

    test("History and Emergency", async ({ phone }) => {
      await lockByPress(phone)
      await pressButton(phone, "History")
      await checkScreen(phone, "History")

      await pressButton(phone, "Back")
      await pressButton(phone, "Emergency")
      await checkScreen(phone, "Emergency")

      await pressButton(phone, "Use one")
      await checkModalAndClose(phone, "Stay locked")

      await pressButton(phone, "Scan refill code")
      await checkScreen(phone, "Scan refill code")
    })

    test("Settings, Reliability and Keys", async ({ phone }) => {
      await pressButton(phone, "Settings")
      await checkScreen(phone, "Settings")

      await pressButton(phone, /^Reliability/)
      await checkScreen(phone, "Reliability")

      await pressButton(phone, "Back")
      await pressButton(phone, /^Keys/)
      await checkScreen(phone, "Keys")

      await pressButton(phone, /^Desk tag/)
      await checkModalAndClose(phone)
    })
  })
})
