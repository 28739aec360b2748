import type { Locator } from "@playwright/test"

/** Presses `target` for `durationMs` of real time, then releases it. */
export async function holdPointer(target: Locator, durationMs: number): Promise<void> {
  const page = target.page()
  await target.hover()
  await page.mouse.down()
  await page.waitForTimeout(durationMs)
  await page.mouse.up()
}
