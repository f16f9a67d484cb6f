import type { Phrases } from '../phrases'

export const packing: Phrases['packing'] = {
  title: 'À apporter',
  list: 'Liste à emporter',
  sum: {
    super: { one: '%{count} hausse', other: '%{count} hausses' },
    frames: { one: 'des cadres pour %{names}', other: 'des cadres pour %{count} ruches' },
    feed: { one: 'de quoi nourrir %{names}', other: 'de quoi nourrir %{count} ruches' },
    nucBox: { one: '%{count} ruchette', other: '%{count} ruchettes' },
  },
  explanation:
    'D’après la dernière visite de chaque ruche. Un article quitte la liste à la visite suivante, ou dès que la hausse, le nourrissement ou la division est noté.',
}
