import { type RefObject, useCallback, useEffect, useRef, useState } from "react"
import type { ScrollView, View } from "react-native"

import type { ProfileErrors } from "core/profiles/validateProfile"

import type { FieldName } from "./translateErrors"

/** Returns the ref for the view that contains `fields`. Only the first invalid one gets a ref. */
export type GetFieldRef = (...fields: FieldName[]) => RefObject<View | null> | undefined

interface FormScrolling {
  scrollViewRef: RefObject<ScrollView | null>
  /** For the view that wraps the scroll view's content. */
  contentRef: RefObject<View | null>
  getFieldRef: GetFieldRef
  scrollToView: (view: View | null) => void
  /** Scrolls after the next render, which shows the errors. */
  scrollToFirstError: () => void
}

const FIELDS_IN_SCREEN_ORDER: FieldName[] = [
  "name",
  "apps",
  "method",
  "key",
  "autoEndMinutes",
  "schedules",
  "isStrict",
  "suspensionPolicy",
  "blockingMode",
  "reminderText",
]

export function useFormScrolling(errors: ProfileErrors): FormScrolling {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const invalidFieldRef = useRef<View>(null)
  const [requestCount, setRequestCount] = useState(0)
  const firstInvalidField = FIELDS_IN_SCREEN_ORDER.find((field) => errors[field])

  const scrollToView = useCallback((view: View | null) => {
    if (!view || !contentRef.current) return
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top })
    )
  }, [])

  useEffect(() => {
    if (requestCount > 0) scrollToView(invalidFieldRef.current)
  }, [requestCount, scrollToView])

  return {
    scrollViewRef,
    contentRef,
    getFieldRef: (...fields) =>
      firstInvalidField && fields.includes(firstInvalidField) ? invalidFieldRef : undefined,
    scrollToView,
    scrollToFirstError: () => setRequestCount((count) => count + 1),
  }
}
