import type { Phrases } from '../phrases'

export const questionWords: Phrases['questionWords'] = {
  places: 'ruche ruches colonie rucher ruchers',
  and: 'et',
  units: 'jours semaines mois ans cadres hausses corps fois kg varroas',
}
