import type { FindingName, Visit } from '../inspections'

export const VISITS_ON_CARD = 6

export const CARD_COLUMNS = [
  'queenSeen',
  'eggsSeen',
  'framesOfBees',
  'framesOfBrood',
  'framesOfStores',
  'supers',
] as const satisfies FindingName[]

/** Takes visits newest first. Each is compared with the one before, so a super put on between two shows too. */
export function fromVisitToVisit(visits: Visit[]): Visit[] {
  return visits.map(({ inspection, boxes }, index) => ({
    inspection,
    boxes: { ...boxes, before: visits[index + 1]?.boxes.after ?? boxes.before },
  }))
}
