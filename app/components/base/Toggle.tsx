import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { createStyleHook, durationsMs, radii, sizes } from "@/theme"

import { Touchable } from "./Touchable"

interface ToggleProps {
  /** Read by screen readers. */
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
}

const THUMB_TRAVEL = 20

export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  const styles = useStyles()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }))

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  )
}

const useStyles = createStyleHook((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: "center" },
  disabled: { opacity: 0.4 },
  track: {
    height: 28,
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { width: 22, height: 22, marginLeft: 1, backgroundColor: colors.onPrimary },
}))
