import type { Phrases } from '../phrases'

export const colony: Phrases['colony'] = {
  card: 'Fiche de ruche',
  print: 'Imprimer la fiche',
  season: 'Saison %{name}',
  strength: {
    title: 'Cadres',
    earlier: 'Saison précédente',
    later: 'Saison suivante',
    empty:
      'Comptez les cadres d’abeilles, de couvain ou de réserves lors de deux visites pour voir ici leur évolution.',
  },
}
