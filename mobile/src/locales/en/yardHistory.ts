export const yardHistory = {
  title: 'Timeline',
  detail: 'Notes, work, moves and honey',
  honey: 'Honey',
  seasonHoney: 'Honey: %{amount}',
  arrival: {
    one: '%{count} hive came from %{apiary}',
    other: '%{count} hives came from %{apiary}',
  },
  departure: { one: '%{count} hive went to %{apiary}', other: '%{count} hives went to %{apiary}' },
  addNote: 'Add a note',
  when: 'When',
  nothing: 'Write a note, or add a photo',
  empty: {
    title: 'Nothing here yet',
    message:
      'Note what flowers here, or what the landowner said. Work on many hives, moves and honey appear by themselves.',
  },
  delete: {
    action: 'Delete note',
    title: 'Delete this note?',
    message: 'Its photos go with it. This cannot be undone.',
  },
}
