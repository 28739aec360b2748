import {
  completeHold,
  getActiveProfileNames,
  getLockCard,
  lockByCode,
  lockByPress,
  SCAN_GUARD_MS,
  showCode,
} from "./lockActions"
import { spendEmergencyUnlock } from "../emergency/emergencyActions"
import { getButton, getHeading } from "../support/controls"
import { expect, test } from "../support/fixtures"
import {
  buildCodeKey,
  buildKeyProfile,
  buildProfile,
  buildTagKey,
  DESK_TAG,
  MINUTE_MS,
  PACKAGES,
} from "../support/records"

test.describe("with a long-press lock", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    const profile = buildProfile({ autoEndMinutes: 30, reminderText: "Finish the chapter" })
    await openHome({ profiles: [profile] })
    await lockByPress(phone)
  })

  test("shows the app, the end time, the elapsed time and the reminder", async ({
    phone,
    simulator,
  }) => {
    await simulator.advanceTime(12 * MINUTE_MS)
    await simulator.launchApp(PACKAGES.clips)

    await expect(getHeading(phone, "Clips can wait")).toBeVisible()
    await expect(phone.getByText("Focus is on until 08:30")).toBeVisible()
    await expect(phone.getByRole("timer")).toHaveText("0:12:00")
    await expect(phone.getByText("“Finish the chapter”")).toBeVisible()
  })

  test("Back opens the launcher and dismisses the screen", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.clips)

    await simulator.goBack()

    expect(await simulator.getForegroundPackage()).toBe(PACKAGES.launcher)
    await simulator.launchApp(PACKAGES.blockerTags)
    await expect(getLockCard(phone, "Focus")).toBeVisible()
  })

  test("leaving the app dismisses the screens above it too", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.clips)
    await getButton(phone, "Unlock").click()

    await simulator.goHome()
    await simulator.launchApp(PACKAGES.blockerTags)

    await expect(getLockCard(phone, "Focus")).toBeVisible()
  })

  test("covers the app on each of ten returns after Go home", async ({ phone, simulator }) => {
    for (let index = 0; index < 10; index += 1) {
      expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
      await getButton(phone, "Go home").click()
      expect(await simulator.getForegroundPackage()).toBe(PACKAGES.launcher)
    }
  })

  test("a second request replaces the first screen", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.clips)
    await simulator.launchApp(PACKAGES.clips)

    await expect(phone.getByText("Clips can wait")).toHaveCount(1)
  })

  test("counts an attempt once, however often the app synchronizes", async ({
    phone,
    simulator,
  }) => {
    await simulator.launchApp(PACKAGES.clips)
    await simulator.advanceTime(MINUTE_MS)
    await simulator.killProcess()

    await simulator.launchApp(PACKAGES.blockerTags)
    await getButton(phone, "History").click()

    await expect(phone.getByText("1 time", { exact: true })).toBeVisible()
  })

  test("an unlock returns to the blocked app", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.clips)
    await getButton(phone, "Unlock").click()

    await completeHold(phone)

    await expect.poll(() => simulator.getForegroundPackage()).toBe(PACKAGES.clips)
  })

  test("an emergency unlock returns to the blocked app", async ({ phone, simulator }) => {
    await simulator.launchApp(PACKAGES.clips)
    await getButton(phone, "Emergency").click()

    await spendEmergencyUnlock(phone)
    await simulator.goBack()

    expect(await simulator.getForegroundPackage()).toBe(PACKAGES.clips)
  })

  test("a lock that ends by itself offers the app without opening it", async ({
    phone,
    simulator,
  }) => {
    await simulator.launchApp(PACKAGES.clips)

    await simulator.advanceTime(30 * MINUTE_MS)

    await expect(getHeading(phone, "The lock has ended")).toBeVisible()
    await getButton(phone, "Open Clips").click()
    expect(await simulator.getForegroundPackage()).toBe(PACKAGES.clips)
  })

  test("an editor draft survives underneath", async ({ phone, simulator }) => {
    await getButton(phone, "New profile").click()
    await phone.getByRole("textbox", { name: "Name" }).fill("Reading")

    await simulator.launchApp(PACKAGES.clips)
    await getButton(phone, "Go home").click()
    await simulator.launchApp(PACKAGES.blockerTags)

    await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue("Reading")
  })
})

test("an app under two locks stays blocked until both end", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile(), buildProfile({ name: "Dinner" })] })
  await lockByPress(phone, "Focus")
  await lockByPress(phone, "Dinner")
  await simulator.launchApp(PACKAGES.clips)
  await expect(phone.getByText("It stays blocked until both locks end")).toBeVisible()

  await getButton(phone, /^Unlock Dinner/).click()
  await completeHold(phone)
  await expect(phone.getByText("Focus is on")).toBeVisible()

  await getButton(phone, "Unlock").click()
  await completeHold(phone)
  await expect.poll(() => simulator.getForegroundPackage()).toBe(PACKAGES.clips)
})

test("a tag tapped on the block screen returns to the app", async ({ openHome, simulator }) => {
  const key = buildTagKey()
  await openHome({ keys: [key], profiles: [buildKeyProfile(key)] })
  await simulator.tapTag(DESK_TAG)
  await simulator.advanceTime(SCAN_GUARD_MS)
  await simulator.launchApp(PACKAGES.clips)

  await simulator.tapTag(DESK_TAG)

  expect(await getActiveProfileNames(simulator)).toEqual([])
  expect(await simulator.getForegroundPackage()).toBe(PACKAGES.clips)
})

test("the camera permission dialog dismisses nothing", async ({ openHome, phone, simulator }) => {
  const key = buildCodeKey()
  await openHome({ keys: [key], profiles: [buildKeyProfile(key)] })
  await lockByCode(phone, simulator)
  await simulator.setPermission("camera", false)
  await simulator.launchApp(PACKAGES.clips)

  await getButton(phone, "Unlock").click()
  await getButton(phone, "Allow").click()
  await showCode(phone, simulator)

  await expect.poll(() => simulator.getForegroundPackage()).toBe(PACKAGES.clips)
})

test("names an app that was installed during an allow-list lock", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile({ blockingMode: "allowList", blockedPackages: [] })] })
  await lockByPress(phone)
  await simulator.installApp({ packageName: "com.example.puzzle", label: "Puzzle" })

  await simulator.launchApp("com.example.puzzle")

  await expect(getHeading(phone, "Puzzle can wait")).toBeVisible()
})

test("shows the lock when the app list fails to load", async ({ openHome, phone, simulator }) => {
  await simulator.injectFault("appList")
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone)

  await simulator.launchApp(PACKAGES.clips)

  await expect(getHeading(phone, "This app can wait")).toBeVisible()
})
