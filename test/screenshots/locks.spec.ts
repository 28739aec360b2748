import { describeVariants } from "./support/variants"
import { durationsMs } from "../../app/theme/metrics"
import { HOLD_DURATION_MS } from "../../core/locks/lockSession"
import {
  BEDTIME,
  DEEP_WORK,
  DESK_TAG_KEY,
  DINNER,
  KITCHEN_CODE_KEY,
  SAMPLE_SCHEDULES,
} from "../../dev/simulator/sampleRecords"
import {
  lockByCode,
  lockByPress,
  pressHoldRing,
  SCAN_GUARD_MS,
  showCode,
  spendAllEmergencyUnlocks,
  startBreak,
} from "../acceptance/locks/lockActions"
import { getButton, getHeading } from "../acceptance/support/controls"
import { test as baseTest, expect } from "../acceptance/support/fixtures"
import { activateWithScreenReader } from "../acceptance/support/nativeProps"
import { DESK_TAG, HOUR_MS, MINUTE_MS, PACKAGES, SECOND_MS } from "../acceptance/support/records"
import { disableTimeout } from "../acceptance/support/timeouts"

describeVariants(({ name: variantName, pickName }) => {
  const test = baseTest.extend<{ capture: (name: string) => Promise<void> }>({
    capture: ({ saveScreenshot }, provide) =>
      provide((name) => saveScreenshot(`${variantName}/${name}`)),
  })

  const keys = [
    { ...DESK_TAG_KEY, label: pickName("Desk tag", "The tag under my standing desk") },
    { ...KITCHEN_CODE_KEY, label: pickName("Kitchen code", "Code on the kitchen cupboard 2") },
  ]
  const deepWork = { ...DEEP_WORK, name: pickName("Deep work", "Dissertation writing, mornings") }
  const bedtime = { ...BEDTIME, name: pickName("Bedtime", "Winding down before my bedtime") }
  const dinner = { ...DINNER, name: pickName("Dinner", "Dinner with the whole family!!") }
  const records = { keys, profiles: [deepWork, bedtime, dinner], schedules: SAMPLE_SCHEDULES }
  const dinnerWithOptions = {
    ...dinner,
    isStrict: true,
    suspensionPolicy: { maxCount: 2, durationMinutes: 5 },
    reminderText: pickName(
      "Be where your feet are.",
      "You promised the kids that the phone stays in the drawer until the table is set."
    ),
  }
  const recordsWithOptions = { keys, profiles: [deepWork, dinnerWithOptions] }
  const elapsedMs = HOUR_MS + 24 * MINUTE_MS + 7 * SECOND_MS

  test("Home without a lock", async ({ openHome, simulator, capture }) => {
    await openHome()
    await capture("home-empty")
    await simulator.advanceTime(11 * HOUR_MS)
    await simulator.loadSampleData()
    await simulator.seedDatabase({ ...records, keys: [] })
    await capture("home-profiles")
  })

  test("Home with locks", async ({ openHome, phone, simulator, capture }) => {
    await openHome(records)
    await simulator.advanceTime(HOUR_MS + elapsedMs)
    await capture("home-one-lock")
    await lockByPress(phone, dinner.name)
    await capture("home-several-locks")
    await simulator.setPermission("overlay", false)
    await capture("home-blocking-paused")
  })

  test("Home with warnings", async ({ openHome, phone, simulator, capture }) => {
    await openHome({
      keys,
      profiles: [
        dinner,
        { ...bedtime, blockingMode: "allowList", allowedPackages: [PACKAGES.clock] },
      ],
      settings: { reliabilityOfferDone: false },
    })
    await simulator.uninstallApp(PACKAGES.mail)
    await simulator.uninstallApp(PACKAGES.chirp)
    await simulator.goHome()
    await simulator.launchApp(PACKAGES.blockerTags)
    await capture("home-profile-without-apps")
    await simulator.setPermission("exactAlarm", false)
    await lockByCode(phone, simulator, bedtime.name)
    await getButton(phone, "Not now").scrollIntoViewIfNeeded()
    await capture("home-reliability-offer")
    await simulator.injectFault("planPublication")
    await simulator.setDeviceTraits({ isBackgroundRestricted: true })
    await phone.getByText("Your last change").scrollIntoViewIfNeeded()
    await capture("home-warnings")
  })

  test("breaks", async ({ openHome, phone, simulator, capture }) => {
    await openHome(recordsWithOptions)
    await lockByPress(phone, dinner.name)
    await simulator.advanceTime(12 * MINUTE_MS)
    await capture("break-available")
    await getButton(phone, /^Take a break/).click()
    await simulator.advanceTime(3 * SECOND_MS)
    await capture("break-wait")
    await getButton(phone, "Cancel").click()
    await startBreak(phone, simulator)
    await simulator.advanceTime(83 * SECOND_MS)
    await capture("break-running")
  })

  test("block screen with key locks", async ({ openHome, phone, simulator, capture }) => {
    await openHome(records)
    await lockByCode(phone, simulator, bedtime.name)
    await simulator.launchApp(PACKAGES.streamer)
    await capture("block-code")
    await simulator.advanceTime(HOUR_MS + elapsedMs - SCAN_GUARD_MS)
    await capture("block-two-locks")
    await simulator.launchApp(PACKAGES.forum)
    await capture("block-tag")
    await simulator.advanceTime(2 * HOUR_MS)
    await capture("block-lock-ended")
  })

  test("block screen with options", async ({ openHome, phone, simulator, capture }) => {
    await openHome(recordsWithOptions)
    await lockByPress(phone, dinner.name)
    await simulator.advanceTime(12 * MINUTE_MS)
    await simulator.launchApp(PACKAGES.chirp)
    await capture("block-reminder")
    await simulator.launchApp(PACKAGES.settings)
    await capture("block-settings")
  })

  test("hold", async ({ openHome, page, phone, capture }) => {
    await openHome(records)
    await lockByPress(phone, dinner.name)
    await getButton(phone, `Hold to unlock: ${dinner.name}`).click()
    await capture("hold-idle")
    await pressHoldRing(phone)
    await capture("hold-filling")
    await page.mouse.up()
    await capture("hold-released")
    await disableTimeout(page, durationsMs.confirmation)
    await pressHoldRing(phone)
    await getHeading(phone, "Unlocked").waitFor()
    await capture("hold-complete")
  })

  test("hold with a screen reader", async ({ openHome, page, phone, capture }) => {
    await openHome(records)
    await lockByPress(phone, dinner.name)
    await getButton(phone, `Hold to unlock: ${dinner.name}`).click()
    await disableTimeout(page, HOLD_DURATION_MS)
    await activateWithScreenReader(getButton(phone, "Hold to unlock"))
    await capture("hold-screen-reader")
  })

  test("camera scanner", async ({ openHome, page, phone, simulator, capture }) => {
    await openHome(records)
    await lockByCode(phone, simulator, bedtime.name)
    await getButton(phone, "Scan a tag or code").click()
    await showCode(phone, simulator, "https://example.com")
    await capture("scanner-unknown-key")
    await simulator.goBack()
    await getButton(phone, /^Scan your code/).click()
    await capture("scanner-camera")
    await showCode(phone, simulator, "https://example.com")
    await capture("scanner-wrong-key")
    await disableTimeout(page, durationsMs.confirmation)
    await showCode(phone, simulator)
    await capture("scanner-success")
  })

  test("camera problems", async ({ openHome, phone, simulator, capture }) => {
    await openHome(records)
    await lockByCode(phone, simulator, bedtime.name)
    await simulator.setPermission("camera", false)
    await getButton(phone, /^Scan your code/).click()
    await simulator.goBack()
    await capture("scanner-camera-denied")
    await simulator.setDeviceTraits({ hasCamera: false })
    await simulator.setPermission("camera", true)
    await capture("scanner-no-camera")
  })

  test("tag sheet", async ({ openHome, page, phone, simulator, capture }) => {
    await openHome(records)
    await getButton(phone, `Lock ${deepWork.name}`).click()
    await capture("tag-waiting")
    await disableTimeout(page, durationsMs.confirmation)
    await simulator.tapTag(DESK_TAG)
    await capture("tag-success")
    await getButton(phone, "Done").click()
    await getButton(phone, /^Tap your tag/).click()
    await simulator.tapTag({ uid: "04FFFFFFFFFFFF" })
    await capture("tag-wrong-key")
    await simulator.setNfcState("disabled")
    await capture("tag-nfc-off")
  })

  test("profile chooser", async ({ openHome, phone, simulator, capture }) => {
    const sharingProfile = { ...bedtime, method: "nfc" as const, keyId: DESK_TAG_KEY.id }
    await openHome({ keys, profiles: [deepWork, sharingProfile, dinner] })
    await spendAllEmergencyUnlocks(phone, dinner.name)
    await getButton(phone, "Scan a tag or code").click()
    await capture("tag-any-key")
    await simulator.tapTag(DESK_TAG)
    await capture("chooser-profiles")
    await getButton(phone, new RegExp(`^${bedtime.name}`)).click()
    await expect(getButton(phone, "Lock anyway")).toBeVisible()
    await capture("chooser-confirmation")
  })
})
