import type { Preferences } from './preferences'

export type Units = Pick<Preferences, 'unitWeight' | 'unitTemp' | 'unitVolume' | 'unitWind'>

const METRIC: Units = { unitWeight: 'kg', unitTemp: 'C', unitVolume: 'L', unitWind: 'km/h' }

const UNITED_STATES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI']
const BRITISH_ISLANDS = ['GB', 'GG', 'IM', 'JE']

function unitsOfRegion(region: string | null): Units {
  if (UNITED_STATES.includes(region ?? '')) {
    return { unitWeight: 'lb', unitTemp: 'F', unitVolume: 'gal', unitWind: 'mph' }
  }
  return BRITISH_ISLANDS.includes(region ?? '') ? { ...METRIC, unitWind: 'mph' } : METRIC
}

const EUROPE =
  `AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE
  LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM UA VA XK`.split(/\s+/)

/** These lie outside Europe, and inside the EU. */
const OUTERMOST_REGIONS = ['EA', 'GF', 'GP', 'IC', 'MF', 'MQ', 'RE', 'YT']

/** What a new account starts with. The region is an ISO 3166 code. */
export function preferencesOfRegion(region: string | null): Partial<Preferences> {
  const legalMarks = region === null || [...EUROPE, ...OUTERMOST_REGIONS].includes(region)
  return { ...unitsOfRegion(region), legalMarks }
}
