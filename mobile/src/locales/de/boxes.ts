import type { Phrases } from '../phrases'

export const boxes: Phrases['boxes'] = {
  title: 'Honigräume und Zargen',
  broodBoxes: 'Bruträume',
  supers: 'Honigräume',
  howMany: 'Anzahl',
  what: 'Was wurde gemacht',
  way: {
    on: 'Aufgesetzt',
    off: 'Abgenommen',
    allOff: 'Alle abgenommen',
    counted: 'Zargen gezählt',
  },
  comesTo: {
    one: 'Danach hat das Volk %{count} Honigraum.',
    other: 'Danach hat das Volk %{count} Honigräume.',
  },
  haveNone: 'Laut deinen Einträgen ohne Honigraum: %{names}.',
  leaveOut: { one: 'Weglassen', other: 'Weglassen' },
  delete: {
    action: 'Eintrag löschen',
    title: 'Diesen Eintrag löschen?',
    message: 'Die Zargen des Volkes werden ohne ihn neu berechnet.',
  },
  when: 'Wann',
}
