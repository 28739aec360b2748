import { useNavigation } from "@react-navigation/native"
import { KeyIcon } from "phosphor-react-native/src/icons/Key"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { ErrorText, Notice, RowGroup, SectionLabel } from "@/components"
import { useCoreSelector, useNfcState, usePermissionActions } from "@/hooks"
import { spacing } from "@/theme"
import type { KeyType } from "core/keys/unlockKey"
import type { UnlockMethod } from "core/profiles/profile"

import { Hint } from "./Hint"
import { LockableRow } from "./LockableRow"
import { MethodTile } from "./MethodTile"
import type { SectionProps } from "./sectionProps"

const METHODS: UnlockMethod[] = ["nfc", "qr", "press"]

export function MethodSection({
  draft,
  lockedDraft,
  updateDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = usePermissionActions()
  const nfcState = useNfcState()
  const isLocked = lockedDraft !== null

  return (
    <View ref={getFieldRef("method", "key")}>
      <SectionLabel label={t("profileEditor.method.label")} />
      <View role="radiogroup" aria-label={t("profileEditor.method.label")} style={styles.tiles}>
        {METHODS.map((method) => (
          <MethodTile
            key={method}
            method={method}
            isSelected={method === draft.method}
            isDisabled={isLocked || (method === "nfc" && nfcState === "absent")}
            onPress={() => updateDraft({ method })}
          />
        ))}
      </View>
      {draft.method === "press" ? (
        <Hint text={t("profileEditor.method.pressHint")} />
      ) : (
        <RowGroup style={styles.card}>
          <KeyRow keyType={draft.method} keyId={draft.keyId} isLocked={isLocked} />
        </RowGroup>
      )}
      <ErrorText message={errorMessages.method ?? errorMessages.key} />
      {nfcState === "absent" && <Hint text={t("profileEditor.method.nfcAbsent")} />}
      {nfcState === "disabled" && draft.method === "nfc" && (
        <Notice
          tone="warning"
          title={t("profileEditor.method.nfcOffTitle")}
          message={t("profileEditor.method.nfcOffMessage")}
          onPress={() => openSettings("nfc")}
          style={styles.card}
        />
      )}
    </View>
  )
}

interface KeyRowProps {
  keyType: KeyType
  /** May be a key of the other type, which the draft keeps while the user compares methods. */
  keyId: string | null
  isLocked: boolean
}

function KeyRow({ keyType, keyId, isLocked }: KeyRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const key = useCoreSelector(({ keys }) =>
    keys.find(({ id, type }) => id === keyId && type === keyType)
  )
  const prompt = t(`profileEditor.method.chooseKey.${keyType}`)

  return (
    <LockableRow
      isLocked={isLocked}
      icon={KeyIcon}
      title={key?.label ?? prompt}
      aria-label={key ? t("profileEditor.method.keyRow", { label: key.label }) : prompt}
      color={key ? "textPrimary" : "primary"}
      onPress={() => navigation.navigate("KeySetup", { keyType, selectedKeyId: key?.id ?? null })}
    />
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.sm },
  card: { marginTop: spacing.sm },
})
