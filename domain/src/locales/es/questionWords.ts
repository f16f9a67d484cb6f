import type { Phrases } from '../phrases'

export const questionWords: Phrases['questionWords'] = {
  places: 'colmena colmenas colonia colonias colmenar apiario',
  and: 'y',
  units: 'días semanas meses años cuadros marcos alzas veces kg ácaros',
}
