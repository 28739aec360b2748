import type { ReactElement } from "react"
import { View } from "react-native"

import { createStyleHook, radii, sizes, spacing } from "@/theme"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  isDisabled?: boolean
}

/** Place it on a card or a sheet: its track has the screen's background colour. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                weight={isSelected ? "semiBold" : "medium"}
                color={isSelected ? "textPrimary" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: "row", borderRadius: radii.control, backgroundColor: colors.background },
  disabled: { opacity: 0.6 },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.surface },
}))
