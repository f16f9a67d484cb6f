import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    touch: 'Touch the chart for a value',
    valueOn: '%{value} on %{date}',
    course: '%{label}: from %{first} to %{last}, lowest %{lowest}, highest %{highest}',
  },
  de: {
    touch: 'Für Werte das Diagramm berühren',
    valueOn: '%{value} am %{date}',
    course: '%{label}: von %{first} bis %{last}, Tiefstwert %{lowest}, Höchstwert %{highest}',
  },
  fr: {
    touch: 'Touchez pour lire une valeur',
    valueOn: '%{value} le %{date}',
    course: '%{label} : de %{first} à %{last}, minimum %{lowest}, maximum %{highest}',
  },
  es: {
    touch: 'Toca el gráfico para ver un valor',
    valueOn: '%{value} el %{date}',
    course: '%{label}: de %{first} a %{last}, mínimo %{lowest}, máximo %{highest}',
  },
})
