import { expectBlockScreen } from "./steps"
import { lockByPress } from "../locks/lockActions"
import { expect, test } from "../support/fixtures"
import { buildProfile, PACKAGES } from "../support/records"

test.beforeEach(async ({ openHome, phone }) => {
  const allowListProfile = buildProfile({
    blockingMode: "allowList",
    blockedPackages: [],
    allowedPackages: [PACKAGES.messages],
  })
  const blockListProfile = buildProfile({ name: "Dinner", blockedPackages: [PACKAGES.messages] })
  await openHome({ profiles: [allowListProfile, blockListProfile] })
  await lockByPress(phone, "Focus")
})

test("an allow list covers an app that it does not list", async ({ phone, simulator }) => {
  expect(await simulator.launchApp(PACKAGES.maps)).toBe("blocked")
  await expectBlockScreen(phone, "Maps")
})

test("an allow list opens an app that it lists", async ({ simulator }) => {
  expect(await simulator.launchApp(PACKAGES.messages)).toBe("opened")
})

test("an allow list covers an app installed during the lock", async ({ phone, simulator }) => {
  await simulator.killProcess()
  await simulator.installApp({ packageName: "com.example.solitaire", label: "Solitaire" })

  expect(await simulator.launchApp("com.example.solitaire")).toBe("blocked")
  await expectBlockScreen(phone, "Solitaire")
})

test("an allow list leaves the protected apps open", async ({ simulator }) => {
  for (const packageName of [PACKAGES.dialer, PACKAGES.settings, PACKAGES.installer]) {
    expect(await simulator.launchApp(packageName)).toBe("opened")
  }
})

test("an allowed app stays covered by another profile's lock", async ({ phone, simulator }) => {
  await lockByPress(phone, "Dinner")

  expect(await simulator.launchApp(PACKAGES.messages)).toBe("blocked")
})
