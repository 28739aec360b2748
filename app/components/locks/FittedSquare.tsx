import { type ReactElement, type ReactNode, useState } from "react"
import { type LayoutChangeEvent, StyleSheet, View } from "react-native"

interface FittedSquareProps {
  minSize: number
  maxSize: number
  children: (size: number) => ReactNode
}

/** Takes the height that its column has left, and draws the largest square that fits in it. */
export function FittedSquare({ minSize, maxSize, children }: FittedSquareProps): ReactElement {
  const [size, setSize] = useState<number | null>(null)

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size.
    if (layout.width > 0) setSize(Math.floor(Math.min(layout.width, layout.height)))
  }

  return (
    <View style={[styles.area, { minHeight: minSize, maxHeight: maxSize }]} onLayout={updateSize}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {size !== null && children(size)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignSelf: "stretch" },
  content: { alignItems: "center", justifyContent: "center" },
})
