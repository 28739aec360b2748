import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass"
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle"
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import {
  EmptyState,
  IconButton,
  Notice,
  RingedIcon,
  RowGroupItem,
  SectionLabel,
  TextField,
} from "@/components"
import type { RouteParameters } from "@/navigators/routes"
import { spacing } from "@/theme"
import type { InstalledApp } from "core/ports/installedApps"
import { canToggleWhileLocked } from "core/profiles/lockedProfileRules"
import type { Store } from "core/store"

import { AppRow } from "./AppRow"
import { createAppEntries, createListItems, type ListItem } from "./listItems"

interface AppListProps {
  apps: InstalledApp[]
  parameters: RouteParameters["AppPicker"]
  selection: Store<ReadonlySet<string>>
}

export function AppList({ apps, parameters, selection }: AppListProps): ReactElement {
  const { blockingMode, selectedPackages, lockedPackages } = parameters
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const [query, setQuery] = useState("")
  const deferredQuery = useDeferredValue(query)

  const hasSuggestions = blockingMode === "allowList" && lockedPackages === null
  const entries = useMemo(
    () => createAppEntries(apps, selectedPackages, hasSuggestions),
    [apps, selectedPackages, hasSuggestions]
  )
  const items = useMemo(() => createListItems(entries, deferredQuery), [entries, deferredQuery])

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) => {
      if (item.type === "header")
        return <SectionLabel label={t(`appPicker.sections.${item.key}`)} />
      const isDisabled =
        lockedPackages !== null &&
        !canToggleWhileLocked(blockingMode, lockedPackages.includes(item.entry.packageName))
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <AppRow entry={item.entry} selection={selection} isDisabled={isDisabled} />
        </RowGroupItem>
      )
    },
    [t, blockingMode, lockedPackages, selection]
  )

  function updateQuery(text: string): void {
    setQuery(text)
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <>
      <TextField
        label={t("appPicker.search")}
        isLabelHidden
        icon={MagnifyingGlassIcon}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={updateQuery}
        trailing={
          query !== "" && (
            <IconButton
              icon={XCircleIcon}
              color="textSecondary"
              label={t("appPicker.clearSearch")}
              onPress={() => updateQuery("")}
            />
          )
        }
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={query === "" ? <ListNote {...parameters} /> : null}
        ListEmptyComponent={
          <EmptyState
            illustration={<RingedIcon icon={MagnifyingGlassIcon} tone="neutral" size={140} />}
            title={t("appPicker.noMatchTitle")}
            description={t("appPicker.noMatchDescription")}
          />
        }
        ListEmptyComponentStyle={styles.empty}
      />
    </>
  )
}

function ListNote({
  blockingMode,
  lockedPackages,
}: RouteParameters["AppPicker"]): ReactElement | null {
  const { t } = useTranslation()
  if (lockedPackages !== null) {
    return (
      <Notice
        tone="primary"
        icon={LockKeyIcon}
        message={t(`appPicker.lockedNote.${blockingMode}`)}
        style={styles.note}
      />
    )
  }
  if (blockingMode === "blockList") return null
  return <Notice message={t("appPicker.allowListNote")} style={styles.note} />
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  note: { marginTop: spacing.sm },
  empty: { paddingTop: spacing.xl },
})
