import { es as dates } from 'date-fns/locale/es'
import { es as pluralForm } from 'make-plural/cardinals'
import type { Phrases } from '../phrases'

export const conventions: Phrases['conventions'] = {
  name: 'Español',
  englishName: 'Spanish',
  pluralForm,
  dates,
  dayAndMonth: 'd MMM',
  percentSign: '\u00a0%',
  deletionWord: 'ELIMINAR',
}
