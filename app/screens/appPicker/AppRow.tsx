import { type ReactElement, useSyncExternalStore } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { AppIcon, Checkbox, Row } from "@/components"
import type { Store } from "core/store"

import type { AppEntry } from "./listItems"

interface AppRowProps {
  entry: AppEntry
  selection: Store<ReadonlySet<string>>
  isDisabled: boolean
}

/** Subscribes to its own package only, so that a checkbox re-renders one row. */
export function AppRow({ entry, selection, isDisabled }: AppRowProps): ReactElement {
  const { t } = useTranslation()
  const { packageName, label, isInstalled } = entry
  const isChecked = useSyncExternalStore(selection.subscribe, () =>
    selection.getValue().has(packageName)
  )

  function togglePackage(): void {
    const packageNames = new Set(selection.getValue())
    if (!packageNames.delete(packageName)) packageNames.add(packageName)
    selection.setValue(packageNames)
  }

  return (
    <Row
      role="checkbox"
      title={isInstalled ? label : t("appPicker.notInstalled")}
      subtitle={isInstalled ? undefined : packageName}
      leading={<AppIcon packageName={packageName} />}
      trailing={<Checkbox isChecked={isChecked} />}
      isChecked={isChecked}
      isDisabled={isDisabled}
      onPress={togglePackage}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 60 },
})
