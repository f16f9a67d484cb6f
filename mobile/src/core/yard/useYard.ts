import { sortByFigure, withFigures, type Figures, type Order } from '@broodbook/domain/figures'
import { isLiving } from '@broodbook/domain/hives'
import type { UseQueryResult } from '@tanstack/react-query'
import { eq } from 'drizzle-orm'
import { partition } from 'es-toolkit/array/partition'
import { useState } from 'react'
import { readFigures, type HiveView } from '@/core/data'
import { hives as hivesTable } from '@/core/journal'
import { useJournalQuery, usePreferences, useSession, useSetting } from '@/core/session'
import { useTicking, type Ticking } from './useTicking'

const HIVES_FOR_A_TABLE = 3

export interface YardHive extends HiveView {
  figures: Figures
}

/** The hives of an apiary, or of all of them, as the keeper is looking at them. */
export interface Yard {
  /** The living ones, in the order in which they are shown. */
  hives: YardHive[]
  /** Those that are dead, sold or merged. They have no figures, and cannot be selected. */
  gone: YardHive[]
  figures: UseQueryResult<Map<string, Figures>>
  /** False for so few hives that they need no table. */
  hasTable: boolean
  isTable: boolean
  showTable(isTable: boolean): void
  order: Order | null
  setOrder(order: Order | null): void
  ticking: Ticking
}

interface Options {
  /** Left out on the Hives tab. */
  apiaryId?: string
  all: HiveView[]
  /** What a search or a filter leaves. A hive that it hides keeps its tick. */
  shown?: HiveView[]
}

export function useYard({ apiaryId, all, shown = all }: Options): Yard {
  const { settings } = useSession()
  const { miteLimits } = usePreferences()
  const setting = apiaryId ? 'apiaryAsTable' : 'hivesAsTable'
  const hasTable = all.filter(({ status }) => isLiving(status)).length >= HIVES_FOR_A_TABLE
  const isTable = useSetting(setting) && hasTable
  const [order, setOrder] = useState<Order | null>(null)
  const ticking = useTicking(all)

  const showsFigures = isTable || apiaryId !== undefined
  const figures = useJournalQuery(['figures', apiaryId, showsFigures, miteLimits], async (db) =>
    showsFigures
      ? readFigures(db, apiaryId ? eq(hivesTable.apiaryId, apiaryId) : undefined, miteLimits)
      : new Map<string, Figures>(),
  )
  const [living, gone] = partition(shown, ({ status }) => isLiving(status))

  return {
    hives: sortByFigure(withFigures(living, figures.data), isTable ? order : null),
    gone: ticking.isOn ? [] : withFigures(gone),
    figures,
    hasTable,
    isTable,
    showTable: (wanted) => settings.setState({ [setting]: wanted }),
    order,
    setOrder,
    ticking,
  }
}
