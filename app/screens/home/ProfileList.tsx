import { useNavigation } from "@react-navigation/native"
import { PlusIcon } from "phosphor-react-native/src/icons/Plus"
import { memo, type ReactElement, useDeferredValue } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button, Card, SectionLabel, Text } from "@/components"
import type { ActiveLock } from "core/locks/activeLocks"
import type { Profile } from "core/profiles/profile"

import { ProfileCard } from "./ProfileCard"

/** Enough to fill a phone's screen. The others render after the first frame. */
const INITIAL_CARD_COUNT = 5

const MemoizedProfileCard = memo(ProfileCard)

interface ProfileListProps {
  profiles: Profile[]
  locks: ActiveLock[]
}

/** The profiles that are not locked. */
export function ProfileList({ profiles, locks }: ProfileListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lockedProfileIds = new Set(locks.map(({ profile }) => profile.id))
  const idleProfiles = profiles.filter(({ id }) => !lockedProfileIds.has(id))
  const maxCardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT)

  return (
    <>
      <SectionLabel
        label={t(locks.length > 0 ? "home.otherProfiles" : "home.profiles")}
        action={
          <Button
            label={t("home.newProfile")}
            icon={PlusIcon}
            variant="text"
            isCompact
            onPress={() => navigation.navigate("ProfileEditor")}
          />
        }
      />
      <View style={styles.list}>
        {idleProfiles.slice(0, maxCardCount).map((profile) => (
          <MemoizedProfileCard key={profile.id} profile={profile} />
        ))}
        {idleProfiles.length === 0 && (
          <Card>
            <Text variant="secondary" color="textSecondary" align="center">
              {t("home.allLocked")}
            </Text>
          </Card>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  list: { gap: 10 },
})
