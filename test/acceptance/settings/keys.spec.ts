import { expect, test } from "../support/fixtures"
import { buildCodeKey, buildKeyProfile, buildTagKey } from "../support/records"

async function renameKey(phone, currentLabel, label) {
  await phone.getByRole("button", { name: currentLabel }).click()
  await phone.getByRole("textbox", { name: "Name" }).fill(label)
  await phone.getByRole("button", { name: "Save" }).click()
}

const getLabels = async (simulator) => (await simulator.getKeys()).map(({ label }) => label)

test.beforeEach(async ({ openHome, phone }) => {
  const tagKey = buildTagKey()
  await openHome({
    keys: [tagKey, buildCodeKey()],
    profiles: [
      buildKeyProfile(tagKey, { name: "Work" }),
      buildKeyProfile(tagKey, { name: "Study" }),
    ],
  })
  await phone.getByRole("button", { name: "Settings" }).click()
  await phone.getByRole("button", { name: "Keys" }).click()
})

test("each key lists the profiles that use it", async ({ phone }) => {
  await expect(phone.getByRole("button", { name: "Desk tag" })).toContainText("Used by Work, Study")
  await expect(phone.getByRole("button", { name: "Kitchen code" })).toContainText("Not used")
})

test("a renamed key is stored without surrounding spaces", async ({ phone, simulator }) => {
  await renameKey(phone, "Desk tag", "  Café door ")

  await expect(phone.getByRole("button", { name: "Café door" })).toBeVisible()
  expect(await getLabels(simulator)).toEqual(["Café door", "Kitchen code"])
})

for (const [label, expectedMessage] of [
  ["   ", "Give this key a name."],
  ["x".repeat(31), "Use 30 characters or fewer."],
]) {
  test(`an invalid name is kept and gets "${expectedMessage}"`, async ({ phone }) => {
    await renameKey(phone, "Desk tag", label)

    await expect(phone.getByRole("alert")).toHaveText(expectedMessage)
    await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue(label)
  })
}

test("a failed rename keeps the typed name", async ({ phone, simulator }) => {
  await simulator.injectFault("storageWrite")
  await renameKey(phone, "Desk tag", "Door")

  await expect(phone.getByRole("alert")).toContainText("couldn’t be saved")
  await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue("Door")
})

test("Back closes the sheet, not the screen", async ({ phone, simulator }) => {
  await phone.getByRole("button", { name: "Desk tag" }).click()
  await expect(phone.getByRole("dialog")).toBeVisible()
  await simulator.goBack()

  await expect(phone.getByRole("dialog")).toBeHidden()
  await expect(phone.getByRole("heading", { name: "Keys" })).toBeVisible()
})

test.describe("closing the sheet after typing a name", () => {
  test.beforeEach(async ({ phone, simulator }) => {
    await phone.getByRole("button", { name: "Desk tag" }).click()
    await expect(phone.getByRole("dialog")).toBeVisible()
    await phone.getByRole("textbox", { name: "Name" }).fill("Door")
    await simulator.goBack()
  })

  test("keeps the text after Keep editing", async ({ phone }) => {
    await phone.getByRole("button", { name: "Keep editing" }).click()

    await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue("Door")
  })

  test("keeps the stored name after Discard", async ({ phone, simulator }) => {
    await phone.getByRole("button", { name: "Discard" }).click()

    await expect(phone.getByRole("dialog")).toBeHidden()
    expect(await getLabels(simulator)).toEqual(["Desk tag", "Kitchen code"])
  })
})

test("an unused key is deleted after confirmation", async ({ phone, simulator }) => {
  await phone.getByRole("button", { name: "Kitchen code" }).click()
  await phone.getByRole("button", { name: "Delete key" }).click()
  await phone.getByRole("button", { name: "Delete", exact: true }).click()

  await expect(phone.getByRole("dialog")).toBeHidden()
  expect(await getLabels(simulator)).toEqual(["Desk tag"])
})

test("deleting a key in use is refused with the names of its profiles", async ({ phone }) => {
  await phone.getByRole("button", { name: "Desk tag" }).click()
  await phone.getByRole("button", { name: "Delete key" }).click()

  await expect(phone.getByRole("dialog")).toContainText(/is in use.*Work.*Study/)
  await expect(phone.getByRole("button", { name: "Delete" })).toBeHidden()
})
