import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { radii, type Tone, toneColors, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./base/Icon"
import { Rings } from "./Rings"

interface RingedIconProps {
  icon: IconComponent
  tone?: Tone
  /** Reduced in a short window, which needs the room for the text below. */
  size?: number
  isPulsing?: boolean
}

const MAX_HEIGHT_RATIO = 0.24

/** An icon on a solid disc inside rings. */
export function RingedIcon({
  icon,
  tone = "primary",
  size: maxSize = 200,
  isPulsing,
}: RingedIconProps): ReactElement {
  const { colors } = useTheme()
  const { foreground } = toneColors[tone]
  const size = Math.min(maxSize, Math.round(useWindowDimensions().height * MAX_HEIGHT_RATIO))
  const discSize = size * 0.4
  return (
    <Rings
      size={size}
      innerSize={size * 0.6}
      ringCount={3}
      color={foreground}
      isPulsing={isPulsing}
    >
      <View
        style={[
          styles.disc,
          { width: discSize, height: discSize, backgroundColor: colors[foreground] },
        ]}
      >
        <Icon icon={icon} size={discSize / 2} color="surface" />
      </View>
    </Rings>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
})
