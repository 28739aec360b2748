import { describeVariants } from "./support/variants"
import { pressButton } from "../acceptance/support/controls"
import { test } from "../acceptance/support/fixtures"
import { openEditor } from "../acceptance/support/profileEditor"
import { buildProfile, buildSchedule, HOUR_MS } from "../acceptance/support/records"

describeVariants((variant) => {
  test("empty", async ({ openHome, phone, saveScreenshot }) => {
    await openHome()
    await phone.getByRole("button", { name: "History" }).click()
    await saveScreenshot(`${variant.name}/history-empty`)
  })

  test("a week", async ({ page, phone, simulator, saveScreenshot }) => {
    await simulator.setClock("2027-01-11T19:05:00Z")
    await simulator.loadSampleData()
    await phone.getByRole("button", { name: "History" }).click()
    await saveScreenshot(`${variant.name}/history-chart`)

    await phone.getByRole("img", { name: "Today" }).hover()
    await page.mouse.wheel(0, 620)
    await saveScreenshot(`${variant.name}/history-list`)
  })

  test("a deleted profile", async ({ openHome, phone, simulator, saveScreenshot }) => {
    const profile = buildProfile()
    await openHome({ profiles: [profile], schedules: [buildSchedule(profile)] })
    await simulator.advanceTime(5 * HOUR_MS)
    await openEditor(phone)
    await pressButton(phone, "Delete profile")
    await pressButton(phone.getByRole("dialog"), /^Delete/)
    await phone.getByRole("button", { name: "History" }).click()
    await saveScreenshot(`${variant.name}/history-deleted-profile`)
  })

  test("an active session and one across midnight", async ({
    openHome,
    phone,
    simulator,
    saveScreenshot,
  }) => {
    const profile = buildProfile({
      name: variant.pickName("Bedtime", "No more scrolling after dinner"),
    })
    const schedule = buildSchedule(profile, {
      daysOfWeek: [1, 2],
      startTime: "21:15",
      endTime: "07:40",
    })
    await simulator.setDeviceTraits({ is24Hour: false })
    await openHome({ profiles: [profile], schedules: [schedule] })
    await phone.getByRole("button", { name: "History" }).click()
    await simulator.advanceTime(39.5 * HOUR_MS)
    await phone.getByText("History stays on this phone").scrollIntoViewIfNeeded()
    await saveScreenshot(`${variant.name}/history-active`)
  })
})
