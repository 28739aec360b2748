import { expect, test } from "../support/fixtures"
import { buildProfile, PACKAGES } from "../support/records"

test.beforeEach(({ openHome }) => openHome({ profiles: [buildProfile({ name: "Focus" })] }))

test("a database that failed to open keeps its data and opens on retry", async ({
  phone,
  simulator,
}) => {
  await simulator.killProcess()
  await simulator.injectFault("storageOpen")
  await simulator.launchApp(PACKAGES.blockerTags)
  await expect(phone.getByRole("heading", { name: "Your data couldn’t be opened" })).toBeVisible()

  await simulator.clearFaults()
  await phone.getByRole("button", { name: "Try again" }).click()

  await expect(phone.getByText("Focus", { exact: true })).toBeVisible()
})

test("a render error is reported and retry returns to Home", async ({
  phone,
  simulator,
  consoleProblems,
}) => {
  // Violates the port's contract, which makes the Reliability screen throw.
  await simulator.setDeviceTraits({ manufacturer: null })
  await phone.getByRole("button", { name: "Settings" }).click()
  await phone.getByRole("button", { name: "Reliability" }).click()
  await phone.getByRole("button", { name: "Try again" }).click()

  await expect(phone.getByText("Focus", { exact: true })).toBeVisible()
  expect(consoleProblems.splice(0).join()).toContain("TypeError")
})
