import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { LockKeyOpenIcon } from "phosphor-react-native/src/icons/LockKeyOpen"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import Svg, { Circle } from "react-native-svg"

import { Icon, Rings } from "@/components"
import { durationsMs, useTheme } from "@/theme"
import { HOLD_DURATION_MS } from "core/locks/lockSession"

import type { Hold } from "./useHold"

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

// In a 200 x 200 view box.
const RADIUS = 95
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE = { cx: 100, cy: 100, r: RADIUS, strokeWidth: 10 }

// The fill reports progress, so reduced motion must not skip it.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
}

export function HoldRing({ size, hold }: { size: number; hold: Hold }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const progress = useSharedValue(0)
  const isComplete = hold.phase === "complete"
  const isFilling = hold.phase === "holding" || hold.phase === "countingDown"
  const ringSize = size * 0.62

  useEffect(() => {
    if (isFilling) {
      progress.set(0)
      progress.set(withTiming(1, FILL_TIMING))
    } else {
      progress.set(withTiming(isComplete ? 1 : 0, { duration: durationsMs.short }))
    }
  }, [progress, isFilling, isComplete])

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    // A round cap draws a dot even for an empty arc.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }))

  return (
    <GestureDetector gesture={hold.gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t("hold.label")}
        aria-disabled={isComplete}
        accessibilityHint={t("hold.screenReaderHint")}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={hold.toggleCountdown}
      >
        <Rings size={size} innerSize={size * 0.81} ringCount={2}>
          <View style={styles.ring}>
            <Svg width={ringSize} height={ringSize} viewBox="0 0 200 200">
              <Circle
                {...CIRCLE}
                fill={isFilling ? colors.surface : colors.background}
                stroke={colors.border}
              />
              <AnimatedCircle
                {...CIRCLE}
                fill={isComplete ? colors.primary : "none"}
                stroke={colors.primary}
                strokeLinecap="round"
                strokeDasharray={CIRCUMFERENCE}
                animatedProps={arcProps}
              />
            </Svg>
          </View>
          <Icon
            icon={isComplete ? LockKeyOpenIcon : LockKeyIcon}
            size={ringSize * 0.28}
            color={isComplete ? "onPrimary" : "primary"}
            weight="fill"
          />
        </Rings>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
})
