import type { ReactElement, ReactNode, Ref } from "react"
import { StyleSheet, View } from "react-native"

import { ErrorText, type IconComponent, Row, Toggle } from "@/components"
import { spacing } from "@/theme"

interface ToggleOptionProps {
  ref?: Ref<View>
  icon: IconComponent
  title: string
  subtitle: string
  isOn: boolean
  isDisabled: boolean
  errorMessage: string | undefined
  onChange: (isOn: boolean) => void
  /** The option's settings, below its row. */
  children?: ReactNode
}

export function ToggleOption({
  ref,
  icon,
  title,
  subtitle,
  errorMessage,
  children,
  ...toggleProps
}: ToggleOptionProps): ReactElement {
  return (
    <View ref={ref}>
      <Row
        icon={icon}
        title={title}
        subtitle={subtitle}
        trailing={<Toggle label={title} {...toggleProps} />}
      />
      {children || errorMessage ? (
        <View style={styles.details}>
          {children}
          <ErrorText message={errorMessage} />
        </View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
