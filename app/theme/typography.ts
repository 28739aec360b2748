import type { TextStyle } from "react-native"

/** Android resolves a family by its file name, so each weight is a family of its own. */
export const fontFamilies = {
  light: "Inter-Light",
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
} as const

export type FontWeight = keyof typeof fontFamilies

export const typeScale = {
  timer: {
    fontFamily: fontFamilies.light,
    fontSize: 60,
    lineHeight: 64,
    letterSpacing: -1.5,
    fontVariant: ["tabular-nums"],
  },
  figure: { fontFamily: fontFamilies.semiBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  header: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  code: { fontFamily: "monospace", fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typeScale
