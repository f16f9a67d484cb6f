import type { Phrases } from '../phrases'

export const season: Phrases['season'] = {
  title: 'Saisonbilanz',
  honey: 'Honig',
  byMonth: 'Nach Monat, in %{unit}',
  by: {
    place: 'Stände',
    hive: 'Völker',
    queen: 'Königinnen',
  },
  queen: 'Königin %{year}',
  noQueen: 'Königin nicht eingetragen',
  showMore: 'Mehr anzeigen',
  against: {
    more: '%{percent} % mehr als %{season} (%{amount})',
    less: '%{percent} % weniger als %{season} (%{amount})',
    plain: '%{season}: %{amount}',
    soFar: 'bisher, gegenüber %{amount} in der ganzen Saison %{season}',
    nothing: '%{season}: nichts eingetragen',
  },
  feed: 'Futter',
  unnamedFeed: 'Ohne Angabe',
  winter: {
    title: 'Winterverluste',
    lost: { one: '%{lost} von %{count} Volk', other: '%{lost} von %{count} Völkern' },
    share: '%{percent} % der eingewinterten Völker',
    shareSoFar: 'Bisher %{percent} %, der Winter ist noch nicht vorbei',
    before: 'Im Winter davor: %{lost} von %{count} (%{percent} %)',
    none: 'In diesen Winter ging kein Volk.',
    rule: 'Als Winter gilt %{from} bis %{to}, nach der Erdhalbkugel deiner Stände. Ein verkauftes oder vereinigtes Volk ist kein Verlust.',
  },
  empty: {
    title: 'Noch keine Bilanz',
    message: 'Trage bei einem Volk eine Ernte oder Fütterung ein, dann stehen hier die Summen.',
    action: 'Volk wählen',
  },
}
