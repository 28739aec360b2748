import { type ReactElement, type ReactNode, useEffect } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import Svg, { Circle } from "react-native-svg"

import { type ColorName, useTheme } from "@/theme"

interface RingsProps {
  /** Diameter of the outermost ring. */
  size: number
  /** Diameter of the innermost ring. */
  innerSize?: number
  ringCount?: number
  color?: ColorName
  isPulsing?: boolean
  /** Centred above the rings. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

const RING_OPACITY = 0.06
const PULSE_SCALE = 0.9
const PULSE_DURATION_MS = 1400

export function Rings({
  size,
  innerSize = size * 0.44,
  ringCount = 4,
  color = "primary",
  isPulsing = false,
  children,
  style,
}: RingsProps): ReactElement {
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  const scale = useSharedValue(1)
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    if (!isPulsing || isMotionReduced) return undefined
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true))
    return () => {
      cancelAnimation(scale)
      scale.set(1)
    }
  }, [scale, isPulsing, isMotionReduced])

  const diameterStep = (size - innerSize) / Math.max(1, ringCount - 1)
  const diameters = Array.from({ length: ringCount }, (_, index) => size - index * diameterStep)

  return (
    <View style={[styles.container, { width: size, height: size }, style]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, pulse]}>
        <Svg width={size} height={size}>
          {diameters.map((diameter, index) => (
            <Circle
              key={index}
              cx={size / 2}
              cy={size / 2}
              r={diameter / 2}
              fill={colors[color]}
              fillOpacity={RING_OPACITY}
            />
          ))}
        </Svg>
      </Animated.View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", alignSelf: "center" },
})
