import type { ReactElement } from "react"

import { createAppIconUri } from "../simulator/appIcons"

export function AppIcon(props: { packageName: string; size: number }): ReactElement {
  const { packageName, size } = props
  return <img src={createAppIconUri(packageName)} alt="" width={size} height={size} />
}
