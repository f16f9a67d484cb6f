import { dayOf, daysBetween } from '../dates'
import type { AttentionReason } from '../hives'
import { isWorrying, type MiteLevel } from '../mites'

/** The last value that was checked, and when that was. */
export interface Figure {
  value: number
  at: string
}

/** What is known of a colony. Each may come from a different visit. */
export interface Figures {
  framesOfBees: Figure | null
  framesOfBrood: Figure | null
  framesOfStores: Figure | null
  broodBoxes: Figure | null
  supers: Figure | null
  /** The newer of its last board and its last wash. */
  mites: MiteLevel | null
  weightKg: Figure | null
}

export const NO_FIGURES: Figures = {
  framesOfBees: null,
  framesOfBrood: null,
  framesOfStores: null,
  broodBoxes: null,
  supers: null,
  mites: null,
  weightKg: null,
}

export function withFigures<T extends { id: string }>(
  hives: T[],
  byHive?: Map<string, Figures>,
): (T & { figures: Figures })[] {
  return hives.map((hive) => ({ ...hive, figures: byHive?.get(hive.id) ?? NO_FIGURES }))
}

export const FRESH_FOR_DAYS = 30

export function ageInDays({ at }: Figure, today: string): number {
  return daysBetween(dayOf(at), today)
}

export function isOldFigure(figure: Figure, today: string): boolean {
  return ageInDays(figure, today) > FRESH_FOR_DAYS
}

/** A figure is marked for just as long as its hive needs attention for it. */
export function isAlarming(
  { figures, reasons }: { figures: Figures; reasons: AttentionReason[] },
  name: keyof Figures,
  today: string,
): boolean {
  const { mites } = figures
  if (name === 'framesOfStores') return reasons.includes('lowStores')
  if (name !== 'mites' || !mites) return false
  if (mites.limit !== null) return reasons.includes('tooManyMites')
  // With the limits off no count raises attention, so the keeper's own thresholds decide.
  return isWorrying(mites) && !isOldFigure(mites, today)
}

/** Null for a figure from before the hive last got new bees. */
export function ofColonySince(restockedAt: string, figure: Figure | null): Figure | null {
  return figure && figure.at >= restockedAt ? figure : null
}
