import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import type { ReactElement } from "react"
import { View } from "react-native"

import { createStyleHook, radii } from "@/theme"

import { Icon } from "./Icon"

interface CheckboxProps {
  isChecked: boolean
  /** For a single choice. */
  isRound?: boolean
}

/** Only the mark. Its row is the touch target and carries the role and the checked state. */
export function Checkbox({ isChecked, isRound = false }: CheckboxProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={CheckIcon} size={16} color="onPrimary" weight="bold" />}
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  round: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
