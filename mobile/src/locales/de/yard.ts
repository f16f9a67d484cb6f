import type { Phrases } from '../phrases'

export const yard: Phrases['yard'] = {
  view: {
    tiles: 'Kacheln',
    list: 'Liste',
    table: 'Tabelle',
  },
  select: 'Auswahl',
  stop: 'Auswahl beenden',
  selected: '%{count} von %{total} gewählt',
  sortBy: 'Nach %{column} sortieren',
  ascending: 'aufsteigend',
  descending: 'absteigend',
  needsAttention: 'Braucht dich',
  age: {
    days: '%{count} T.',
    months: '%{count} M.',
  },
  treated: 'beh.',
  legend:
    'Jeder Wert ist der zuletzt eingetragene: Waben, Honigräume (HR), Milben pro Tag (oder % aus einer Bienenprobe) und Gewicht. Ist er älter als %{count} Tage, steht sein Alter darunter.',
  gone: 'Eingegangen, verkauft oder vereinigt',
}
