import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { EmptyState, Icon, METHOD_ICONS, Rings } from "@/components"
import { FittedSquare } from "@/components/locks/FittedSquare"
import { createStyleHook } from "@/theme"

export function NoProfiles(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const illustration = (
    <FittedSquare minSize={200} maxSize={280}>
      {(size) => (
        <Rings size={size}>
          <View style={[styles.tile, styles.sideTile, styles.leftTile]}>
            <Icon icon={METHOD_ICONS.qr} size={28} color="primary" />
          </View>
          <View style={[styles.tile, styles.sideTile, styles.rightTile]}>
            <Icon icon={METHOD_ICONS.press} size={28} color="primary" />
          </View>
          <View style={[styles.tile, styles.centerTile]}>
            <Icon icon={METHOD_ICONS.nfc} size={44} color="onPrimary" />
          </View>
        </Rings>
      )}
    </FittedSquare>
  )

  return (
    <EmptyState
      illustration={illustration}
      title={t("home.emptyTitle")}
      description={t("home.emptyDescription")}
    />
  )
}

const useStyles = createStyleHook((colors) => ({
  tile: { position: "absolute", alignItems: "center", justifyContent: "center" },
  centerTile: { width: 88, height: 88, borderRadius: 24, backgroundColor: colors.primary },
  sideTile: {
    width: 66,
    height: 66,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  leftTile: { transform: [{ translateX: -68 }, { rotate: "-10deg" }] },
  rightTile: { transform: [{ translateX: 68 }, { rotate: "10deg" }] },
}))
