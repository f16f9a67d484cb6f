import type { Phrases } from '../phrases'

export const hiveCard: Phrases['hiveCard'] = {
  title: 'Stockkarte',
  date: 'Datum',
  remarks: 'Befunde und Notizen',
}
