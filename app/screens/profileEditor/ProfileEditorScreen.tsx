import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, Keyboard, View } from "react-native"

import { Button, DiscardSheet, ErrorText, Header, Screen, TextField } from "@/components"
import {
  useCommand,
  useCore,
  useCoreSelector,
  useDiscardGuard,
  usePermissionStatus,
  useUiServices,
} from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { MAX_NAME_LENGTH } from "core/limits"

import { AppsSection } from "./AppsSection"
import { DeleteProfileButton } from "./DeleteProfileButton"
import { LockedNotice } from "./LockedNotice"
import { MethodSection } from "./MethodSection"
import { OptionsSection } from "./options/OptionsSection"
import type { SectionProps } from "./sectionProps"
import { ExactAlarmSheet } from "./timing/ExactAlarmSheet"
import { TimingSection } from "./timing/TimingSection"
import { translateErrors } from "./translateErrors"
import { useFormScrolling } from "./useFormScrolling"
import { useProfileForm } from "./useProfileForm"
import { useReturnedSelection } from "./useReturnedSelection"

export function ProfileEditorScreen(screenProps: ScreenProps<"ProfileEditor">): ReactElement {
  const { navigation, route } = screenProps
  const profileId = route.params?.profileId
  const { t } = useTranslation()
  const core = useCore()
  const { haptics } = useUiServices()
  const { exactAlarm } = usePermissionStatus()
  const hasStoredSchedule = useCoreSelector(({ schedules }) =>
    schedules.some(({ enabled }) => enabled)
  )
  const form = useProfileForm(profileId)
  const { draft, lockedDraft, updateDraft, errors } = form
  const guard = useDiscardGuard(form.hasUnsavedChanges)
  const { runCommand, isBusy, errorMessage } = useCommand()
  const { scrollViewRef, contentRef, getFieldRef, scrollToView, scrollToFirstError } =
    useFormScrolling(errors)
  const [isRequestingExactAlarm, setIsRequestingExactAlarm] = useState(false)
  useReturnedSelection(screenProps, form)

  function closeEditor(): void {
    guard.allowRemoval()
    navigation.goBack()
  }

  async function saveProfile(): Promise<void> {
    Keyboard.dismiss()
    if (!form.validateDraft()) {
      haptics.play("error")
      AccessibilityInfo.announceForAccessibility(t("errors.invalidProfile"))
      scrollToFirstError()
      return
    }
    const isFirstSchedule = !hasStoredSchedule && draft.schedules.some(({ enabled }) => enabled)
    if (!(await runCommand(() => core.saveProfile(draft)))) return
    if (isFirstSchedule && !exactAlarm) setIsRequestingExactAlarm(true)
    else closeEditor()
  }

  const errorMessages = translateErrors(errors, draft.method, t)
  const sectionProps: SectionProps = { draft, lockedDraft, updateDraft, errorMessages, getFieldRef }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <Header
          title={profileId ? t("profileEditor.editTitle") : t("profileEditor.newTitle")}
          actions={
            profileId !== undefined && (
              <DeleteProfileButton
                profileId={profileId}
                isLocked={lockedDraft !== null}
                onDeleted={closeEditor}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorText message={errorMessage} />
          {form.hasLockViolations && (
            <Button
              label={t("profileEditor.locked.revert")}
              variant="tinted"
              onPress={form.revertLockViolations}
            />
          )}
          <Button label={t("common.save")} isBusy={isBusy} onPress={() => void saveProfile()} />
        </>
      }
    >
      <View ref={contentRef}>
        {lockedDraft && (
          <LockedNotice
            blockingMode={lockedDraft.blockingMode}
            hasLockViolations={form.hasLockViolations}
          />
        )}
        <View ref={getFieldRef("name")}>
          <TextField
            label={t("profileEditor.name")}
            placeholder={t("profileEditor.namePlaceholder")}
            value={draft.name}
            lengthLimit={MAX_NAME_LENGTH}
            errorMessage={errorMessages.name}
            enterKeyHint="done"
            onChangeText={(name) => updateDraft({ name })}
          />
        </View>
        <AppsSection {...sectionProps} />
        <MethodSection {...sectionProps} />
        <TimingSection {...sectionProps} />
        <OptionsSection {...sectionProps} scrollToView={scrollToView} />
      </View>
      <DiscardSheet guard={guard} texts={t("profileEditor.discard", { returnObjects: true })} />
      {isRequestingExactAlarm && <ExactAlarmSheet onClose={closeEditor} />}
    </Screen>
  )
}
