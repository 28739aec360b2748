import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Notice } from "@/components"
import { spacing } from "@/theme"
import type { BlockingMode } from "core/profiles/profile"

interface LockedNoticeProps {
  blockingMode: BlockingMode
  hasLockViolations: boolean
}

export function LockedNotice({ blockingMode, hasLockViolations }: LockedNoticeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice
      icon={LockKeyIcon}
      tone={hasLockViolations ? "warning" : "primary"}
      title={t("profileEditor.locked.title")}
      message={
        hasLockViolations
          ? t("profileEditor.locked.conflict")
          : t(`profileEditor.locked.message.${blockingMode}`)
      }
      isAnnounced={hasLockViolations}
      style={styles.notice}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
})
