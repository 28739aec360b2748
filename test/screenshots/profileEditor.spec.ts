import { describeVariants } from "./support/variants"
import { pressButton } from "../acceptance/support/controls"
import { expect, test } from "../acceptance/support/fixtures"
import { openEditor, pickTime } from "../acceptance/support/profileEditor"
import {
  buildKeyProfile,
  buildProfile,
  buildSchedule,
  buildTagKey,
  DESK_TAG,
  PACKAGES,
} from "../acceptance/support/records"

describeVariants(({ name: variant, pickName }) => {
  const prefix = `${variant}/profile-editor`
  const name = pickName("Deep work", "Wednesday morning writing time")
  const key = buildTagKey({ label: pickName("Desk tag", "Sticker under the kitchen sink") })
  const profile = buildKeyProfile(key, {
    name,
    autoEndMinutes: 180,
    blockedPackages: [
      PACKAGES.clips,
      PACKAGES.pixgram,
      PACKAGES.chirp,
      PACKAGES.forum,
      PACKAGES.news,
    ],
  })
  const schedule = buildSchedule(profile, { daysOfWeek: [1, 2, 3, 4, 5] })
  const records = { keys: [key], profiles: [profile], schedules: [schedule] }

  test("new profile", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome({ profiles: [buildProfile()] })
    await pressButton(phone, "New profile")
    await saveScreenshot(`${prefix}-new`)

    await phone.getByRole("radio", { name: "NFC tag" }).click()
    await pressButton(phone, "Save")
    await saveScreenshot(`${prefix}-missing-fields`)

    await phone.getByRole("textbox", { name: "Name" }).fill("focus")
    await simulator.setNfcState("disabled")
    await saveScreenshot(`${prefix}-duplicate-name`)

    await phone.getByRole("textbox", { name: "Name" }).fill("A name that goes on for far too long")
    await simulator.setNfcState("absent")
    await phone.getByRole("radio", { name: "QR code" }).click()
    await saveScreenshot(`${prefix}-long-name-and-no-nfc`)
  })

  test("stored profile", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome(records)
    await openEditor(phone, name)
    await saveScreenshot(`${prefix}-edit`)

    await pressButton(phone, "Delete profile")
    await saveScreenshot(`${prefix}-delete`)
    await pressButton(phone, "Cancel")

    await simulator.setNfcState("disabled")
    await phone.getByText("NFC is off").scrollIntoViewIfNeeded()
    await saveScreenshot(`${prefix}-nfc-off`)

    await phone.getByRole("textbox", { name: "Name" }).fill("Study")
    await simulator.injectFault("storageFull")
    await pressButton(phone, "Save")
    await saveScreenshot(`${prefix}-save-failed`)

    await pressButton(phone, "Back")
    await saveScreenshot(`${prefix}-unsaved-changes`)
  })

  test("locked profile", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome(records)
    await openEditor(phone, name)
    await phone.getByRole("radio", { name: "Long press" }).click()
    await simulator.tapTag(DESK_TAG)
    await saveScreenshot(`${prefix}-locked-while-editing`)

    await pressButton(phone, "Undo those changes")
    await saveScreenshot(`${prefix}-locked`)

    await pressButton(phone, "Delete profile")
    await saveScreenshot(`${prefix}-delete-refused`)
  })

  test("auto-end", async ({ openHome, phone, saveScreenshot }) => {
    await openHome(records)
    await openEditor(phone, name)
    await pressButton(phone, /^End automatically/)
    await saveScreenshot(`${prefix}-auto-end-presets`)

    await phone.getByRole("radio", { name: "Custom" }).click()
    await phone.getByRole("textbox", { name: "Minutes" }).fill("45")
    await saveScreenshot(`${prefix}-auto-end-custom`)

    await phone.getByRole("textbox", { name: "Hours" }).fill("30")
    await pressButton(phone, "Done")
    await saveScreenshot(`${prefix}-auto-end-out-of-range`)
  })

  test("schedules", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await simulator.setDeviceTraits({ is24Hour: variant !== "small" })
    await openHome(records)
    await openEditor(phone, name)
    await pressButton(phone, /^09:00|^9:00/)
    await saveScreenshot(`${prefix}-schedule`)

    await phone.getByRole("switch", { name: "No end time" }).click()
    await saveScreenshot(`${prefix}-schedule-no-end-time`)
    await pressButton(phone, "Cancel")

    await pressButton(phone, "Add schedule")
    await pickTime(phone, "Starts", "22:30")
    await pickTime(phone, "Ends", "10:00")
    await saveScreenshot(`${prefix}-schedule-overnight`)
    await pressButton(phone, "Done")

    await pressButton(phone, "Add schedule")
    await pressButton(phone, "Done")
    await phone.getByRole("button", { name: /^More options/ }).scrollIntoViewIfNeeded()
    await saveScreenshot(`${prefix}-schedule-conflicts`)

    await pressButton(phone, "Add schedule")
    for (const day of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
      await phone.getByRole("checkbox", { name: day }).click()
    }
    await pickTime(phone, "Ends", "09:00")
    await pressButton(phone, "Done")
    await saveScreenshot(`${prefix}-schedule-errors`)
  })

  test("exact-alarm request", async ({ openHome, phone, simulator, saveScreenshot }) => {
    await openHome({ ...records, schedules: [] })
    await simulator.setPermission("exactAlarm", false)
    await openEditor(phone, name)
    await pressButton(phone, "Add schedule")
    await pressButton(phone, "Done")
    await pressButton(phone, "Save")
    await expect(phone.getByText("Start schedules on time")).toBeVisible()
    await saveScreenshot(`${prefix}-exact-alarm`)
  })

  test("more options", async ({ openHome, phone, saveScreenshot }) => {
    const hint = phone.getByText("Shown when you open a blocked app.")
    await openHome(records)
    await openEditor(phone, name)
    await pressButton(phone, /^More options/)
    await saveScreenshot(`${prefix}-options`)

    await phone.getByRole("switch", { name: "Strict mode" }).click()
    await saveScreenshot(`${prefix}-strict-mode`)
    await pressButton(phone, "Turn on")

    await phone.getByRole("switch", { name: "Breaks" }).click()
    await phone.getByRole("switch", { name: "Block everything except" }).click()
    await phone.getByRole("textbox", { name: "Reminder" }).fill("Finish chapter three")
    await hint.scrollIntoViewIfNeeded()
    await saveScreenshot(`${prefix}-options-on`)

    await phone.getByRole("textbox", { name: "Reminder" }).fill("Finish chapter three. ".repeat(4))
    await pressButton(phone, /^More options/)
    await saveScreenshot(`${prefix}-options-summary`)

    await pressButton(phone, "Save")
    await saveScreenshot(`${prefix}-long-reminder`)
  })
})
