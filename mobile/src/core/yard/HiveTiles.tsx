import type { ReactNode } from 'react'
import { Column, Row, useWidthForText } from '@/core/ui'
import { HiveTile } from './HiveTile'
import type { Yard, YardHive } from './useYard'

/** On less, a tile's figures would not fit beside its drawing. */
const WIDTH_FOR_TWO_TILES = 345

export function useTilesInRow(): number {
  return useWidthForText() < WIDTH_FOR_TWO_TILES ? 1 : 2
}

/** One row of an apiary's hive grid. */
export function HiveTiles({ hives, yard }: { hives: YardHive[]; yard: Yard }): ReactNode {
  const hasGap = hives.length < useTilesInRow()
  return (
    <Row gap="gap" align="stretch">
      {hives.map((hive) => (
        <Column key={hive.id} grow>
          <HiveTile hive={hive} {...yard.ticking.controlOf(hive)} />
        </Column>
      ))}
      {hasGap && <Column grow />}
    </Row>
  )
}
