import type { ReactNode } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'

interface Props {
  width: number
  height: number
  /** The width of the photo itself. */
  pixelsWide: number
  children: ReactNode
}

/**
 * Keeps a photo sharp when it is zoomed. A phone draws images and shapes only as finely as their
 * view is large, so this lays them out as large as the photo, and shrinks the result to fit.
 */
export function FullDetail({ width, height, pixelsWide, children }: Props): ReactNode {
  if (width === 0) return null
  const scale = Math.min(1, (width * PixelRatio.get()) / pixelsWide)
  const enlarged = { width: width / scale, height: height / scale, transform: [{ scale }] }
  return (
    <View style={{ width, height }}>
      <View style={[styles.corner, enlarged]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
})
