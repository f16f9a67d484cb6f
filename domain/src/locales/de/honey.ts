import type { Phrases } from '../phrases'

export const honey: Phrases['honey'] = {
  book: 'Honigbuch',
  lot: 'Los %{number}',
  lots: { one: '%{count} Los', other: '%{count} Lose' },
  hives: { one: '%{count} Volk', other: '%{count} Völker' },
  supers: { one: '%{count} Honigraum', other: '%{count} Honigräume' },
  frames: { one: '%{count} Wabe', other: '%{count} Waben' },
  notWeighed: 'Noch nicht gewogen',
  soFar: 'bisher %{amount}',
  inNoLot: 'In keinem Los',
  inSeason: 'davon %{amount} aus der Saison %{season}',
  total: 'insgesamt %{amount}',
  loose: 'davon %{amount} in keinem Los',
  sources: 'Bienenstand, Erntedatum, Völker',
  estimates:
    '≈ steht für eine Schätzung: ein Anteil an einem Gewicht, das für mehrere Völker ermittelt wurde.',
  warning: {
    empty: 'Keine Völker, nicht in der Summe',
    hiveDeleted: 'Gelöschte Völker fehlen in der Summe',
    withdrawal: 'Während Behandlung oder Wartezeit',
    mayFerment: 'Kann gären',
    onlyHeather: 'Über 20 % Wasser',
    tooWet: 'Über 23 % Wasser',
    tooLight: 'Gewicht prüfen',
    takenLater: 'Datum prüfen',
    numberTaken: 'Nummer doppelt vergeben',
  },
}
