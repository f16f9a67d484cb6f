import { minBy } from 'es-toolkit/array/minBy'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFormats } from '@/core/i18n'
import { space, useColors } from '@/core/theme'
import { Text } from '@/core/ui'
import type { TimePoint } from './timeSeries'
import { TouchArea } from './TouchArea'
import { PLOT_HEIGHT, type ChartFrame } from './useChartFrame'
import { useText } from './useText'

interface Props {
  points: TimePoint[]
  frame: ChartFrame
  xOf(at: string): number
  describe(point: TimePoint): string
  /** The plot, which is not drawn again as the finger moves. */
  children: ReactNode
}

export function ValueOnTouch({ points, frame, xOf, describe, children }: Props): ReactNode {
  const t = useText()
  const colors = useColors()
  const formats = useFormats()
  const [x, setX] = useState<number>()
  const touched = x === undefined ? undefined : minBy(points, ({ at }) => Math.abs(xOf(at) - x))

  return (
    <>
      <Text kind="label" tone={touched ? 'ink' : 'inkQuiet'}>
        {touched
          ? `${describe(touched)} · ${formats.day(touched.at)} ${formats.time(touched.at)}`
          : t('touch')}
      </Text>
      <View onLayout={frame.onLayout} style={{ marginTop: space.s }}>
        {children}
        {touched && <Upright left={frame.axisWidth + xOf(touched.at)} color={colors.ink} />}
        <TouchArea frame={frame} onTouch={setX} />
      </View>
    </>
  )
}

interface UprightProps {
  left: number
  width?: number
  color: string
}

export function Upright({ left, width = 1, color }: UprightProps): ReactNode {
  const line = { width, height: PLOT_HEIGHT + space.m, backgroundColor: color }
  return <View style={{ position: 'absolute', left, bottom: 0, ...line }} />
}
