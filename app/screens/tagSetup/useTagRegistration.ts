import { useEffect, useState } from "react"

import { useCore, useServices, useStoreValue, useTagListener, useUiServices } from "@/hooks"
import {
  createTagRegistration,
  type TagRegistration,
  type TagRegistrationStep,
} from "core/keys/tagRegistration"
import type { Haptics } from "core/ports/feedback"

const STEP_EFFECTS: Partial<Record<TagRegistrationStep["type"], Parameters<Haptics["play"]>[0]>> = {
  overwriteConfirmation: "tick",
  waitingForSecondTap: "tick",
  alreadyKey: "tick",
  writeFailed: "error",
  unstableUid: "error",
  complete: "success",
}

export function useTagRegistration(mode: "write" | "existing"): {
  registration: TagRegistration
  step: TagRegistrationStep
} {
  const core = useCore()
  const { random } = useServices()
  const { haptics } = useUiServices()
  const [registration] = useState(() =>
    createTagRegistration(mode, random, () => {
      const status = core.status.getValue()
      return status.type === "ready" ? status.snapshot.keys : []
    })
  )
  const step = useStoreValue(registration.step)

  // Reader mode stays on in every step, or Android would dispatch a further tap as an intent.
  useTagListener(registration.handleTag)

  useEffect(() => {
    const effect = STEP_EFFECTS[step.type]
    if (effect) haptics.play(effect)
  }, [step, haptics])

  return { registration, step }
}
