import { useTranslation } from "react-i18next"

import { getListedPackages, type Profile } from "core/profiles/profile"

/** "9 apps", or "All apps except 3" for an allow list. */
export function useAppSummary(profile: Profile): string {
  const { t } = useTranslation()
  const count = getListedPackages(profile).length
  if (profile.blockingMode === "blockList") return t("common.appCount", { count })
  return count === 0 ? t("home.allApps") : t("home.allAppsExcept", { count })
}
