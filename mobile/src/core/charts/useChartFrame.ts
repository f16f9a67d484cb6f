import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts'
import { useFormats } from '@/core/i18n'
import { space, textStyles, useColors } from '@/core/theme'
import type { ValueAxis } from './valueAxis'

export const PLOT_HEIGHT = space.huge * 3
export const PLOT_TOP = space.gap

const LETTER_WIDTH = textStyles.caption.fontSize * 0.65

export interface ChartFrame {
  onLayout(event: LayoutChangeEvent): void
  axisWidth: number
  plotWidth: number
  /** The room that the longest of some labels needs. */
  widthOf(labels: string[]): number
  /** The size, value axis and rules, as the library's charts take them. */
  look: Omit<LineChartPropsType & BarChartPropsType, 'data'>
}

export function useChartFrame({ lowest, highest, ticks }: ValueAxis): ChartFrame {
  const colors = useColors()
  const formats = useFormats()
  const window = useWindowDimensions()
  // A card's width on a page, until the chart has been measured.
  const [width, setWidth] = useState(window.width - space.l * 4)

  function widthOf(labels: string[]): number {
    const letters = Math.max(...labels.map((label) => label.length))
    return Math.ceil(letters * LETTER_WIDTH * window.fontScale) + space.s
  }
  const labels = ticks.map((tick) => formats.number(tick))
  const axisWidth = widthOf(labels)
  const plotWidth = width - axisWidth

  return {
    onLayout({ nativeEvent }) {
      // A screen under another is measured as empty.
      if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width)
    },
    axisWidth,
    plotWidth,
    widthOf,
    look: {
      width: plotWidth,
      height: PLOT_HEIGHT,
      maxValue: highest - lowest,
      noOfSections: ticks.length - 1,
      disableScroll: true,
      endSpacing: 0,
      yAxisLabelTexts: labels,
      yAxisLabelWidth: axisWidth,
      yAxisTextStyle: { ...textStyles.caption, color: colors.inkQuiet },
      yAxisExtraHeight: PLOT_TOP,
      yAxisThickness: 0,
      xAxisColor: colors.selected,
      xAxisLabelsHeight: 0,
      rulesType: 'solid',
      rulesColor: colors.raised,
    },
  }
}
