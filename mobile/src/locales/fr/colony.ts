import type { Phrases } from '../phrases'

export const colony: Phrases['colony'] = {
  card: 'Fiche de ruche',
  print: 'Imprimer la fiche',
  season: 'Saison %{name}',
  strength: {
    title: 'Cadres · %{season}',
    earlier: 'Saison précédente',
    later: 'Saison suivante',
    empty:
      'Comptez les cadres d’abeilles, de couvain ou de réserves lors d’une visite pour voir ici leur évolution.',
  },
}
