import type { Phrases } from '../phrases'

export const charts: Phrases['charts'] = {
  touch: 'Toca el gráfico para ver un valor',
  valueOn: '%{value} el %{date}',
  course: '%{label}: de %{first} a %{last}, mínimo %{lowest}, máximo %{highest}',
}
