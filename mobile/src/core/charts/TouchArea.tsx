import type { ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import type { ChartFrame } from './useChartFrame'

interface Props {
  frame: ChartFrame
  /** Takes the finger's distance from the plot's left edge. */
  onTouch(x: number): void
}

/** Covers the plot, so that a glove need not hit a point or a thin bar. */
export function TouchArea({ frame, onTouch }: Props): ReactNode {
  const follow = (event: GestureResponderEvent): void => onTouch(event.nativeEvent.locationX)
  return (
    <View
      style={[StyleSheet.absoluteFill, { left: frame.axisWidth }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
    />
  )
}
