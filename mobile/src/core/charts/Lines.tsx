import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LineChart, type DataSet } from 'react-native-gifted-charts'
import { size, space, useColors } from '@/core/theme'
import { DASHES, stretchesOf, type Threshold, type TimeSeries } from './timeSeries'
import type { ChartFrame } from './useChartFrame'

interface Props {
  series: TimeSeries[]
  thresholds: Threshold[]
  frame: ChartFrame
  /** The value at the foot of the axis. */
  lowest: number
  xOf(time: number): number
}

export function Lines({ series, thresholds, frame, lowest, xOf }: Props): ReactNode {
  const colors = useColors()

  function thresholdLine({ steps, status }: Threshold): DataSet {
    const ends = [...steps.slice(1).map(({ at }) => xOf(Date.parse(at))), frame.plotWidth]
    return {
      data: steps.flatMap(({ value }, index) =>
        [ends[index - 1] ?? 0, ends[index]].map((x) => ({ x, value: value - lowest })),
      ),
      color: colors[status],
      thickness: size.edge,
      strokeDashArray: [space.xxs, space.xxs],
      hideDataPoints: true,
    }
  }

  // The library invents values for a gap, so each unbroken stretch is a line of its own.
  function seriesLines(one: TimeSeries): DataSet[] {
    const color = colors[one.status ?? 'action']
    return stretchesOf(one.points).map((stretch) => ({
      data: stretch.map(({ time, value }) => ({
        x: xOf(time),
        value: Math.max(0, value - lowest),
      })),
      color: one.look === 'dots' ? 'transparent' : color,
      thickness: space.hair,
      strokeDashArray: one.stroke && DASHES[one.stroke],
      hideDataPoints: one.look === 'line' && stretch.length > 1,
      dataPointsColor: color,
      dataPointsRadius: one.look === 'line' ? space.hair : space.xxs,
    }))
  }

  const lines = [...thresholds.map(thresholdLine), ...series.flatMap(seriesLines)]
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <LineChart
        {...frame.look}
        dataSet={lines}
        // It sizes its canvas by this, even for points that have an `x`.
        spacing={frame.plotWidth / Math.max(1, ...lines.map(({ data }) => data.length))}
        initialSpacing={0}
        overflowBottom={space.xxs}
        xOffset={0}
        xScale={1}
      />
    </View>
  )
}
