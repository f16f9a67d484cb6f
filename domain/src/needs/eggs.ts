import type { Inspection } from '../records'

/** The later of two checks, and when the earlier was. */
export type NoEggs = Pick<Inspection, 'id' | 'at'> & { firstAt: string }

/** `inspections` are newest first. One that did not look for eggs is no check. */
export function noEggsTwice(
  inspections: Pick<Inspection, 'id' | 'at' | 'eggsSeen'>[],
): NoEggs | null {
  const [last, before] = inspections.filter(({ eggsSeen }) => eggsSeen !== null)
  if (!last || !before || last.eggsSeen || before.eggsSeen) return null
  return { id: last.id, at: last.at, firstAt: before.at }
}
