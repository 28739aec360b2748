import type { IconWeight } from "phosphor-react-native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { type ColorName, sizes } from "@/theme"

import { Icon, type IconComponent } from "./Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps {
  icon: IconComponent
  /** Read by screen readers. */
  label: string
  onPress: () => void
  color?: ColorName
  weight?: IconWeight
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  weight,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} weight={weight} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
})
