import { PlusIcon } from "phosphor-react-native/src/icons/Plus"
import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { type ScrollView, StyleSheet, View } from "react-native"
import { LayoutAnimationConfig } from "react-native-reanimated"

import { Button, Screen } from "@/components"
import { useActiveLocks } from "@/components/locks/useActiveLocks"
import { useCoreSelector } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"

import { BlockingWarnings } from "./BlockingWarnings"
import { FadeTransition, MoveTransition } from "./CardTransitions"
import { HomeHeader } from "./HomeHeader"
import { LockCard } from "./LockCard"
import { LockedTodayCard } from "./LockedTodayCard"
import { NoProfiles } from "./NoProfiles"
import { ProfileList } from "./ProfileList"
import { ReliabilityOffer } from "./ReliabilityOffer"
import { ScanButton } from "./ScanButton"

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation()
  const profiles = useCoreSelector((snapshot) => snapshot.profiles)
  const locks = useActiveLocks()
  const scrollViewRef = useRef<ScrollView>(null)

  // A lock card appears at the top, which may be far from the button that started the lock.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 })
  }, [locks.length])

  if (profiles.length === 0) {
    const createButton = (
      <Button
        label={t("home.createProfile")}
        icon={PlusIcon}
        onPress={() => navigation.navigate("ProfileEditor")}
      />
    )
    return (
      <Screen header={<HomeHeader />} footer={createButton}>
        <NoProfiles />
      </Screen>
    )
  }

  const hasKeyProfile = profiles.some(({ keyId }) => keyId !== null)
  return (
    <Screen
      header={<HomeHeader />}
      footer={hasKeyProfile && <ScanButton profiles={profiles} locks={locks} />}
      scrollViewRef={scrollViewRef}
    >
      <LayoutAnimationConfig skipEntering>
        <View style={styles.cards}>
          <BlockingWarnings hasActiveLock={locks.length > 0} />
          {locks.map((lock) => (
            <FadeTransition key={lock.session.id}>
              <LockCard lock={lock} />
            </FadeTransition>
          ))}
          {locks.length === 0 && <LockedTodayCard />}
          <ReliabilityOffer />
        </View>
      </LayoutAnimationConfig>
      <MoveTransition>
        <ProfileList profiles={profiles} locks={locks} />
      </MoveTransition>
    </Screen>
  )
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
})
