import { type ReactElement, useEffect, useState } from "react"

const TOAST_DURATION_MS = 3500

export function Toast({ text }: { text: string }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])

  return isVisible ? <output className="toast">{text}</output> : null
}
