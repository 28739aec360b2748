import { emulateFontScale } from "./fontScale"
import { test } from "../../acceptance/support/fixtures"

interface Variant {
  /** The directory below build/screenshots/. */
  name: string
  /** Returns `name`, or a name of the maximum length on the small screen. */
  pickName: (name: string, longName: string) => string
}

const PHONE_VIEWPORT = { width: 390, height: 844 }

const VARIANTS = [
  { name: "light", colorScheme: "light", viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: "dark", colorScheme: "dark", viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: "small", colorScheme: "light", viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: "large-text", colorScheme: "light", viewport: PHONE_VIEWPORT, fontScale: 2 },
  { name: "tablet", colorScheme: "light", viewport: { width: 1280, height: 800 }, fontScale: 1 },
] as const

/** Defines the same tests once for each theme, screen size and font scale. */
export function describeVariants(defineTests: (variant: Variant) => void): void {
  for (const { name, fontScale, ...options } of VARIANTS) {
    test.describe(name, { tag: `@${name}` }, () => {
      test.use(options)
      if (fontScale !== 1) test.beforeEach(({ page }) => emulateFontScale(page, fontScale))
      defineTests({
        name,
        pickName: (shortName, longName) => (name === "small" ? longName : shortName),
      })
    })
  }
}
