import { test as baseTest, expect, type Locator, type Page } from "@playwright/test"

import { PACKAGES } from "../../../dev/simulator/appCatalog"
import type { PermissionName, SeedRecords, Simulator } from "../../../dev/simulator/simulatorApi"

/** A Monday. Every test starts as a fresh install with the clock frozen here, in UTC. */
export const START_TIME = "2027-01-11T08:00:00Z"

const USUAL_PERMISSIONS: PermissionName[] = [
  "usageAccess",
  "overlay",
  "notifications",
  "camera",
  "exactAlarm",
]

interface Fixtures {
  /** `window.simulator`. */
  simulator: Simulator
  /** The phone's screen, including the app's sheets and dialogs. */
  phone: Locator
  /** Grants the usual permissions, saves `records` and opens the app on Home. */
  openHome: (records?: SeedRecords) => Promise<void>
  /** Writes build/screenshots/<name>.png. `name` may contain directories. */
  saveScreenshot: (name: string) => Promise<void>
  /** Must be empty when the test ends. A test that expects a message removes it. */
  consoleProblems: string[]
}

function createSimulatorProxy(page: Page): Simulator {
  async function callMethod(name: string, parameters: unknown[]) {
    await page.waitForFunction(() => "simulator" in window)
    return page.evaluate((call) => window.simulator[call.name](...call.parameters), {
      name,
      parameters,
    })
  }

  return new Proxy({} as Simulator, {
    // A `then` member would make `await` treat the proxy as a promise.
    get: (_target, name: string) =>
      name === "then" ? undefined : (...parameters: unknown[]) => callMethod(name, parameters),
  })
}

export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = []
      page.on("pageerror", (error) => problems.push(`pageerror: ${error.stack}`))
      page.on("console", (message) => {
        if (message.type() === "error" || message.type() === "warning") {
          problems.push(`${message.type()}: ${message.text()}`)
        }
      })
      await provide(problems)
      expect(problems, "console errors and warnings").toEqual([])
    },
    { auto: true },
  ],

  simulator: [
    async ({ page, consoleProblems: _consoleProblems }, provide) => {
      const simulator = createSimulatorProxy(page)
      await page.goto("/?screenOnly")
      await simulator.resetPhone({ now: START_TIME, timeZone: "UTC" })
      await provide(simulator)
    },
    { auto: true },
  ],

  phone: async ({ page }, provide) => {
    await provide(page.locator("body"))
  },

  openHome: async ({ simulator }, provide) => {
    await provide(async (records = {}) => {
      for (const name of USUAL_PERMISSIONS) await simulator.setPermission(name, true)
      await simulator.seedDatabase(records)
      await simulator.launchApp(PACKAGES.blockerTags)
    })
  },

  saveScreenshot: async ({ page, phone }, provide) => {
    await provide(async (name) => {
      await page.evaluate(() => document.fonts.ready)
      // Reanimated's transitions last up to 300 ms, and Playwright cannot finish them early.
      await page.waitForTimeout(400)
      await phone.screenshot({
        path: `build/screenshots/${name}.png`,
        animations: "disabled",
        style: ".toast { display: none }",
      })
    })
  },
})

export { expect }
