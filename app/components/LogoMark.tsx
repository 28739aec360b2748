import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"

import { useTheme } from "@/theme"

// Keep these equal to android/app/src/main/res/values/mark.xml.
const RING_PATH = "M20.69,9.67 A9,9 0 1 1 14.33,3.31"
const KEYHOLE_PATH = "M10.9,12.86 A2.6,2.6 0 1 1 13.1,12.86 L13.8,16.2 L10.2,16.2 Z"

export function LogoMark({ size = 28 }: { size?: number }): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-4 -4 32 32">
        <Rect x={-4} y={-4} width={32} height={32} rx={8.5} fill={colors.primary} />
        <Path
          d={RING_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path d={KEYHOLE_PATH} fill={colors.onPrimary} />
      </Svg>
    </View>
  )
}
