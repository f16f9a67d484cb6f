import type { Preferences } from './preferences'

export type Units = Pick<Preferences, 'unitWeight' | 'unitTemp' | 'unitVolume' | 'unitWind'>

const METRIC: Units = { unitWeight: 'kg', unitTemp: 'C', unitVolume: 'L', unitWind: 'km/h' }

const UNITED_STATES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI']
const BRITISH_ISLANDS = ['GB', 'GG', 'IM', 'JE']

/** What a new account starts with. The region is an ISO 3166 code. */
export function unitsOfRegion(region: string | null): Units {
  if (UNITED_STATES.includes(region ?? '')) {
    return { unitWeight: 'lb', unitTemp: 'F', unitVolume: 'gal', unitWind: 'mph' }
  }
  return BRITISH_ISLANDS.includes(region ?? '') ? { ...METRIC, unitWind: 'mph' } : METRIC
}
