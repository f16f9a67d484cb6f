import type { Phrases } from '../phrases'

export const boxes: Phrases['boxes'] = {
  broodBoxes: { one: '%{count} corps', other: '%{count} corps' },
  supers: { one: '%{count} hausse', other: '%{count} hausses' },
  noSupers: 'aucune hausse',
  putOn: { one: '%{count} hausse posée', other: '%{count} hausses posées' },
  takenOff: { one: '%{count} hausse retirée', other: '%{count} hausses retirées' },
}
