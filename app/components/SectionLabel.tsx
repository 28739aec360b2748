import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

import { Text } from "./base/Text"

interface SectionLabelProps {
  label: string
  /** A compact text Button. */
  action?: ReactNode
}

/** Includes the space above and below it. */
export function SectionLabel({ label, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  // At a large font scale, the action moves below the label.
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  // Yoga ignores vertical margins when it centres the children of a wrapping row.
  label: {
    flexGrow: 1,
    flexShrink: 1,
    marginLeft: spacing.xs,
    paddingTop: 20,
    paddingBottom: spacing.sm,
  },
  action: { flexShrink: 1, paddingTop: spacing.sm, marginRight: -10 },
})
