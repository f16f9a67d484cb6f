import type { Phrases } from '../phrases'

export const packing: Phrases['packing'] = {
  title: 'Mitbringen',
  list: 'Packliste',
  sum: {
    super: { one: '%{count} Honigraum', other: '%{count} Honigräume' },
    frames: { one: 'Rähmchen für %{names}', other: 'Rähmchen für %{count} Völker' },
    feed: { one: 'Futter für %{names}', other: 'Futter für %{count} Völker' },
    nucBox: { one: '%{count} Ablegerkasten', other: '%{count} Ablegerkästen' },
  },
  explanation:
    'Aus der letzten Durchsicht jedes Volkes. Ein Eintrag verschwindet mit der nächsten, oder sobald du Honigraum, Fütterung oder Teilung einträgst.',
}
