import Config from "react-native-config"

import type { AppConfig } from "@/config/appConfig"

/** An empty value, as in a copy of .env.example, counts as missing. */
export function readAppConfig(): AppConfig {
  return {
    // react-native-config exposes every BuildConfig field, including Gradle's versionName.
    versionName: Config.VERSION_NAME ?? "",
    apiUrl: Config.API_URL || null,
    sentryDsn: Config.SENTRY_DSN || null,
    supportEmail: Config.SUPPORT_EMAIL || null,
    refillPublicKey: Config.REFILL_PUBLIC_KEY || null,
  }
}
