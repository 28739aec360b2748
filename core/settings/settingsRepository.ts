import { DEFAULT_SETTINGS, type AppSettings } from "./appSettings"
import type { KeyValueStore } from "../ports/keyValueStore"

const STORAGE_KEY = "settings"

export async function loadSettings(store: KeyValueStore): Promise<AppSettings> {
  const json = await store.getItem(STORAGE_KEY)
  try {
    return { ...DEFAULT_SETTINGS, ...JSON.parse(json ?? "{}") }
  } catch {
    // Corrupt settings must not prevent an unlock. The user may have turned statistics off.
    return { ...DEFAULT_SETTINGS, statsEnabled: false }
  }
}

export async function saveSettings(store: KeyValueStore, settings: AppSettings): Promise<void> {
  await store.setItem(STORAGE_KEY, JSON.stringify(settings))
}
