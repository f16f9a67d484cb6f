import { TABLE_COLUMNS } from '@broodbook/domain/figures'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { spansApiaries } from '@/core/hives'
import { size, space, textStyles } from '@/core/theme'
import type { Yard } from './useYard'

/** The longest heading needs this much. */
const COLUMN_WIDTH = 41
const LETTER_WIDTH = textStyles.strong.fontSize * 0.56
const LEAST_LETTERS = { hive: 5, apiary: 8 }

/** What the head and the rows share, so that their columns line up. */
export interface TableShape {
  namesApiary: boolean
  /** The name has a line of its own, above the figures. */
  isStacked: boolean
  /** With very large text, the figures take two lines, and so each needs its own label. */
  wraps: boolean
  row: ViewStyle
  name: ViewStyle
  cell: ViewStyle
}

export function useTableShape({ hives, ticking }: Yard): TableShape {
  const { width, fontScale } = useWindowDimensions()
  const namesApiary = spansApiaries(hives)
  const letters = Math.max(
    LEAST_LETTERS[namesApiary ? 'apiary' : 'hive'],
    ...hives.map(({ name }) => name.length),
  )
  const nameWidth = letters * LETTER_WIDTH * fontScale
  const tickWidth = size.iconLarge + space.xxs
  const rowWidth = width - space.l * 2 - space.m - space.xxs
  const spare = rowWidth - TABLE_COLUMNS.length * COLUMN_WIDTH * fontScale
  const isStacked = spare < nameWidth + tickWidth
  const wraps = spare < 0
  // Under a name, a cell needs a width of its own, or it would still fit on the name's line.
  const stackedBasis = wraps ? '33%' : '16%'

  return {
    namesApiary,
    isStacked,
    wraps,
    row: {
      minHeight: size.touch,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      paddingLeft: space.m,
      paddingRight: space.xxs,
    },
    name: { width: isStacked ? '100%' : nameWidth + (ticking.isOn ? tickWidth : 0) },
    cell: { flexGrow: 1, flexBasis: isStacked ? stackedBasis : 0, alignItems: 'center' },
  }
}
