import type { PropsWithChildren, ReactElement } from "react"
import Animated, { FadeIn, FadeOut, LinearTransition } from "react-native-reanimated"

import { useIsScreenActive } from "@/hooks"
import { durationsMs } from "@/theme"

// Most locks start or end while Home is covered or the Activity is paused. Android applies no
// animation frame then, so a transition would leave a card transparent or out of date on return.
const FADE = {
  entering: FadeIn.duration(durationsMs.long),
  exiting: FadeOut.duration(durationsMs.short),
}
const MOVEMENT = { layout: LinearTransition.duration(durationsMs.long) }

/** Fades in and out while the screen is active. */
export function FadeTransition({ children }: PropsWithChildren): ReactElement {
  const isActive = useIsScreenActive()
  return <Animated.View {...(isActive && FADE)}>{children}</Animated.View>
}

/** Slides to its new position while the screen is active. */
export function MoveTransition({ children }: PropsWithChildren): ReactElement {
  const isActive = useIsScreenActive()
  return <Animated.View {...(isActive && MOVEMENT)}>{children}</Animated.View>
}
