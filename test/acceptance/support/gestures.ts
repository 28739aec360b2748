import type { Locator } from "@playwright/test"

/** Presses `target` for `durationMs` of real time, then releases it. */
export async function holdPointer(target: Locator, durationMs: number): Promise<void> {
  const page = target.page()
  await target.hover()
  await page.mouse.down()
  // A timer in the page fires after the gesture's timer of equal length, however slow the machine.
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    durationMs
  )
  await page.mouse.up()
}
