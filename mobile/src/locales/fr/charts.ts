import type { Phrases } from '../phrases'

export const charts: Phrases['charts'] = {
  touch: 'Touchez pour lire une valeur',
  valueOn: '%{value} le %{date}',
  course: '%{label} : de %{first} à %{last}, minimum %{lowest}, maximum %{highest}',
}
