import { useNavigation } from "@react-navigation/native"
import { ScanIcon } from "phosphor-react-native/src/icons/Scan"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components"
import { useLockNavigation } from "@/components/locks/useLockNavigation"
import { usePermissionStatus } from "@/hooks"
import type { ActiveLock } from "core/locks/activeLocks"
import { canEnforceLocks } from "core/permissions/blockingReadiness"
import type { Profile } from "core/profiles/profile"

interface ScanButtonProps {
  profiles: Profile[]
  locks: ActiveLock[]
}

/** Opens the reader for the key of the oldest lock or, without one, of the first profile. */
export function ScanButton({ profiles, locks }: ScanButtonProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { openScanner } = useLockNavigation()
  const permissionStatus = usePermissionStatus()

  function handlePress(): void {
    const hasKey = ({ keyId }: Profile): boolean => keyId !== null
    const lockedProfile = locks.map(({ profile }) => profile).find(hasKey)
    if (!lockedProfile && !canEnforceLocks(permissionStatus)) return navigation.navigate("Setup")
    const method = (lockedProfile ?? profiles.find(hasKey))?.method
    openScanner(method === "nfc" ? "nfc" : "qr", { type: "toggle" })
  }

  return <Button label={t("home.scan")} icon={ScanIcon} onPress={handlePress} />
}
