import { KeyIcon } from "phosphor-react-native/src/icons/Key"
import { Fragment, type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import {
  EmptyState,
  Header,
  IconTile,
  METHOD_ICONS,
  RingedIcon,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
} from "@/components"
import { useCoreSelector } from "@/hooks"
import { getProfilesUsingKey } from "core/keys/keyCredentials"
import type { KeyType, UnlockKey } from "core/keys/unlockKey"

import { DeleteKeySheet } from "./DeleteKeySheet"
import { EditKeySheet } from "./EditKeySheet"

const KEY_TYPES: KeyType[] = ["nfc", "qr"]

export function KeysScreen(): ReactElement {
  const { t } = useTranslation()
  const keys = useCoreSelector((snapshot) => snapshot.keys)
  const profiles = useCoreSelector((snapshot) => snapshot.profiles)
  const [sheet, setSheet] = useState<{ type: "edit" | "delete"; key: UnlockKey } | null>(null)
  const sections = KEY_TYPES.map((type) => ({
    type,
    sectionKeys: keys.filter((key) => key.type === type),
  })).filter(({ sectionKeys }) => sectionKeys.length > 0)

  function describeUsage(keyId: string): string {
    const profileNames = getProfilesUsingKey(profiles, keyId).map(({ name }) => name)
    if (profileNames.length === 0) return t("keys.unused")
    return t("keys.usedBy", { profileNames: profileNames.join(", ") })
  }

  return (
    <Screen header={<Header title={t("keys.title")} />}>
      {keys.length === 0 && (
        <EmptyState
          illustration={<RingedIcon icon={KeyIcon} />}
          title={t("keys.emptyTitle")}
          description={t("keys.emptyDescription")}
        />
      )}
      {sections.map(({ type, sectionKeys }) => (
        <Fragment key={type}>
          <SectionLabel label={t(`keys.sections.${type}`)} />
          <RowGroup>
            {sectionKeys.map((key) => (
              <Row
                key={key.id}
                leading={<IconTile icon={METHOD_ICONS[type]} />}
                title={key.label}
                subtitle={describeUsage(key.id)}
                onPress={() => setSheet({ type: "edit", key })}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {sheet?.type === "edit" && (
        <EditKeySheet
          unlockKey={sheet.key}
          onDelete={() => setSheet({ type: "delete", key: sheet.key })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.type === "delete" && (
        <DeleteKeySheet
          unlockKey={sheet.key}
          profiles={getProfilesUsingKey(profiles, sheet.key.id)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  )
}
