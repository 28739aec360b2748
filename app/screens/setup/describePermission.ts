import { i18n } from "@/i18n/i18n"

export function describePermission(isGranted: boolean): { label: string; isGranted: boolean } {
  return { label: isGranted ? i18n.t("setup.granted") : i18n.t("setup.missing"), isGranted }
}
