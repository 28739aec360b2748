import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { radii, spacing, type Tone, toneColors, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./base/Icon"
import { Text } from "./base/Text"

interface StatusPillProps {
  label: string
  tone?: Tone
  icon?: IconComponent
}

export function StatusPill({ label, tone = "primary", icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, background } = toneColors[tone]
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} weight="bold" />}
      <Text variant="caption" weight="semiBold" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
})
