export const VOLUME_UNITS = ['L', 'qt', 'gal'] as const

export type VolumeUnit = (typeof VOLUME_UNITS)[number]

/** The quart and the gallon are those of the United States. */
const LITRES_PER: Record<VolumeUnit, number> = { L: 1, qt: 0.946352946, gal: 3.785411784 }

export function toLitres(volume: number, unit: VolumeUnit): number {
  return volume * LITRES_PER[unit]
}

export function fromLitres(litres: number, unit: VolumeUnit): number {
  return litres / LITRES_PER[unit]
}
