import { type PropsWithChildren, type ReactNode, useSyncExternalStore } from "react"
import { useTranslation } from "react-i18next"

import { useCommand, useRuntime } from "@/hooks"

import { FailureScreen } from "./FailureScreen"
import { LoadingScreen } from "./LoadingScreen"

/** Renders `children` once core has opened its storage. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { runCommand, isBusy } = useCommand()
  const storageState = useSyncExternalStore(runtime.core.status.subscribe, () => {
    const status = runtime.core.status.getValue()
    return status.type === "failed" ? status.errorCode : status.type
  })

  if (storageState === "ready") return children
  if (storageState === "loading") return <LoadingScreen />

  const cause =
    storageState === "storageFull" || storageState === "databaseTooNew" ? storageState : "unknown"
  return (
    <FailureScreen
      title={t("startup.storageError.title")}
      description={t(`startup.storageError.causes.${cause}`)}
      isRetrying={isBusy}
      onRetry={() => void runCommand(() => runtime.synchronize())}
    />
  )
}
