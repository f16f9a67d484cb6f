import { enGB as dates } from 'date-fns/locale/en-GB'
import { en as pluralForm } from 'make-plural/cardinals'

export const conventions = {
  name: 'English',
  englishName: 'English',
  pluralForm,
  dates,
  dayAndMonth: 'd MMM',
  percentSign: '%',
  deletionWord: 'DELETE',
}
