export const boxes = {
  title: 'Supers and boxes',
  broodBoxes: 'Brood boxes',
  supers: 'Supers',
  howMany: 'How many',
  what: 'What was done',
  way: {
    on: 'Supers on',
    off: 'Supers off',
    allOff: 'All supers off',
    counted: 'Boxes counted',
  },
  comesTo: {
    one: 'That leaves %{count} super on the hive.',
    other: 'That leaves %{count} supers on the hive.',
  },
  haveNone: 'By your records, no supers are on %{names}.',
  leaveOut: { one: 'Leave it out', other: 'Leave them out' },
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: 'The hive’s boxes are worked out again without it.',
  },
  when: 'When',
}
