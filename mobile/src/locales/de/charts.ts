import type { Phrases } from '../phrases'

export const charts: Phrases['charts'] = {
  touch: 'Für Werte das Diagramm berühren',
  valueOn: '%{value} am %{date}',
  course: '%{label}: von %{first} bis %{last}, Tiefstwert %{lowest}, Höchstwert %{highest}',
}
