import type { Queen } from '../records'

export type Reign = Pick<Queen, 'id' | 'startedOn' | 'endedOn'>

export function isOpen(queen: Pick<Queen, 'endedOn'>): boolean {
  return queen.endedOn === null
}

function newestFirst(a: Reign, b: Reign): number {
  if (a.startedOn !== b.startedOn) return a.startedOn < b.startedOn ? 1 : -1
  return a.id < b.id ? 1 : -1
}

/** Two phones can each open a queen while apart. The later-started one is current. */
export function currentQueen<Q extends Reign>(queens: Q[]): Q | null {
  return queens.filter(isOpen).sort(newestFirst)[0] ?? null
}

/** A hive's other queens, newest first. One left open shows as replaced by the current queen. */
export function pastQueens<Q extends Reign & Pick<Queen, 'endReason'>>(queens: Q[]): Q[] {
  const current = currentQueen(queens)
  return queens
    .filter((queen) => queen !== current)
    .map((queen) =>
      current && isOpen(queen)
        ? { ...queen, endedOn: current.startedOn, endReason: 'replaced' }
        : queen,
    )
    .sort(newestFirst)
}
