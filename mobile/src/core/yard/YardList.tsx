import { FRESH_FOR_DAYS } from '@broodbook/domain/figures'
import { chunk } from 'es-toolkit/array/chunk'
import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { List, Loaded, Text } from '@/core/ui'
import { TableHead } from './TableHead'
import { TableRow } from './TableRow'
import { useTableShape } from './useTableShape'
import { useText } from './useText'
import type { Yard, YardHive } from './useYard'

type Item = { key: string } & (
  { kind: 'head' } | { kind: 'row'; hive: YardHive } | { kind: 'cards'; hives: YardHive[] }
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

function itemsOf({ hives, isTable }: Yard, cardsInRow: number): Item[] {
  if (isTable && hives.length > 0) {
    return [
      { key: 'head', kind: 'head' },
      ...hives.map((hive): Item => ({ key: `row ${hive.id}`, kind: 'row', hive })),
    ]
  }
  return chunk(hives, cardsInRow).map((row) => ({
    key: row.map(({ id }) => id).join(),
    kind: 'cards',
    hives: row,
  }))
}

/** A yard's hives, as cards or as the table. */
export function YardList({ yard, cardsInRow, renderCards, footer, ...list }: Props): ReactNode {
  const t = useText()
  const shape = useTableShape(yard)
  const hasTable = yard.isTable && yard.hives.length > 0

  function render(item: Item): ReactNode {
    if (item.kind === 'cards') return renderCards(item.hives)
    if (item.kind === 'head') return <TableHead yard={yard} shape={shape} />
    const { hive } = item
    return (
      <TableRow
        hive={hive}
        shape={shape}
        isLast={hive.id === yard.hives.at(-1)?.id}
        {...yard.ticking.controlOf(hive)}
      />
    )
  }

  return (
    <Loaded query={yard.figures}>
      {() => (
        <List
          {...list}
          syncs
          items={itemsOf(yard, cardsInRow)}
          keyOf={({ key }) => key}
          getItemType={({ kind }) => kind}
          render={render}
          joined={hasTable}
          stickyHeaderIndices={hasTable ? HEAD_STICKS : undefined}
          footer={
            <>
              {hasTable && (
                <Text kind="small" tone="inkQuiet" style={{ paddingTop: space.gap }}>
                  {t('legend', { count: FRESH_FOR_DAYS })}
                </Text>
              )}
              {footer}
            </>
          }
        />
      )}
    </Loaded>
  )
}
