import { Children, isValidElement, type ReactElement, type ReactNode } from "react"
import { View, type ViewProps } from "react-native"

import { createStyleHook, radii, spacing } from "@/theme"

/** A card with an inset divider between its direct children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  )
}

interface RowGroupItemProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One slice of a RowGroup, for virtualised lists. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}))
