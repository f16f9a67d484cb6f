import type { Phrases } from '../phrases'

export const findings: Phrases['findings'] = {
  queen: { yes: 'reine vue', no: 'reine non vue', unknown: 'reine incertaine' },
  eggs: 'œufs vus',
  noEggs: 'pas d’œufs',
  brood: 'couvain %{count} sur 5',
  bees: { one: '%{count} cadre d’abeilles', other: '%{count} cadres d’abeilles' },
  stores: { one: '%{count} cadre de réserves', other: '%{count} cadres de réserves' },
  temperament: 'douceur %{count} sur 5',
  framesOfBrood: { one: '%{count} cadre de couvain', other: '%{count} cadres de couvain' },
  seen: {
    yes: 'Oui',
    no: 'Non',
    unknown: '?',
  },
}
