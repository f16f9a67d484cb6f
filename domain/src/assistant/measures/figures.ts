import { dotted } from '@broodbook/domain/language'
import type { Facts } from '../facts'
import { cite } from '../finding'
import type { HiveMeasure } from '../measure'

type Field = 'framesOfBees' | 'framesOfBrood' | 'framesOfStores' | 'broodPattern' | 'temperament'

function checked(field: Field, unit: 'frames' | 'ofFive'): HiveMeasure {
  const amount = (count: number, { t }: Facts): string => t(unit, { count })
  return {
    shape: 'level',
    source: 'inspections',
    addsUp: unit === 'frames',
    amount,
    entries: ({ inspections }, facts) =>
      inspections.flatMap((visit) => {
        const { at, [field]: value } = visit
        if (value === null) return []
        const text = dotted(amount(value, facts), facts.formats.date(at))
        return { at, value, text, citations: cite('inspection', visit) }
      }),
  }
}

export const bees = checked('framesOfBees', 'frames')
export const brood = checked('framesOfBrood', 'frames')
export const stores = checked('framesOfStores', 'frames')
export const broodPattern = checked('broodPattern', 'ofFive')
export const temperament = checked('temperament', 'ofFive')
