import { useCallback, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { CommandError, type CommandErrorCode } from "core/commandError"

import { useServices } from "./useRuntime"

interface CommandRunner {
  /** Resolves to whether `command` succeeded. Ignores a call while another is running. */
  runCommand: (command: () => Promise<unknown>) => Promise<boolean>
  isBusy: boolean
  /** The translated error of the last command. */
  errorMessage: string | null
  clearError: () => void
}

export function useCommand(): CommandRunner {
  const { t } = useTranslation()
  const { reportError } = useServices()
  const [isBusy, setIsBusy] = useState(false)
  const [errorCode, setErrorCode] = useState<CommandErrorCode | "unexpected" | null>(null)
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false)

  const runCommand = useCallback(
    async (command: () => Promise<unknown>) => {
      if (isRunningRef.current) return false
      isRunningRef.current = true
      setIsBusy(true)
      setErrorCode(null)
      try {
        await command()
        return true
      } catch (error) {
        if (!(error instanceof CommandError)) reportError(error)
        setErrorCode(error instanceof CommandError ? error.code : "unexpected")
        return false
      } finally {
        isRunningRef.current = false
        setIsBusy(false)
      }
    },
    [reportError]
  )
  const clearError = useCallback(() => setErrorCode(null), [])

  return { runCommand, isBusy, errorMessage: errorCode && t(`errors.${errorCode}`), clearError }
}
