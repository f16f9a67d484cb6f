import type { Phrases } from '../phrases'

export const season: Phrases['season'] = {
  title: 'Bilan de la saison',
  honey: 'Miel',
  byMonth: 'Par mois, en %{unit}',
  by: {
    place: 'Par rucher',
    hive: 'Par ruche',
    queen: 'Par reine',
  },
  queen: 'Reine de %{year}',
  noQueen: 'Reine non renseignée',
  showMore: 'Afficher plus',
  against: {
    more: '%{percent} % de plus qu’en %{season} (%{amount})',
    less: '%{percent} % de moins qu’en %{season} (%{amount})',
    plain: '%{amount} en %{season}',
    soFar: 'à ce jour, contre %{amount} sur toute la saison %{season}',
    nothing: 'Rien de noté en %{season}',
  },
  feed: 'Nourrissement',
  unnamedFeed: 'Aliment non précisé',
  winter: {
    title: 'Pertes hivernales',
    lost: { one: '%{lost} sur %{count} colonie', other: '%{lost} sur %{count} colonies' },
    share: '%{percent} % des colonies mises en hivernage',
    shareSoFar: '%{percent} % à ce jour, l’hiver n’est pas fini',
    before: 'L’hiver précédent : %{lost} sur %{count} (%{percent} %)',
    none: 'Aucune colonie n’a été mise en hivernage.',
    rule: 'L’hiver va du %{from} au %{to}, selon l’hémisphère de vos ruchers. Une colonie vendue ou réunie n’est pas une perte.',
  },
  empty: {
    title: 'Pas encore de bilan',
    message: 'Notez une récolte ou un nourrissement sur une ruche : les totaux apparaîtront ici.',
    action: 'Choisir une ruche',
  },
}
