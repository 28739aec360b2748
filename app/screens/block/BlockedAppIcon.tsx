import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { LockKeyOpenIcon } from "phosphor-react-native/src/icons/LockKeyOpen"
import type { ReactElement } from "react"
import { View } from "react-native"

import { AppIcon, Icon, IconTile, Rings } from "@/components"
import { FittedSquare } from "@/components/locks/FittedSquare"
import { createStyleHook, radii } from "@/theme"

import type { BlockedApp } from "./useBlockedApp"

const MIN_ICON_SIZE = 48

export function BlockedAppIcon({ app }: { app: BlockedApp }): ReactElement {
  const styles = useStyles()
  const isBlocked = app.locks.length > 0

  function renderIcon(size: number): ReactElement {
    const iconSize = Math.max(MIN_ICON_SIZE, Math.round(size / 4))
    // Yoga resolves a percentage offset against the available width instead of the icon's width.
    const badgeOffset = -iconSize / 5
    return (
      <Rings size={size} innerSize={iconSize * 1.7} ringCount={size < 4 * MIN_ICON_SIZE ? 2 : 4}>
        <View>
          <View style={isBlocked && !app.isSystemSettings && styles.dimmed}>
            {app.isSystemSettings ? (
              <IconTile icon={GearSixIcon} tone="neutral" size={iconSize} />
            ) : (
              <AppIcon packageName={app.packageName} size={iconSize} />
            )}
          </View>
          <View
            style={[
              styles.badge,
              { padding: iconSize / 10, right: badgeOffset, bottom: badgeOffset },
            ]}
          >
            <Icon
              icon={isBlocked ? LockKeyIcon : LockKeyOpenIcon}
              size={iconSize / 4}
              color="onPrimary"
              weight="fill"
            />
          </View>
        </View>
      </Rings>
    )
  }

  return (
    <FittedSquare minSize={104} maxSize={300}>
      {renderIcon}
    </FittedSquare>
  )
}

const useStyles = createStyleHook((colors) => ({
  dimmed: { opacity: 0.55 },
  badge: {
    position: "absolute",
    borderWidth: 3,
    borderColor: colors.primaryTint,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}))
