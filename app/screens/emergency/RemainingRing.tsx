import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { Text } from "@/components"
import { useTheme } from "@/theme"
import { MAX_EMERGENCY_UNLOCK_COUNT } from "core/emergency/emergencyState"

const SIZE = 164
const STROKE_WIDTH = 11
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const SEGMENT_RADIANS = (2 * Math.PI) / MAX_EMERGENCY_UNLOCK_COUNT
const GAP_RADIANS = 0.22

/** `angle` is in radians, clockwise from the top. */
function formatPoint(angle: number): string {
  return `${SIZE / 2 + RADIUS * Math.sin(angle)} ${SIZE / 2 - RADIUS * Math.cos(angle)}`
}

const SEGMENT_PATHS = Array.from({ length: MAX_EMERGENCY_UNLOCK_COUNT }, (_, index) => {
  const start = formatPoint(index * SEGMENT_RADIANS + GAP_RADIANS / 2)
  const end = formatPoint((index + 1) * SEGMENT_RADIANS - GAP_RADIANS / 2)
  return `M ${start} A ${RADIUS} ${RADIUS} 0 0 1 ${end}`
})

export function RemainingRing({ remaining }: { remaining: number }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const maxCount = MAX_EMERGENCY_UNLOCK_COUNT

  return (
    <View
      accessible
      role="img"
      aria-label={t("emergency.remainingLabel", { remaining, maxCount })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {SEGMENT_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={index < remaining ? colors.primary : colors.border}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Text variant="timer" weight="semiBold">
        {remaining}
      </Text>
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t("emergency.remainingOf", { maxCount })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
})
