import { uniqBy } from 'es-toolkit/array/uniqBy'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFormats } from '@/core/i18n'
import { space, useColors } from '@/core/theme'
import { Column, Icon } from '@/core/ui'
import { dayTicks } from './dayTicks'
import { Legend, type LegendEntry } from './Legend'
import { Lines } from './Lines'
import { Pinned } from './Pinned'
import {
  DASHES,
  type Mark,
  type Span,
  type Threshold,
  type TimePoint,
  type TimeSeries,
} from './timeSeries'
import { Upright, ValueOnTouch } from './ValueOnTouch'
import { useChartFrame } from './useChartFrame'
import { useSpokenSummary } from './useSpokenSummary'
import { valueAxis } from './valueAxis'

/** Keeps a dot or a mark at either end whole. */
const INSET = space.s

interface Props {
  /** Begins the summary that a screen reader speaks. */
  title: string
  /** Points and marks outside these two are left out. */
  from: Date
  to: Date
  series: TimeSeries[]
  thresholds?: Threshold[]
  marks?: Mark[]
  spans?: Span[]
  fromZero?: boolean
  formatValue(value: number): string
  /** What a touch on a point says, where its value alone is not enough. */
  describe?(point: TimePoint): string
}

export function TimeChart(props: Props): ReactNode {
  const { title, thresholds = [], spans = [], fromZero, formatValue } = props
  const { describe = ({ value }) => formatValue(value) } = props
  const colors = useColors()
  const formats = useFormats()

  const [from, to] = [props.from.getTime(), props.to.getTime()]
  const isShown = ({ at }: { at: string }): boolean =>
    Date.parse(at) >= from && Date.parse(at) <= to
  const marks = props.marks?.filter(isShown) ?? []
  const series = props.series
    .map((one) => ({ ...one, points: one.points.filter(isShown) }))
    .filter((one) => one.points.length > 0)
  const points = series.flatMap((one) => one.points)
  const values = [...points, ...thresholds.flatMap(({ steps }) => steps)].map(({ value }) => value)
  const axis = valueAxis(fromZero ? [0, ...values] : values, 2)
  const frame = useChartFrame(axis)
  const summary = useSpokenSummary(title, series, formatValue)

  const msPerPoint = Math.max(1, to - from) / (frame.plotWidth - INSET * 2)
  const xOf = (when: string | number | Date): number =>
    INSET + (new Date(when).getTime() - from) / msPerPoint

  const labelWidth = frame.widthOf([props.from, props.to].map(formats.dayAndMonth)) + space.l
  const lastLabelAt = to - (labelWidth / 2 - INSET * 2) * msPerPoint
  const ticks = dayTicks(from, lastLabelAt, Math.floor(frame.plotWidth / labelWidth))

  const legend: LegendEntry[] = [
    ...series.map(({ label, look, status, stroke }) => ({
      label,
      color: colors[status ?? 'action'],
      ...(stroke
        ? { dashes: DASHES[stroke] }
        : { shape: look === 'line' ? ('line' as const) : ('dot' as const) }),
    })),
    ...thresholds.map(({ label, status }) => ({
      label,
      color: colors[status],
      shape: 'line' as const,
    })),
    ...spans.map(({ label }) => ({ label, color: colors.selected, shape: 'bar' as const })),
    ...marks,
  ]

  return (
    <Column gap="s" accessible role="img" aria-label={summary}>
      <View>
        <ValueOnTouch points={points} frame={frame} xOf={xOf} describe={describe}>
          {marks.length > 0 && (
            <Pinned
              left={frame.axisWidth}
              items={marks.map(({ at, icon }) => ({
                x: xOf(at),
                content: <Icon of={icon} tone="inkSoft" size="iconSmall" />,
              }))}
            />
          )}
          {spans.map((span, index) => {
            const left = xOf(Math.max(from, span.from.getTime()))
            const width = Math.max(space.hair, xOf(Math.min(to, span.to.getTime())) - left)
            return (
              <Upright
                key={index}
                left={frame.axisWidth + left}
                width={width}
                color={colors.selected}
              />
            )
          })}
          {marks.map(({ at }, index) => (
            <Upright key={index} left={frame.axisWidth + xOf(at)} color={colors.selected} />
          ))}
          <Lines
            series={series}
            thresholds={thresholds}
            frame={frame}
            lowest={axis.lowest}
            xOf={xOf}
          />
        </ValueOnTouch>
        <Pinned
          left={frame.axisWidth}
          items={ticks.map((tick) => ({ x: xOf(tick), content: formats.dayAndMonth(tick) }))}
        />
      </View>
      <Legend entries={uniqBy(legend, ({ label }) => label)} />
    </Column>
  )
}
