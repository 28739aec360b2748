export type DetectionMode = "usage" | "accessibility"

export interface AppSettings {
  statsEnabled: boolean
  detectionMode: DetectionMode
  onboardingDone: boolean
  /** The offer of a battery exemption after the first lock has been answered. */
  reliabilityOfferDone: boolean
}

export const DEFAULT_SETTINGS: AppSettings = {
  statsEnabled: true,
  detectionMode: "usage",
  onboardingDone: false,
  reliabilityOfferDone: false,
}
