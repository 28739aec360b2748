import { useEffect, useState } from "react"

/** Becomes true `timeoutMs` of real time after the component mounts. */
export function useHasTimedOut(timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs)
    return () => clearTimeout(timer)
  }, [timeoutMs])

  return hasTimedOut
}
