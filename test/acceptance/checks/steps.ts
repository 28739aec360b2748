import type { Locator } from "@playwright/test"

import type { Simulator } from "../../../dev/simulator/simulatorApi"
import { expect } from "../support/fixtures"
import { MINUTE_MS } from "../support/records"

interface ProcessState {
  description: string
  enter: (simulator: Simulator) => Promise<void>
}

/** What can have happened to the app's process. None of them moves the clock. */
export const PROCESS_STATES: ProcessState[] = [
  { description: "with the app open", enter: async () => undefined },
  { description: "with the process killed", enter: (simulator) => simulator.killProcess() },
  { description: "after a reboot", enter: (simulator) => simulator.rebootPhone(0) },
]

/** Skips the screens beneath the current one, which stay mounted. */
export function getVisibleText(phone: Locator, text: string | RegExp): Locator {
  return phone.getByText(text).filter({ visible: true })
}

/** The block screen, once the native overlay has handed over to it. */
export async function expectBlockScreen(phone: Locator, appLabel: string): Promise<void> {
  await expect(phone.getByRole("region", { name: "Native overlay" })).toBeHidden()
  await expect(getVisibleText(phone, `${appLabel} can wait`)).toBeVisible()
}

export function advanceMinutes(simulator: Simulator, minutes: number): Promise<void> {
  return simulator.advanceTime(minutes * MINUTE_MS)
}
