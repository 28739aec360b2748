import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button, ErrorText, RowGroup, Sheet } from "@/components"
import { ToggleResult } from "@/components/locks/ToggleResult"
import { useActiveLocks } from "@/components/locks/useActiveLocks"
import { useAutoClose } from "@/components/locks/useAutoClose"
import { useKeyLabel } from "@/components/locks/useKeyLabel"
import { useCommand, useCore, useCoreSelector, usePermissionStatus, useUiServices } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"
import { getProfilesUsingKey } from "core/keys/keyCredentials"
import { needsLockConfirmation } from "core/locks/activeLocks"
import { canEnforceLocks } from "core/permissions/blockingReadiness"
import { isLockable, type Profile } from "core/profiles/profile"

import { ProfileChoice } from "./ProfileChoice"

/** Completes a scan that needs a choice of profile, a confirmation, or both. */
export function ProfileChooserScreen({
  navigation,
  route,
}: ScreenProps<"ProfileChooser">): ReactElement {
  const { keyId } = route.params
  const { t } = useTranslation()
  const core = useCore()
  const { haptics } = useUiServices()
  const permissionStatus = usePermissionStatus()
  const { runCommand, isBusy, errorMessage } = useCommand()
  const keyLabel = useKeyLabel(keyId)
  const emergency = useCoreSelector((snapshot) => snapshot.emergency)
  const allProfiles = useCoreSelector((snapshot) => snapshot.profiles)
  const lockedProfileIds = useActiveLocks().map(({ profile }) => profile.id)
  const [lockedName, setLockedName] = useState<string | null>(null)
  useAutoClose(lockedName !== null)

  const profiles = getProfilesUsingKey(allProfiles, keyId)
  const chosenId = route.params.profileId ?? (profiles.length === 1 ? profiles[0].id : null)
  const unconfirmedProfile = profiles.find(
    (profile) =>
      profile.id === chosenId &&
      isLockable(profile) &&
      needsLockConfirmation({ emergency }, profile) &&
      (isBusy || !lockedProfileIds.includes(profile.id))
  )

  async function startLock(profile: Profile): Promise<void> {
    if (!canEnforceLocks(permissionStatus)) return navigation.navigate("Setup")
    await runCommand(async () => {
      await core.startKeyLock(profile.id, keyId)
      haptics.play("success")
      setLockedName(profile.name)
    })
  }

  function chooseProfile(profile: Profile): void {
    if (needsLockConfirmation({ emergency }, profile))
      navigation.setParams({ profileId: profile.id })
    else void startLock(profile)
  }

  const renderCloseButton = (label: string): ReactElement => (
    <Button
      label={label}
      variant={unconfirmedProfile ? "outline" : "tinted"}
      onPress={navigation.goBack}
    />
  )

  if (lockedName !== null) {
    return (
      <Sheet onClose={navigation.goBack} footer={renderCloseButton(t("common.done"))}>
        <ToggleResult type="locked" message={t("background.locked", { name: lockedName })} />
      </Sheet>
    )
  }
  if (keyLabel === null || profiles.length === 0) {
    return (
      <Sheet
        title={t("scanner.chooser.emptyTitle")}
        description={
          keyLabel === null
            ? t("scanner.chooser.keyDeleted")
            : t("scanner.chooser.keyUnused", { keyLabel })
        }
        onClose={navigation.goBack}
        footer={renderCloseButton(t("common.close"))}
      />
    )
  }

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      {unconfirmedProfile && (
        <Button
          label={t("scanner.chooser.confirm")}
          isBusy={isBusy}
          onPress={() => void startLock(unconfirmedProfile)}
        />
      )}
      {renderCloseButton(t("common.cancel"))}
    </>
  )
  if (unconfirmedProfile) {
    return (
      <Sheet
        title={t("scanner.chooser.confirmationTitle", { name: unconfirmedProfile.name })}
        description={t("scanner.chooser.confirmationDescription", { keyLabel })}
        onClose={navigation.goBack}
        footer={footer}
      />
    )
  }
  return (
    <Sheet
      title={t("scanner.chooser.title")}
      description={t("scanner.chooser.description", { keyLabel })}
      onClose={navigation.goBack}
      footer={footer}
    >
      <RowGroup style={styles.list}>
        {profiles.map((profile) => (
          <ProfileChoice
            key={profile.id}
            profile={profile}
            isLocked={lockedProfileIds.includes(profile.id)}
            onPress={() => chooseProfile(profile)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Rows have their own padding.
  list: { marginHorizontal: -spacing.lg },
})
