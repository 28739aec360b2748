import {
  getActiveProfileNames,
  getLockCard,
  lockByCode,
  SCAN_GUARD_MS,
  showCode,
} from "./lockActions"
import { durationsMs } from "../../../app/theme/metrics"
import { getButton, getHeading } from "../support/controls"
import { expect, test } from "../support/fixtures"
import {
  buildCodeKey,
  buildKeyProfile,
  buildTagKey,
  DESK_TAG,
  KITCHEN_CODE,
  PACKAGES,
} from "../support/records"
import { disableTimeout } from "../support/timeouts"

test.beforeEach(async ({ openHome }) => {
  const tagKey = buildTagKey()
  const codeKey = buildCodeKey()
  await openHome({
    keys: [tagKey, codeKey],
    profiles: [buildKeyProfile(tagKey, { name: "Study" }), buildKeyProfile(codeKey)],
  })
})

test("Scan a tag or code switches from the tag to the camera", async ({ phone, simulator }) => {
  await getButton(phone, "Scan a tag or code").click()
  await getButton(phone, "Scan a code instead").click()

  await showCode(phone, simulator)

  expect(await getActiveProfileNames(simulator)).toEqual(["Focus"])
})

test("Scan a tag or code starts with the key of the active lock", async ({ phone, simulator }) => {
  await lockByCode(phone, simulator)

  await getButton(phone, "Scan a tag or code").click()

  await expect(getHeading(phone, "Scan a code")).toBeVisible()
})

test("an unknown tag gets a message and the error haptic", async ({ phone, simulator }) => {
  await getButton(phone, "Scan a tag or code").click()

  await simulator.tapTag({ uid: "04FFFFFFFFFFFF" })

  await expect(phone.getByRole("alert")).toHaveText("This isn’t one of your keys")
  expect(await simulator.getHapticEffects()).toEqual(["error"])
})

test("an ignored code unlocks a moment later", async ({ phone, simulator }) => {
  await getButton(phone, "Lock Focus").click()
  await showCode(phone, simulator)
  await simulator.advanceTime(1500)
  await getButton(phone, "Scan your code: Focus").click()
  await showCode(phone, simulator)
  await expect(phone.getByText("This key was just used")).toBeVisible()

  await simulator.advanceTime(500)
  await simulator.showQrCode(KITCHEN_CODE)

  expect(await getActiveProfileNames(simulator)).toEqual([])
})

test("one tag sheet toggles at most once", async ({ page, phone, simulator }) => {
  await disableTimeout(page, durationsMs.confirmation)
  await getButton(phone, "Scan a tag or code").click()
  await simulator.tapTag(DESK_TAG)
  await simulator.advanceTime(SCAN_GUARD_MS)

  await simulator.tapTag(DESK_TAG)

  expect(await getActiveProfileNames(simulator)).toEqual(["Study"])
})

test("a failed write says so and locks nothing", async ({ phone, simulator }) => {
  await getButton(phone, "Lock Study").click()
  await simulator.injectFault("storageWrite")

  await simulator.tapTag(DESK_TAG)

  await expect(phone.getByRole("alert")).toContainText("nothing changed")
  expect(await getActiveProfileNames(simulator)).toEqual([])
})

test("Lost your code? opens Emergency", async ({ phone, simulator }) => {
  await lockByCode(phone, simulator)
  await getButton(phone, "Scan your code: Focus").click()

  await getButton(phone, "Lost your code?").click()

  await expect(getButton(phone, "Use one")).toBeEnabled()
})

test("a denied camera works once it is allowed in Settings", async ({ phone, simulator }) => {
  await simulator.setPermission("camera", false)
  await getButton(phone, "Lock Focus").click()
  await getButton(phone, /^Don.t allow$/).click()

  await getButton(phone, "Open Settings").click()
  expect(await simulator.getForegroundPackage()).toBe(PACKAGES.settings)
  await simulator.setPermission("camera", true)
  await simulator.goBack()
  await showCode(phone, simulator)

  await expect(getLockCard(phone, "Focus")).toBeVisible()
})

test("the tag sheet works once NFC is turned on in Settings", async ({ phone, simulator }) => {
  await simulator.setNfcState("disabled")
  await getButton(phone, "Lock Study").click()

  await getButton(phone, "Turn on NFC").click()
  expect(await simulator.getForegroundPackage()).toBe(PACKAGES.settings)
  await simulator.setNfcState("enabled")
  await simulator.goBack()

  await expect(getHeading(phone, "Tap “Desk tag” to lock")).toBeVisible()
})
