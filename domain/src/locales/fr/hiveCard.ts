import type { Phrases } from '../phrases'

export const hiveCard: Phrases['hiveCard'] = {
  title: 'Fiche de ruche',
  date: 'Date',
  remarks: 'Signes et notes',
}
