import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { useCurrentTime, useServices } from "@/hooks"
import { SUSPENSION_DELAY_MS } from "core/locks/suspensions"
import { SECOND_MS } from "core/time/durations"

import { BottomModal } from "../base/BottomModal"
import { Button } from "../base/Button"
import { Text } from "../base/Text"
import { EmptyState } from "../EmptyState"
import { Rings } from "../Rings"

interface SuspensionDelaySheetProps {
  profileName: string
  durationMinutes: number
  onElapsed: () => void
  onCancel: () => void
}

const REFRESH_INTERVAL_MS = 200

/** Counts SUSPENSION_DELAY_MS down from the moment it mounts. */
export function SuspensionDelaySheet({
  profileName,
  durationMinutes,
  onElapsed,
  onCancel,
}: SuspensionDelaySheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomModal
      onClose={onCancel}
      footer={<Button label={t("common.cancel")} variant="tinted" onPress={onCancel} />}
    >
      <EmptyState
        illustration={
          <Rings size={180} innerSize={108} ringCount={3} isPulsing>
            <DelayCountdown onElapsed={onElapsed} />
          </Rings>
        }
        title={t("block.breaks.waitTitle")}
        description={t("block.breaks.waitDescription", {
          name: profileName,
          minutes: durationMinutes,
        })}
      />
    </BottomModal>
  )
}

function DelayCountdown({ onElapsed }: { onElapsed: () => void }): ReactElement {
  const { t } = useTranslation()
  const { clock } = useServices()
  const [deadline] = useState(() => clock.getElapsedRealtime() + SUSPENSION_DELAY_MS)
  // The wall clock only triggers renders, so changing it cannot shorten the delay.
  useCurrentTime(REFRESH_INTERVAL_MS)
  const secondCount = Math.max(0, Math.ceil((deadline - clock.getElapsedRealtime()) / SECOND_MS))
  const hasElapsed = secondCount === 0
  const reportElapsed = useEffectEvent(onElapsed)

  useEffect(() => {
    if (hasElapsed) reportElapsed()
  }, [hasElapsed])

  return (
    <Text
      role="timer"
      aria-label={t("block.breaks.secondsLeft", { count: secondCount })}
      variant="timer"
    >
      {secondCount}
    </Text>
  )
}
