import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Icon, Row } from "@/components"

interface LockableRowProps extends ComponentProps<typeof Row> {
  isLocked: boolean
  "aria-label": string
}

/** A pressable row that turns read-only, with a padlock instead of its caret. */
export function LockableRow({ isLocked, ...rowProps }: LockableRowProps): ReactElement {
  const { t } = useTranslation()
  if (!isLocked) return <Row {...rowProps} />
  return (
    <Row
      {...rowProps}
      aria-label={t("profileEditor.readOnlyRow", { text: rowProps["aria-label"] })}
      onPress={undefined}
      trailing={<Icon icon={LockKeyIcon} size={18} color="textSecondary" />}
    />
  )
}
