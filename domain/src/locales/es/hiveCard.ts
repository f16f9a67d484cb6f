import type { Phrases } from '../phrases'

export const hiveCard: Phrases['hiveCard'] = {
  title: 'Ficha de colmena',
  date: 'Fecha',
  remarks: 'Signos y notas',
}
