import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components"
import { spacing } from "@/theme"

interface SheetActionsProps {
  onConfirm: () => void
  onCancel: () => void
}

/** Side by side, which leaves a form more room above the keyboard. */
export function SheetActions({ onConfirm, onCancel }: SheetActionsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <Button label={t("common.cancel")} variant="outline" onPress={onCancel} style={styles.cell} />
      <Button label={t("common.done")} onPress={onConfirm} style={styles.cell} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
})
