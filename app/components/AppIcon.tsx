import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour"
import { type ReactElement, useEffect, useState } from "react"
import { Image, View } from "react-native"

import { useServices } from "@/hooks"

import { IconTile } from "./IconTile"

interface AppIconProps {
  packageName: string
  size?: number
}

/** Requests its image when it mounts, so a virtualised list loads only the visible icons. */
export function AppIcon({ packageName, size = 36 }: AppIconProps): ReactElement {
  const { installedApps } = useServices()
  const [icon, setIcon] = useState<{ packageName: string; uri: string | null } | null>(null)

  useEffect(() => {
    let isCurrent = true
    void installedApps
      .getIconUri(packageName)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setIcon({ packageName, uri })
      })
    return () => {
      isCurrent = false
    }
  }, [installedApps, packageName])

  const dimensions = { width: size, height: size }
  // A recycled list row holds the previous package's icon until the request resolves.
  if (icon?.packageName !== packageName) return <View style={dimensions} />
  if (icon.uri === null) return <IconTile icon={SquaresFourIcon} tone="neutral" size={size} />
  return (
    <Image
      aria-hidden
      source={{ uri: icon.uri }}
      fadeDuration={0}
      style={[dimensions, { borderRadius: size * 0.28 }]}
    />
  )
}
