import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { BarChart as Bars } from 'react-native-gifted-charts'
import { corner, space, useColors } from '@/core/theme'
import { Column, Text } from '@/core/ui'
import { Legend } from './Legend'
import { Pinned } from './Pinned'
import { TouchArea } from './TouchArea'
import { PLOT_HEIGHT, PLOT_TOP, useChartFrame } from './useChartFrame'
import { useText } from './useText'
import { valueAxis } from './valueAxis'

export interface BarSeries {
  label: string
  /** One for each category, zero or more, in the unit that the keeper reads. */
  values: number[]
}

interface Props {
  /** Begins the summary that a screen reader speaks. */
  title: string
  categories: string[]
  series: BarSeries
  /** Drawn quietly before each bar, as last year is beside this one. */
  comparedWith?: BarSeries
  formatValue(value: number): string
}

export function BarChart(props: Props): ReactNode {
  const { title, categories, series, comparedWith, formatValue } = props
  const t = useText()
  const colors = useColors()
  const [touched, setTouched] = useState(-1)
  const all = [
    ...(comparedWith ? [{ ...comparedWith, color: `${colors.inkQuiet}99` }] : []),
    { ...series, color: colors.action },
  ]
  const frame = useChartFrame(valueAxis([0, ...all.flatMap(({ values }) => values)], 4))

  const slot = frame.plotWidth / categories.length
  const barWidth = Math.min(space.wide, (slot * 0.7) / all.length)
  const gap = slot - barWidth * all.length
  const bars = categories.flatMap((_category, index) =>
    all.map(({ values, color }, place) => ({
      value: values[index] ?? 0,
      frontColor: color,
      spacing: place === all.length - 1 ? gap : 0,
    })),
  )
  // An empty bar, since the library sets `initialSpacing` on two views, one inside the other.
  const margin = { value: 0, barWidth: gap / 2, spacing: 0 }
  const everyNth = Math.ceil(frame.widthOf(categories) / slot)
  const labels = categories
    .map((content, index) => ({ content, x: (index + 0.5) * slot }))
    .filter((_label, index) => index % everyNth === 0)
  const sentences = categories.map((category, index) => {
    const amounts = all.map(({ label, values }) => `${label}: ${formatValue(values[index] ?? 0)}`)
    return [category, ...amounts].join(' · ')
  })

  return (
    <Column gap="s" accessible role="img" aria-label={[title, ...sentences].join('. ')}>
      <Text kind="label" tone={sentences[touched] ? 'ink' : 'inkQuiet'}>
        {sentences[touched] ?? t('touch')}
      </Text>
      <View onLayout={frame.onLayout}>
        {sentences[touched] && (
          <View
            style={{
              position: 'absolute',
              left: frame.axisWidth + touched * slot,
              width: slot,
              height: PLOT_TOP + PLOT_HEIGHT,
              borderRadius: corner.s,
              backgroundColor: colors.raised,
            }}
          />
        )}
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Bars
            {...frame.look}
            data={[margin, ...bars]}
            barWidth={barWidth}
            initialSpacing={0}
            barBorderTopLeftRadius={space.hair}
            barBorderTopRightRadius={space.hair}
            disablePress
          />
        </View>
        <Pinned left={frame.axisWidth} items={labels} />
        <TouchArea frame={frame} onTouch={(x) => setTouched(Math.floor(x / slot))} />
      </View>
      <Legend entries={all.map(({ label, color }) => ({ label, color, shape: 'bar' }))} />
    </Column>
  )
}
