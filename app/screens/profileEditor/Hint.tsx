import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { Text } from "@/components"
import { spacing } from "@/theme"

/** Secondary text below a field or a card. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.hint}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
})
