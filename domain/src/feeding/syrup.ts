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

export function syrupKg(litres: number, syrup: Syrup): number {
  return litres * KG_PER_LITRE[syrup]
}
