import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { useEffect, useEffectEvent } from "react"

import type { TimePickerProps } from "@/runtime/services"

/**
 * The dialog runs in UTC: Hermes caches the local offset, and a local date can lack the chosen
 * time because of daylight saving.
 */
export function TimePicker({ initialTime, is24Hour, onConfirm, onCancel }: TimePickerProps): null {
  const confirmTime = useEffectEvent(onConfirm)
  const cancelDialog = useEffectEvent(onCancel)

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "time",
      value: new Date(`2000-01-01T${initialTime}:00Z`),
      timeZoneName: "UTC",
      is24Hour,
      onValueChange: (_event, date) => confirmTime(date.toISOString().slice(11, 16)),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    })
  })

  // Opening again on a later render would reset the time that the user has selected.
  useEffect(() => {
    openDialog()
    // dismiss rejects once the Activity is destroyed, which closes the dialog too.
    return () => void DateTimePickerAndroid.dismiss("time").catch(() => undefined)
  }, [])

  return null
}
