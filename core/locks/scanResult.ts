import type { Profile } from "../profiles/profile"

/** What the user asked for before scanning. "toggle" accepts any key. */
export type ScanIntent =
  { type: "toggle" } | { type: "lock"; profileId: string } | { type: "unlock"; profileId: string }

export type ScanResult =
  | { type: "locked"; profile: Profile }
  /** Every active profile that uses the key. Empty if the requested lock had already ended. */
  | { type: "unlocked"; profiles: Profile[] }
  /** Several idle profiles use the key. */
  | { type: "choiceRequired"; keyId: string }
  /** The lock would have no end time, and no emergency unlock remains. */
  | { type: "confirmationRequired"; keyId: string; profile: Profile }
  /** The scan is not the key of the profile in the intent. */
  | { type: "wrongKey" }
  /** The scan matches no stored key. */
  | { type: "unknownKey" }
  /** No profile uses the key. */
  | { type: "unusedKey" }
  | { type: "profileHasNoApps"; profile: Profile }
  /** A repeat of a scan that was just handled. */
  | { type: "ignored" }
