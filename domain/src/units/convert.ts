export const WEIGHT_UNITS = ['kg', 'lb'] as const
export const TEMPERATURE_UNITS = ['C', 'F'] as const
export const WIND_UNITS = ['km/h', 'mph'] as const

export type WeightUnit = (typeof WEIGHT_UNITS)[number]
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number]
export type WindUnit = (typeof WIND_UNITS)[number]

const KG_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 }

export function toKg(amount: number, unit: WeightUnit): number {
  return amount * KG_PER[unit]
}

export function fromKg(kg: number, unit: WeightUnit): number {
  return kg / KG_PER[unit]
}

export function toCelsius(degrees: number, unit: TemperatureUnit): number {
  return unit === 'F' ? ((degrees - 32) * 5) / 9 : degrees
}

export function fromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'C' ? celsius : celsius * 1.8 + 32
}

export function fromKmh(kmh: number, unit: WindUnit): number {
  return unit === 'mph' ? kmh / 1.609344 : kmh
}
