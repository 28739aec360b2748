import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

import { Text } from "./base/Text"

interface EmptyStateProps {
  /** Usually a RingedIcon. */
  illustration: ReactNode
  title: string
  description?: string
  /** Buttons or a Notice, below the text. */
  children?: ReactNode
}

/** A centred message for an empty, waiting or failed state. */
export function EmptyState({
  illustration,
  title,
  description,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: 20 },
  text: { maxWidth: 340, alignSelf: "center", gap: spacing.sm, paddingHorizontal: spacing.sm },
})
