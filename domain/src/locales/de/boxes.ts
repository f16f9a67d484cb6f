import type { Phrases } from '../phrases'

export const boxes: Phrases['boxes'] = {
  broodBoxes: { one: '%{count} Brutraum', other: '%{count} Bruträume' },
  supers: { one: '%{count} Honigraum', other: '%{count} Honigräume' },
  noSupers: 'kein Honigraum',
  putOn: { one: '%{count} Honigraum aufgesetzt', other: '%{count} Honigräume aufgesetzt' },
  takenOff: { one: '%{count} Honigraum abgenommen', other: '%{count} Honigräume abgenommen' },
}
