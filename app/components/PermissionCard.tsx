import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

import { Button } from "./base/Button"
import type { IconComponent } from "./base/Icon"
import { Text } from "./base/Text"
import { Card } from "./Card"
import { IconTile } from "./IconTile"
import { StatusPill } from "./StatusPill"

interface PermissionCardProps {
  icon: IconComponent
  title: string
  description: string
  /** Omit it for a setting that the app cannot read. */
  status?: { label: string; isGranted: boolean }
  /** Omit it when the phone may have no such page. */
  onOpenSettings?: () => void
  children?: ReactNode
}

/** A system setting: what it is for, its state, and a button that opens its page. */
export function PermissionCard({
  icon,
  title,
  description,
  status,
  onOpenSettings,
  children,
}: PermissionCardProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} size={36} />
        <View accessible style={styles.titleLine}>
          <Text weight="medium" style={styles.title}>
            {title}
          </Text>
          {status && (
            <StatusPill
              label={status.label}
              tone={status.isGranted ? "primary" : "warning"}
              icon={status.isGranted ? CheckIcon : undefined}
            />
          )}
        </View>
      </View>
      <Text variant="secondary" color="textSecondary">
        {description}
      </Text>
      {children}
      {onOpenSettings && (
        <Button
          label={t("common.openSettings")}
          aria-label={t("common.openSettingsFor", { settingName: title })}
          variant={status?.isGranted ? "outline" : "tinted"}
          icon={ArrowSquareOutIcon}
          isCompact
          onPress={onOpenSettings}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titleLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
})
