import { de as dates } from 'date-fns/locale/de'
import { de as pluralForm } from 'make-plural/cardinals'
import type { Phrases } from '../phrases'

export const conventions: Phrases['conventions'] = {
  name: 'Deutsch',
  englishName: 'German',
  pluralForm,
  dates,
  dayAndMonth: 'd. MMM',
  percentSign: '\u00a0%',
  deletionWord: 'LÖSCHEN',
}
