import { sumBy } from 'es-toolkit/math/sumBy'

export const SYRUPS = ['lightSyrup', 'mediumSyrup', 'heavySyrup', 'invertSyrup'] as const

export type Syrup = (typeof SYRUPS)[number]

/** At 20 °C, for 50%, 60%, 67% and 73% sugar by weight. */
const KG_PER_LITRE: Record<Syrup, number> = {
  lightSyrup: 1.23,
  mediumSyrup: 1.29,
  heavySyrup: 1.33,
  invertSyrup: 1.36,
}

export function isSyrup(feedType: string | null): feedType is Syrup {
  return feedType !== null && Object.hasOwn(KG_PER_LITRE, feedType)
}

/** The volume of the syrups among some feeds. */
export function syrupLitres(feeds: { feedType: string | null; kg: number }[]): number {
  return sumBy(feeds, ({ feedType, kg }) => (isSyrup(feedType) ? kg / KG_PER_LITRE[feedType] : 0))
}

export function syrupKg(litres: number, syrup: Syrup): number {
  return litres * KG_PER_LITRE[syrup]
}
