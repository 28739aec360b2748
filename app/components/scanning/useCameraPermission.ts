import { useEffect, useState } from "react"

import { usePermissionActions, usePermissionStatus } from "@/hooks"

/** Shows the system dialog once per mount if the permission is missing. */
export function useCameraPermission(): "granted" | "requesting" | "denied" {
  const isGranted = usePermissionStatus().camera
  const { requestPermission } = usePermissionActions()
  const [isAnswered, setIsAnswered] = useState(false)

  useEffect(() => {
    if (isGranted || isAnswered) return
    void requestPermission("camera").then(() => setIsAnswered(true))
  }, [isGranted, isAnswered, requestPermission])

  if (isGranted) return "granted"
  return isAnswered ? "denied" : "requesting"
}
