import type { Locator } from "@playwright/test"

import { advanceMinutes } from "./steps"
import type { Simulator } from "../../../dev/simulator/simulatorApi"
import { lockByPress } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { buildProfile, DAY_MS, PACKAGES } from "../support/records"

const PROFILE = buildProfile({ autoEndMinutes: 5 })

async function toggleStatistics(phone: Locator, isEnabled: boolean) {
  await getButton(phone, "Settings").click()
  const statisticsSwitch = phone.getByRole("switch", { name: "Usage statistics" })
  await statisticsSwitch.click()
  await expect(statisticsSwitch).toBeChecked({ checked: isEnabled })
  await getButton(phone, "Back").click()
}

async function getSentEventNames(simulator: Simulator) {
  const requests = await simulator.getStatsRequests()
  return requests.flatMap(({ events }) => events.map(({ eventName }) => eventName))
}

test("check 11: a lock is reported while statistics are on", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [PROFILE] })

  await lockByPress(phone, "Focus")

  await expect.poll(() => getSentEventNames(simulator)).toContain("lock_started")
})

test("check 11: nothing is sent or queued while statistics are off", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [PROFILE] })
  await toggleStatistics(phone, false)
  const expectedRequests = await simulator.getStatsRequests()

  await lockByPress(phone, "Focus")
  await simulator.rebootPhone(0)
  await advanceMinutes(simulator, 5)
  await simulator.launchApp(PACKAGES.blockerTags)
  await toggleStatistics(phone, true)
  await simulator.advanceTime(DAY_MS)

  expect(await simulator.getStatsRequests()).toEqual(expectedRequests)
})

test("check 11: turning statistics off drops a batch that awaits a retry", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [PROFILE] })
  await simulator.injectFault("endpoint")
  await lockByPress(phone, "Focus")
  await expect.poll(() => getSentEventNames(simulator)).toContain("lock_started")
  await toggleStatistics(phone, false)
  const expectedRequests = await simulator.getStatsRequests()

  await simulator.clearFaults()
  await simulator.advanceTime(DAY_MS)

  expect(await simulator.getStatsRequests()).toEqual(expectedRequests)
})
