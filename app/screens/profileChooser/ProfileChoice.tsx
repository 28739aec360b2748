import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppIconStack, Row } from "@/components"
import { useAppSummary } from "@/components/locks/useAppSummary"
import { getListedPackages, isLockable, type Profile } from "core/profiles/profile"

interface ProfileChoiceProps {
  profile: Profile
  isLocked: boolean
  onPress: () => void
}

export function ProfileChoice({ profile, isLocked, onPress }: ProfileChoiceProps): ReactElement {
  const { t } = useTranslation()
  const appSummary = useAppSummary(profile)
  const idleSubtitle = isLockable(profile) ? appSummary : t("scanner.chooser.noApps")

  return (
    <Row
      title={profile.name}
      subtitle={isLocked ? t("scanner.chooser.alreadyLocked") : idleSubtitle}
      trailing={<AppIconStack packageNames={getListedPackages(profile)} maxIconCount={3} />}
      isDisabled={isLocked || !isLockable(profile)}
      onPress={onPress}
    />
  )
}
