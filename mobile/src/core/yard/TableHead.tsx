import { nextOrder, TABLE_COLUMNS, type TableColumn } from '@broodbook/domain/figures'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { corner, size, space, useColors } from '@/core/theme'
import { Icon, Text, Touchable } from '@/core/ui'
import type { TableShape } from './useTableShape'
import { useText } from './useText'
import type { Yard } from './useYard'

interface Props {
  yard: Yard
  shape: TableShape
}

export function TableHead({ yard, shape }: Props): ReactNode {
  // Where it costs a line, it is there only to undo another order.
  const hasNameHeading = !shape.isStacked || yard.order !== null
  return (
    <View style={[shape.row, styles.head, { backgroundColor: useColors().card }]}>
      {hasNameHeading && <NameHeading yard={yard} shape={shape} />}
      {TABLE_COLUMNS.map((column) => (
        <Heading key={column} column={column} yard={yard} shape={shape} />
      ))}
    </View>
  )
}

function NameHeading({ yard, shape }: Props): ReactNode {
  const t = useText()
  const hive = useTerms()('record.hive')
  return (
    <Touchable
      aria-label={t('sortBy', { column: hive })}
      aria-selected={!yard.order}
      onPress={() => yard.setOrder(null)}
      style={[shape.name, styles.heading]}
    >
      <Text kind="caption" tone={yard.order ? 'inkQuiet' : 'ink'}>
        {hive}
      </Text>
      <Icon
        of={yard.order ? ChevronsUpDown : ArrowUp}
        tone={yard.order ? 'inkQuiet' : 'ink'}
        size="iconSmall"
      />
    </Touchable>
  )
}

function Heading({
  column,
  yard: { order, setOrder },
  shape,
}: Props & { column: TableColumn }): ReactNode {
  const t = useText()
  const term = useTerms()
  const { unitWeight } = usePreferences()
  const isSorted = order?.by === column
  const sortBy = t('sortBy', { column: term(`figure.${column}`) })
  const arrow = order?.descending ? ArrowDown : ArrowUp
  const tone = isSorted ? 'ink' : 'inkQuiet'
  return (
    <Touchable
      aria-label={
        isSorted ? `${sortBy}, ${t(order.descending ? 'descending' : 'ascending')}` : sortBy
      }
      aria-selected={isSorted}
      onPress={() => setOrder(nextOrder(order, column))}
      style={[shape.cell, styles.heading]}
    >
      <Text kind="caption" tone={tone}>
        {column === 'weightKg' ? unitWeight : term(`columnHead.${column}`)}
      </Text>
      <Icon of={isSorted ? arrow : ChevronsUpDown} tone={tone} size="iconSmall" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  head: { borderTopLeftRadius: corner.l, borderTopRightRadius: corner.l, paddingTop: space.xxs },
  heading: { minHeight: size.touch, justifyContent: 'center', borderRadius: corner.s },
})
