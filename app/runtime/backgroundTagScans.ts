import { i18n } from "@/i18n/i18n"
import { CommandError } from "core/commandError"
import type { ScanResult } from "core/locks/scanResult"
import { APPLICATION_ID, type TagScanEvent } from "core/ports/blocker"

import type { AppRuntime } from "./appRuntime"

const CHOOSER_NOTIFICATION_ID = "profile-chooser"

type Runtime = Pick<AppRuntime, "services" | "core" | "permissionStatus" | "requestedAction">

/** A failed toggle is acknowledged too: retrying it later would surprise the user. */
export async function handleTagScanEvent(runtime: Runtime, event: TagScanEvent): Promise<void> {
  const { blocker, toaster } = runtime.services
  try {
    await presentScanResult(runtime, await runtime.core.applyTagScanEvent(event))
  } catch (error) {
    if (!(error instanceof CommandError)) throw error
    toaster.show(i18n.t(`errors.${error.code}`))
  } finally {
    await blocker.acknowledgeEvents([event.id])
  }
}

async function presentScanResult(runtime: Runtime, result: ScanResult): Promise<void> {
  const { notifier, toaster } = runtime.services
  switch (result.type) {
    case "locked":
      toaster.show(i18n.t("background.locked", { name: result.profile.name }))
      return notifier.cancel(CHOOSER_NOTIFICATION_ID)
    case "unlocked": {
      const names = result.profiles.map(({ name }) => name).join(", ")
      toaster.show(i18n.t("background.unlocked", { names, count: result.profiles.length }))
      return notifier.cancel(CHOOSER_NOTIFICATION_ID)
    }
    case "choiceRequired":
      return offerChooser(runtime, result.keyId, {
        title: i18n.t("background.chooserTitle"),
        body: i18n.t("background.chooserBody"),
      })
    case "confirmationRequired":
      return offerChooser(runtime, result.keyId, {
        title: i18n.t("background.confirmationTitle", { name: result.profile.name }),
        body: i18n.t("background.confirmationBody"),
      })
    case "unusedKey":
      return toaster.show(i18n.t("background.unusedKey"))
    case "profileHasNoApps":
      return toaster.show(i18n.t("background.profileHasNoApps", { name: result.profile.name }))
    // Bank and transit cards reach this app too, so an unknown tag gets no message.
    case "unknownKey":
    case "wrongKey":
    case "ignored":
      return
  }
}

async function offerChooser(
  { services, permissionStatus, requestedAction }: Runtime,
  keyId: string,
  text: { title: string; body: string }
): Promise<void> {
  const action = { type: "chooseProfile", keyId } as const
  if (permissionStatus.getValue()?.notifications) {
    await services.notifier.show(CHOOSER_NOTIFICATION_ID, text.title, text.body, action)
  } else {
    requestedAction.setValue(action)
    services.blocker.openApp(APPLICATION_ID)
  }
}
