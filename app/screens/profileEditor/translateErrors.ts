import type { TFunction } from "i18next"

import {
  MAX_NAME_LENGTH,
  MAX_PACKAGE_COUNT_PER_PROFILE,
  MAX_REMINDER_LENGTH,
  MAX_SCHEDULE_COUNT_PER_PROFILE,
} from "core/limits"
import type { UnlockMethod } from "core/profiles/profile"
import type { ProfileErrors } from "core/profiles/validateProfile"

export type FieldName = keyof ProfileErrors

export type ErrorMessages = Record<FieldName, string | undefined>

export function translateErrors(
  errors: ProfileErrors,
  method: UnlockMethod,
  t: TFunction
): ErrorMessages {
  function translateError<Code extends string>(
    code: Code | "locked" | undefined,
    getMessage: (code: Code) => string
  ): string | undefined {
    if (code === undefined) return undefined
    return code === "locked" ? t("profileEditor.errors.locked") : getMessage(code)
  }

  return {
    name: errors.name && t(`profileEditor.errors.name.${errors.name}`, { limit: MAX_NAME_LENGTH }),
    apps: translateError<"empty" | "tooMany">(errors.apps, (code) =>
      t(`profileEditor.errors.apps.${code}`, { limit: MAX_PACKAGE_COUNT_PER_PROFILE })
    ),
    method: errors.method && t("profileEditor.errors.locked"),
    key: translateError(errors.key, () =>
      t(`profileEditor.errors.key.${method === "nfc" ? "nfc" : "qr"}`)
    ),
    autoEndMinutes: translateError(errors.autoEndMinutes, () =>
      t("profileEditor.errors.autoEndMinutes")
    ),
    schedules: translateError<"invalid" | "tooMany">(errors.schedules, (code) =>
      t(`profileEditor.errors.schedules.${code}`, { limit: MAX_SCHEDULE_COUNT_PER_PROFILE })
    ),
    isStrict: errors.isStrict && t("profileEditor.errors.locked"),
    suspensionPolicy: translateError(errors.suspensionPolicy, () =>
      t("profileEditor.errors.suspensionPolicy")
    ),
    blockingMode: errors.blockingMode && t("profileEditor.errors.locked"),
    reminderText:
      errors.reminderText && t("profileEditor.errors.reminderText", { limit: MAX_REMINDER_LENGTH }),
  }
}
