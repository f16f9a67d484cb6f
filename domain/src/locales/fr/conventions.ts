import { fr as dates } from 'date-fns/locale/fr'
import { fr as pluralForm } from 'make-plural/cardinals'
import type { Phrases } from '../phrases'

export const conventions: Phrases['conventions'] = {
  name: 'Français',
  englishName: 'French',
  pluralForm,
  dates,
  dayAndMonth: 'd MMM',
  percentSign: '\u00a0%',
  deletionWord: 'SUPPRIMER',
}
