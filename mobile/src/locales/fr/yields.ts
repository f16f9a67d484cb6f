import type { Phrases } from '../phrases'

export const yields: Phrases['yields'] = {
  waiting: {
    one: 'Le miel de %{count} ruche n’est pas encore pesé et manque à ce total.',
    other: 'Le miel de %{count} ruches n’est pas encore pesé et manque à ce total.',
  },
  uncounted: {
    one: '%{count} lot contient du miel qui ne revient à aucune ruche et manque à ce total.',
    other: '%{count} lots contiennent du miel qui ne revient à aucune ruche et manque à ce total.',
  },
  weighed: 'Pesé',
  notWeighed: 'Non pesé séparément',
  estimates: '≈ signale une estimation : une part d’un poids noté pour plusieurs ruches.',
  honey: 'Miel',
  mean: 'Moyenne du rucher',
  ofMean: '%{percent} de la moyenne',
  partOfSeason: 'Une partie de la saison',
  leftWithSwarm: 'Partie avec un essaim',
  temperament: 'Douceur',
  swarming: 'Essaimage',
  drop: 'Varroas par jour',
  wash: 'Varroas pour 100 abeilles',
  outOf: '%{value} sur %{total}',
  behind: {
    harvests: { one: '%{count} récolte', other: '%{count} récoltes' },
    inspections: { one: '%{count} visite', other: '%{count} visites' },
    counts: { one: '%{count} comptage', other: '%{count} comptages' },
  },
}
