import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button, ErrorText } from "@/components"
import { useCommand, useCore } from "@/hooks"
import type { Profile } from "core/profiles/profile"

export function EndSuspensionButton({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { runCommand, errorMessage } = useCommand()
  return (
    <View>
      <Button
        label={t("home.endBreak")}
        aria-label={t("home.endBreakLabel", { name: profile.name })}
        icon={LockKeyIcon}
        variant="tinted"
        isCompact
        onPress={() => void runCommand(() => core.endSuspension(profile.id))}
      />
      <ErrorText message={errorMessage} />
    </View>
  )
}
