import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RowGroup } from "@/components"
import { createStyleHook, radii, sizes, spacing } from "@/theme"

const LABEL_WIDTHS = [96, 132, 72, 148, 108, 84]

export function AppListSkeleton(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t("appPicker.loading")} style={styles.list}>
      <View style={styles.search} />
      <RowGroup>
        {LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.icon} />
            <View style={[styles.label, { width }]} />
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: sizes.touchTarget },
  search: {
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  icon: { width: 36, height: 36, borderRadius: radii.control, backgroundColor: colors.border },
  label: { height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
}))
