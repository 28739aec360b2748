import type { Page } from "@playwright/test"

/** Drops each later timeout of `durationMs`, so that a brief state lasts until the test has used it. */
export async function disableTimeout(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((disabledDelayMs) => {
    const { setTimeout } = window
    Object.assign(window, {
      setTimeout: (callback, delayMs) =>
        delayMs === disabledDelayMs ? 0 : setTimeout(callback, delayMs),
    })
  }, durationMs)
}
