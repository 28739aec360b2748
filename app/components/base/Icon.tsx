import type { Icon as PhosphorIcon, IconWeight } from "phosphor-react-native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { type ColorName, useTheme } from "@/theme"

/** An import from phosphor-react-native/src/icons/<Name>. */
export type IconComponent = PhosphorIcon

interface IconProps {
  icon: IconComponent
  size?: number
  color?: ColorName
  weight?: IconWeight
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({
  icon: Glyph,
  size = 24,
  color = "textPrimary",
  weight = "regular",
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  )
}
