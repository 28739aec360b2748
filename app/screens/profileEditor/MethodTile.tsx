import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Icon, METHOD_ICONS, Text, Touchable } from "@/components"
import { createStyleHook, radii, spacing } from "@/theme"
import type { UnlockMethod } from "core/profiles/profile"

interface MethodTileProps {
  method: UnlockMethod
  isSelected: boolean
  isDisabled: boolean
  onPress: () => void
}

export function MethodTile({
  method,
  isSelected,
  isDisabled,
  onPress,
}: MethodTileProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const label = t(`common.methods.${method}`)
  const color = isSelected ? "primary" : "textSecondary"

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected ? styles.selected : isDisabled && styles.disabled]}
    >
      <Icon icon={METHOD_ICONS[method]} color={color} />
      <Text
        variant="secondary"
        weight={isSelected ? "semiBold" : "medium"}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.5 },
}))
