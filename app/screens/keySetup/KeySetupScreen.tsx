import { IdentificationCardIcon } from "phosphor-react-native/src/icons/IdentificationCard"
import { PencilSimpleLineIcon } from "phosphor-react-native/src/icons/PencilSimpleLine"
import { PrinterIcon } from "phosphor-react-native/src/icons/Printer"
import { ScanIcon } from "phosphor-react-native/src/icons/Scan"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  EmptyState,
  Header,
  IconTile,
  METHOD_ICONS,
  Notice,
  RingedIcon,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
} from "@/components"
import { useCoreSelector } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { MAX_KEY_COUNT } from "core/limits"

import { StoredKeyRow } from "./StoredKeyRow"
import { useKeySelection } from "./useKeySelection"

export function KeySetupScreen({ navigation, route }: ScreenProps<"KeySetup">): ReactElement {
  const { keyType, selectedKeyId } = route.params
  const { t } = useTranslation()
  const selectKey = useKeySelection()
  const allKeys = useCoreSelector((snapshot) => snapshot.keys)
  const storedKeys = allKeys.filter(({ type }) => type === keyType)

  const newKeyOptions = {
    nfc: [
      {
        icon: PencilSimpleLineIcon,
        title: t("keySetup.tag.write.title"),
        subtitle: t("keySetup.tag.write.subtitle"),
        onPress: () => navigation.navigate("TagSetup", { mode: "write" }),
      },
      {
        icon: IdentificationCardIcon,
        title: t("keySetup.tag.existing.title"),
        subtitle: t("keySetup.tag.existing.subtitle"),
        onPress: () => navigation.navigate("TagSetup", { mode: "existing" }),
      },
    ],
    qr: [
      {
        icon: PrinterIcon,
        title: t("keySetup.generator.option"),
        subtitle: t("keySetup.generator.optionSubtitle"),
        onPress: () => navigation.navigate("CodeGenerator"),
      },
      {
        icon: ScanIcon,
        title: t("keySetup.scan.title"),
        subtitle: t("keySetup.scan.optionSubtitle"),
        onPress: () => navigation.navigate("CodeSetup"),
      },
    ],
  }[keyType]

  return (
    <Screen header={<Header title={t(`keySetup.${keyType}.title`)} />}>
      {storedKeys.length === 0 ? (
        <EmptyState
          illustration={<RingedIcon icon={METHOD_ICONS[keyType]} size={140} />}
          title={t(`keySetup.${keyType}.introTitle`)}
          description={t(`keySetup.${keyType}.introDescription`)}
        />
      ) : (
        <View>
          <SectionLabel label={t(`keySetup.${keyType}.storedKeys`)} />
          <RowGroup role="radiogroup" aria-label={t(`keySetup.${keyType}.storedKeys`)}>
            {storedKeys.map((key) => (
              <StoredKeyRow
                key={key.id}
                unlockKey={key}
                isSelected={key.id === selectedKeyId}
                onPress={() => selectKey(key.id)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <SectionLabel label={t(`keySetup.${keyType}.newKey`)} />
      {allKeys.length >= MAX_KEY_COUNT ? (
        <Notice tone="warning" message={t("errors.keyLimitReached")} />
      ) : (
        <RowGroup>
          {newKeyOptions.map(({ icon, ...rowProps }) => (
            <Row key={rowProps.title} {...rowProps} leading={<IconTile icon={icon} />} />
          ))}
        </RowGroup>
      )}
    </Screen>
  )
}
