export const boxes = {
  broodBoxes: { one: '%{count} brood box', other: '%{count} brood boxes' },
  supers: { one: '%{count} super', other: '%{count} supers' },
  noSupers: 'no supers on',
  putOn: { one: '%{count} super put on', other: '%{count} supers put on' },
  takenOff: { one: '%{count} super taken off', other: '%{count} supers taken off' },
}
