import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typeScale,
  useTheme,
} from "@/theme"

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: "center" | "right"
}

// Display sizes are legible as they are, and would overflow the screen at a 200% font scale.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.15,
  figure: 1.3,
  title: 1.4,
  header: 1.6,
}

export function Text({
  variant = "body",
  color = "textPrimary",
  weight,
  align,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...nativeProps}
      style={[
        typeScale[variant],
        { minWidth: 0, color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  )
}
