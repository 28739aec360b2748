import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { type Tone, toneColors, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./base/Icon"

interface IconTileProps {
  icon: IconComponent
  tone?: Tone
  size?: number
}

export function IconTile({ icon, tone = "primary", size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, background } = toneColors[tone]
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.6)} color={foreground} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
})
