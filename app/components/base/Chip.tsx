import type { ReactElement } from "react"
import type { StyleProp, ViewStyle } from "react-native"

import { createStyleHook, radii, sizes, spacing } from "@/theme"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ChipProps {
  label: string
  isSelected: boolean
  onPress: () => void
  role?: "radio" | "checkbox"
  isDisabled?: boolean
  /** For an abbreviated `label`. */
  "aria-label"?: string
  style?: StyleProp<ViewStyle>
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  isDisabled = false,
  "aria-label": accessibleLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      <Text
        variant="secondary"
        weight={isSelected ? "semiBold" : "medium"}
        color={isSelected ? "primary" : "textPrimary"}
        align="center"
        maxFontSizeMultiplier={1.6}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.5 },
}))
