import { FRESH_FOR_DAYS } from '@broodbook/domain/figures'
import { chunk } from 'es-toolkit/array/chunk'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/core/theme'
import { List, Loaded, SectionTitle, Text } from '@/core/ui'
import { TableHead } from './TableHead'
import { TableRow } from './TableRow'
import { useTableShape } from './useTableShape'
import { useText } from './useText'
import type { Yard, YardHive } from './useYard'

type Item = { key: string } & (
  | { kind: 'head' | 'legend' | 'goneTitle' }
  | { kind: 'row'; hive: YardHive }
  | { kind: 'cards'; hives: YardHive[] }
)

interface Props {
  yard: Yard
  /** How many cards stand side by side, when it is no table. */
  cardsInRow: number
  renderCards(hives: YardHive[]): ReactNode
  header?: ReactNode
  empty: ReactNode
  footer?: ReactNode
}

const HEAD_STICKS = [0]

function tableOf(hives: YardHive[]): Item[] {
  const rows = hives.map((hive): Item => ({ key: `row ${hive.id}`, kind: 'row', hive }))
  return [{ key: 'head', kind: 'head' }, ...rows, { key: 'legend', kind: 'legend' }]
}

function cardsOf(hives: YardHive[], inRow: number): Item[] {
  return chunk(hives, inRow).map((row) => ({
    key: row.map(({ id }) => id).join(),
    kind: 'cards',
    hives: row,
  }))
}

/** A yard's hives, as cards or as the table. */
export function YardList({ yard, cardsInRow, renderCards, ...list }: Props): ReactNode {
  const t = useText()
  const shape = useTableShape(yard)
  const { hives, gone, ticking } = yard
  const hasTable = yard.isTable && hives.length > 0
  const items = hasTable ? tableOf(hives) : cardsOf(hives, cardsInRow)
  if (gone.length > 0) items.push({ key: 'gone', kind: 'goneTitle' }, ...cardsOf(gone, cardsInRow))

  function render(item: Item): ReactNode {
    switch (item.kind) {
      case 'head':
        return <TableHead yard={yard} shape={shape} />
      case 'row':
        return (
          <TableRow
            hive={item.hive}
            shape={shape}
            isLast={item.hive.id === hives.at(-1)?.id}
            {...ticking.controlOf(item.hive)}
          />
        )
      case 'legend':
        return (
          <Text kind="small" tone="inkQuiet" style={styles.legend}>
            {t('legend', { count: FRESH_FOR_DAYS })}
          </Text>
        )
      case 'goneTitle':
        return (
          <View style={styles.spaced}>
            <SectionTitle title={t('gone')} />
          </View>
        )
      case 'cards':
        return <View style={styles.spaced}>{renderCards(item.hives)}</View>
    }
  }

  return (
    <Loaded query={yard.figures}>
      {() => (
        <List
          {...list}
          syncs
          joined
          items={items}
          keyOf={({ key }) => key}
          getItemType={({ kind }) => kind}
          render={render}
          stickyHeaderIndices={hasTable && !shape.wraps ? HEAD_STICKS : undefined}
        />
      )}
    </Loaded>
  )
}

const styles = StyleSheet.create({
  legend: { paddingVertical: space.gap },
  spaced: { paddingBottom: space.gap },
})
