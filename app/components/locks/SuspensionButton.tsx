import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useCommand, useCore, useIsScreenActive, useUiServices } from "@/hooks"
import type { ActiveLock } from "core/locks/activeLocks"
import { getRemainingSuspensionCount } from "core/locks/suspensions"

import { SuspensionDelaySheet } from "./SuspensionDelaySheet"
import { Button } from "../base/Button"
import { ErrorText } from "../base/ErrorText"

interface SuspensionButtonProps {
  lock: ActiveLock
  /** For a screen on which the button could refer to several locks. */
  isProfileNamed?: boolean
}

/** Starts a break after the delay. Renders nothing if the lock has no break left. */
export function SuspensionButton({
  lock: { profile, session },
  isProfileNamed = false,
}: SuspensionButtonProps): ReactElement | null {
  const { t } = useTranslation()
  const core = useCore()
  const { haptics } = useUiServices()
  const { runCommand, isBusy, errorMessage } = useCommand()
  const isScreenActive = useIsScreenActive()
  const [isWaiting, setIsWaiting] = useState(false)
  if (isWaiting && !isScreenActive) setIsWaiting(false)

  const count = getRemainingSuspensionCount(profile, session)
  if (!profile.suspensionPolicy || count === 0) return null

  async function startSuspension(): Promise<void> {
    setIsWaiting(false)
    if (await runCommand(() => core.startSuspension(profile.id))) haptics.play("tick")
  }

  const namedLabel = t("block.breaks.takeFrom", { name: profile.name, count })
  return (
    <View>
      <Button
        label={isProfileNamed ? namedLabel : t("block.breaks.take", { count })}
        aria-label={namedLabel}
        icon={CoffeeIcon}
        variant="tinted"
        isCompact
        isBusy={isBusy}
        onPress={() => setIsWaiting(true)}
      />
      <ErrorText message={errorMessage} />
      {isWaiting && (
        <SuspensionDelaySheet
          profileName={profile.name}
          durationMinutes={profile.suspensionPolicy.durationMinutes}
          onElapsed={() => void startSuspension()}
          onCancel={() => setIsWaiting(false)}
        />
      )}
    </View>
  )
}
