import { partition } from 'es-toolkit/array/partition'
import { compareLevels } from '../mites'
import type { Figures } from './figures'

export const TABLE_COLUMNS = [
  'framesOfBees',
  'framesOfBrood',
  'framesOfStores',
  'supers',
  'mites',
  'weightKg',
] as const

export type TableColumn = (typeof TABLE_COLUMNS)[number]

export interface Order {
  by: TableColumn
  descending: boolean
}

/** The first tap on a column puts the neediest first, and the next turns it round. */
export function nextOrder(order: Order | null, by: TableColumn): Order {
  return { by, descending: order?.by === by ? !order.descending : by === 'mites' }
}

/** Equal hives keep their order, and those with no such figure come last either way. */
export function sortByFigure<T extends { figures: Figures }>(hives: T[], order: Order | null): T[] {
  if (!order) return hives
  const { by, descending } = order
  const [known, unknown] = partition(hives, ({ figures }) => figures[by] !== null)
  const compare = ({ figures: one }: T, { figures: other }: T): number =>
    by === 'mites' && one.mites && other.mites
      ? compareLevels(one.mites, other.mites)
      : (one[by]?.value ?? 0) - (other[by]?.value ?? 0)
  return [...known.sort((a, b) => (descending ? compare(b, a) : compare(a, b))), ...unknown]
}
