import { dayOf, daysBetween } from '../dates'
import { isWorrying, type MiteLevel } from '../mites'
import type { LowStores } from '../needs'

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

/** A hive's figures, with its count of low stores unless a feed has answered that. */
export interface FiguredHive {
  figures: Figures
  lowStores: LowStores | null
}

/** An old figure raises no alarm, since it may long since have been dealt with. */
export function isAlarming(
  { figures, lowStores }: FiguredHive,
  name: keyof Figures,
  today: string,
): boolean {
  const figure = figures[name]
  if (!figure || isOldFigure(figure, today)) return false
  if (name === 'mites') return figures.mites !== null && isWorrying(figures.mites)
  return name === 'framesOfStores' && lowStores !== null
}
