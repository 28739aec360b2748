import {
  getActiveProfileNames,
  getLockCard,
  SCAN_GUARD_MS,
  spendAllEmergencyUnlocks,
} from "./lockActions"
import { getButton, getHeading } from "../support/controls"
import { expect, test } from "../support/fixtures"
import {
  buildKeyProfile,
  buildProfile,
  buildSchedule,
  buildTagKey,
  DESK_TAG,
  HOUR_MS,
} from "../support/records"

const key = buildTagKey()
const focus = buildKeyProfile(key)
const study = buildKeyProfile(key, { name: "Study" })
const records = { keys: [key], profiles: [focus, study] }

test("a scan of a shared key locks the chosen profile", async ({ openHome, phone, simulator }) => {
  await openHome(records)
  await getButton(phone, "Scan a tag or code").click()

  await simulator.tapTag(DESK_TAG)
  await getButton(phone, /^Study/).click()

  expect(await getActiveProfileNames(simulator)).toEqual(["Study"])
})

test("the chooser notification opens the chooser", async ({ openHome, phone, simulator }) => {
  await openHome(records)
  await simulator.killProcess()
  await simulator.tapTag(DESK_TAG)

  await simulator.tapNotification("profile-chooser")

  await expect(getHeading(phone, "Which profile do you want to lock?")).toBeVisible()
})

test("the chooser opens by itself when notifications are denied", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome(records)
  await simulator.setPermission("notifications", false)
  await simulator.killProcess()

  await simulator.tapTag(DESK_TAG)

  await expect(getHeading(phone, "Which profile do you want to lock?")).toBeVisible()
})

test("the chooser disables a profile that has locked since the tap", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ ...records, schedules: [buildSchedule(study)] })
  await simulator.tapTag(DESK_TAG)
  await simulator.advanceTime(HOUR_MS)

  await simulator.tapNotification("profile-chooser")

  await expect(getButton(phone, /^Study.*Already locked/)).toBeDisabled()
})

test("Lock adds a second profile, and one tap ends both", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome(records)
  for (const name of ["Focus", "Study"]) {
    await getButton(phone, `Lock ${name}`).click()
    await simulator.tapTag(DESK_TAG)
    await expect(getLockCard(phone, name)).toBeVisible()
    await simulator.advanceTime(SCAN_GUARD_MS)
  }
  expect(await getActiveProfileNames(simulator)).toEqual(["Focus", "Study"])

  await getButton(phone, "Tap your tag: Focus").click()
  await simulator.tapTag(DESK_TAG)

  expect(await getActiveProfileNames(simulator)).toEqual([])
})

test.describe("with no emergency unlock left", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    await openHome({ keys: [key], profiles: [focus, buildProfile({ name: "Dinner" })] })
    await spendAllEmergencyUnlocks(phone, "Dinner")
  })

  test("a scan locks only after a confirmation", async ({ phone, simulator }) => {
    await getButton(phone, "Lock Focus").click()
    await simulator.tapTag(DESK_TAG)
    expect(await getActiveProfileNames(simulator)).toEqual([])

    await getButton(phone, "Lock anyway").click()

    expect(await getActiveProfileNames(simulator)).toEqual(["Focus"])
  })

  test("a background tap asks for the confirmation", async ({ phone, simulator }) => {
    await simulator.goHome()
    await simulator.tapTag(DESK_TAG)

    await simulator.tapNotification("profile-chooser")

    await expect(getHeading(phone, "Lock Focus?")).toBeVisible()
  })
})
