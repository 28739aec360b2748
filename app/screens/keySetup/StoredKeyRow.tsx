import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Checkbox, IconTile, METHOD_ICONS, Row } from "@/components"
import { useCoreSelector } from "@/hooks"
import { getProfilesUsingKey } from "core/keys/keyCredentials"
import type { UnlockKey } from "core/keys/unlockKey"

interface StoredKeyRowProps {
  unlockKey: UnlockKey
  isSelected: boolean
  onPress: () => void
}

export function StoredKeyRow({ unlockKey, isSelected, onPress }: StoredKeyRowProps): ReactElement {
  const { t } = useTranslation()
  const profiles = useCoreSelector((snapshot) => snapshot.profiles)
  const profileNames = getProfilesUsingKey(profiles, unlockKey.id)
    .map(({ name }) => name)
    .join(", ")

  return (
    <Row
      role="radio"
      title={unlockKey.label}
      subtitle={profileNames ? t("keys.usedBy", { profileNames }) : t("keys.unused")}
      leading={<IconTile icon={METHOD_ICONS[unlockKey.type]} />}
      trailing={<Checkbox isRound isChecked={isSelected} />}
      isChecked={isSelected}
      onPress={onPress}
    />
  )
}
