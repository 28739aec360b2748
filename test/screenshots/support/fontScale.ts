import type { Page } from "@playwright/test"

import { exposeReactProps } from "../../acceptance/support/nativeProps"

/**
 * Scales each Text and TextInput that mounts from now on, up to its maxFontSizeMultiplier. The
 * scaling is linear, as before Android 14, which is the worst case.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await exposeReactProps(page)
  await page.addStyleTag({
    content: `[data-font-scaled] {
      font-size: var(--font-size) !important;
      line-height: var(--line-height) !important;
    }`,
  })
  await page.evaluate((systemScale) => {
    const selector = ":is([dir=auto], [dir=auto] > span):not([data-font-scaled])"

    function scaleText(element: HTMLElement): void {
      const maxScale = Number(window.findReactProp(element, "maxFontSizeMultiplier") ?? Infinity)
      const scale = Math.min(systemScale, maxScale)
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`)
      element.style.setProperty(
        "--line-height",
        lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`
      )
      element.dataset.fontScaled = ""
    }

    new MutationObserver(() => {
      document.querySelectorAll<HTMLElement>(selector).forEach(scaleText)
    }).observe(document.body, { childList: true, subtree: true })
  }, fontScale)
}
