import { test } from "../../acceptance/support/fixtures"

interface Variant {
  /** The directory below build/screenshots/. */
  name: string
  /** Returns `name`, or a name of the maximum length on the small screen. */
  pickName: (name: string, longName: string) => string
}

const VARIANTS = [
  { name: "light", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { name: "dark", colorScheme: "dark", viewport: { width: 390, height: 844 } },
  { name: "small", colorScheme: "light", viewport: { width: 320, height: 568 } },
] as const

/** Defines the same tests once for each theme and screen size. */
export function describeVariants(defineTests: (variant: Variant) => void): void {
  for (const { name, ...options } of VARIANTS) {
    test.describe(name, () => {
      test.use(options)
      defineTests({
        name,
        pickName: (shortName, longName) => (name === "small" ? longName : shortName),
      })
    })
  }
}
