import type { Phrases } from '../phrases'

export const honey: Phrases['honey'] = {
  book: 'Cahier de miellerie',
  lot: 'Lot %{number}',
  lots: { one: '%{count} lot', other: '%{count} lots' },
  hives: { one: '%{count} ruche', other: '%{count} ruches' },
  supers: { one: '%{count} hausse', other: '%{count} hausses' },
  frames: { one: '%{count} cadre', other: '%{count} cadres' },
  notWeighed: 'Pas encore pesé',
  soFar: '%{amount} à ce jour',
  inNoLot: 'Hors lot',
  inSeason: 'dont %{amount} récoltés en %{season}',
  total: '%{amount} au total',
  loose: 'dont %{amount} hors lot',
  sources: 'Rucher, date de récolte, ruches',
  estimates: '≈ signale une estimation : la part d’un poids relevé pour plusieurs ruches.',
  warning: {
    empty: 'Sans ruche, hors total',
    hiveDeleted: 'Ruches supprimées hors total',
    withdrawal: 'Pendant un traitement ou son temps d’attente',
    mayFerment: 'Peut fermenter',
    onlyHeather: 'Plus de 20 % d’eau',
    tooWet: 'Plus de 23 % d’eau',
    tooLight: 'Vérifiez le poids',
    takenLater: 'Vérifiez les dates',
    numberTaken: 'Numéro en double',
  },
}
