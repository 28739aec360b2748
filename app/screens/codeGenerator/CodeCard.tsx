import type { ReactElement, Ref } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import QRCode from "react-native-qrcode-svg"

import { LogoMark, Text } from "@/components"
import { LightThemeProvider, radii, spacing } from "@/theme"
import { lightTheme } from "@/theme/palettes"

interface CodeCardProps {
  /** Receives the rectangle to capture, which has no transparent corners. */
  captureRef: Ref<View>
  keyText: string
  label: string
}

// A key text needs QR version 4, which has 33 modules a side. Whole pixels keep the edges sharp.
const MODULE_SIZE = 6
const CODE_SIZE = 33 * MODULE_SIZE
const QUIET_ZONE_SIZE = 4 * MODULE_SIZE

/** Dark on white in both themes, since many scanners cannot read an inverted code. */
export function CodeCard({ captureRef, keyText, label }: CodeCardProps): ReactElement {
  const { t } = useTranslation()
  const { textPrimary, surface } = lightTheme.colors

  return (
    <LightThemeProvider>
      <View style={styles.frame}>
        <View ref={captureRef} collapsable={false} style={styles.card}>
          <View
            accessible
            role="img"
            aria-label={t("keySetup.generator.image")}
            style={styles.code}
          >
            <QRCode
              value={keyText}
              size={CODE_SIZE}
              color={textPrimary}
              backgroundColor={surface}
            />
          </View>
          <Text weight="semiBold" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <View style={styles.brand}>
            <LogoMark size={16} />
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t("common.appName")}
            </Text>
          </View>
        </View>
      </View>
    </LightThemeProvider>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: 310,
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radii.sheet,
  },
  card: {
    alignItems: "center",
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: lightTheme.colors.surface,
  },
  code: { padding: QUIET_ZONE_SIZE },
  brand: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: 2 },
})
