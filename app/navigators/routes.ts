import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { KeyType } from "core/keys/unlockKey"
import type { ScanIntent } from "core/locks/scanResult"
import type { BlockingMode } from "core/profiles/profile"

export type RouteParameters = {
  Setup: undefined
  Home: undefined
  History: undefined
  Emergency: { scannedRefillCode?: string } | undefined
  RefillScanner: undefined
  Settings: undefined
  Keys: undefined
  Reliability: undefined

  /** The app picker and the key screens return their result in the optional parameters. */
  ProfileEditor:
    { profileId?: string; selectedPackages?: string[]; selectedKeyId?: string } | undefined
  AppPicker: {
    blockingMode: BlockingMode
    selectedPackages: string[]
    /** The stored list of a locked profile, which the selection must not weaken. */
    lockedPackages: string[] | null
  }
  KeySetup: { keyType: KeyType; selectedKeyId: string | null }
  TagSetup: { mode: "write" | "existing" }
  CodeGenerator: undefined
  CodeSetup: undefined

  Scanner: { intent: ScanIntent }
  TagSheet: { intent: ScanIntent }
  /** `profileId` skips the choice, for a lock that only needs its confirmation. */
  ProfileChooser: { keyId: string; profileId?: string }
  Hold: { profileId: string }
  Block: { packageName: string; requestId: string; isUnlockRequested: boolean }
}

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParameters {}
  }
}
