import type { Phrases } from '../phrases'

export const findings: Phrases['findings'] = {
  queen: { yes: 'Königin gesehen', no: 'Königin nicht gesehen', unknown: 'Königin unklar' },
  eggs: 'Stifte gesehen',
  noEggs: 'keine Stifte',
  brood: 'Brutbild %{count} von 5',
  bees: { one: '%{count} besetzte Wabe', other: '%{count} besetzte Waben' },
  stores: { one: '%{count} Futterwabe', other: '%{count} Futterwaben' },
  temperament: 'Sanftmut %{count} von 5',
  framesOfBrood: { one: '%{count} Brutwabe', other: '%{count} Brutwaben' },
  seen: {
    yes: 'Ja',
    no: 'Nein',
    unknown: '?',
  },
}
