import { darkTheme, lightTheme, lockedTheme, toneColors } from "@/theme/palettes"

const MIN_TEXT_CONTRAST = 4.5

const TEXT_COLORS = ["textPrimary", "textSecondary", "primary", "danger", "warning"]
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    ["background", "surface"].map((background) => ({ foreground, background }))
  ),
  ...Object.values(toneColors),
  { foreground: "onPrimary", background: "primary" },
  { foreground: "textPrimary", background: "primaryTint" },
  { foreground: "textSecondary", background: "primaryTint" },
]

function parseChannels(color) {
  return color.match(/[\dA-F]{2}/g).map((pair) => parseInt(pair, 16) / 255)
}

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstChannels, secondChannels) {
  const luminances = [getLuminance(firstChannels), getLuminance(secondChannels)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
  ["locked", lockedTheme],
])("the %s palette", (_name, { colors }) => {
  it.each(COLOR_PAIRS)("has a contrast of 4.5 for $foreground on $background", (pair) => {
    const ratio = getContrastRatio(
      parseChannels(colors[pair.foreground]),
      parseChannels(colors[pair.background])
    )
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})

it("has a contrast of 4.5 for the viewfinder's hint over a white camera image", () => {
  const [red, green, blue, alpha] = parseChannels(lockedTheme.colors.scrim)
  const scrimOverWhite = [red, green, blue].map((value) => value * alpha + (1 - alpha))
  const ratio = getContrastRatio(parseChannels(lockedTheme.colors.textSecondary), scrimOverWhite)
  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
})
