import type { Phrases } from '../phrases'

export const yard: Phrases['yard'] = {
  view: {
    tiles: 'Vignettes',
    list: 'Liste',
    table: 'Tableau',
  },
  select: 'Choisir',
  stop: 'Terminer la sélection',
  selected: 'Sélection : %{count} sur %{total}',
  sortBy: 'Trier par %{column}',
  ascending: 'ordre croissant',
  descending: 'ordre décroissant',
  needsAttention: 'À surveiller',
  age: {
    days: '%{count} j',
    months: '%{count} m.',
  },
  treated: 'traitée',
  legend:
    'Chaque valeur est la dernière relevée : cadres, hausses, varroas par jour (ou % d’un échantillon) et poids. Au-delà de %{count} jours, son âge est indiqué.',
  gone: 'Mortes, vendues ou réunies',
}
