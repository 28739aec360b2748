import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { BottomModal, Button, ConfirmationSheet, IconTile, METHOD_ICONS, Text } from "@/components"
import { useCommand, useCore } from "@/hooks"
import { spacing } from "@/theme"
import type { UnlockKey } from "core/keys/unlockKey"
import type { Profile } from "core/profiles/profile"

interface DeleteKeySheetProps {
  unlockKey: UnlockKey
  /** The profiles that use the key. */
  profiles: Profile[]
  onClose: () => void
}

/** Asks for confirmation, or names the profiles that prevent the deletion. */
export function DeleteKeySheet({
  unlockKey,
  profiles,
  onClose,
}: DeleteKeySheetProps): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { runCommand, isBusy, errorMessage } = useCommand()

  async function deleteKey(): Promise<void> {
    if (await runCommand(() => core.deleteKey(unlockKey.id))) onClose()
  }

  if (profiles.length > 0) {
    return (
      <BottomModal
        title={t("keys.inUseTitle", { label: unlockKey.label })}
        description={t("keys.inUseDescription", { count: profiles.length })}
        footer={<Button label={t("common.close")} variant="tinted" onPress={onClose} />}
        onClose={onClose}
      >
        {profiles.map((profile) => (
          <View key={profile.id} style={styles.profile}>
            <IconTile icon={METHOD_ICONS[profile.method]} />
            <Text weight="medium" style={styles.profileName}>
              {profile.name}
            </Text>
          </View>
        ))}
      </BottomModal>
    )
  }
  return (
    <ConfirmationSheet
      title={t("keys.deleteTitle", { label: unlockKey.label })}
      description={t("keys.deleteDescription")}
      confirmLabel={t("common.delete")}
      isDestructive
      isBusy={isBusy}
      errorMessage={errorMessage}
      onConfirm={() => void deleteKey()}
      onCancel={onClose}
    />
  )
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  profileName: { flex: 1 },
})
