export const yard = {
  view: {
    tiles: 'Tiles',
    list: 'List',
    table: 'Table',
  },
  select: 'Select',
  stop: 'Stop selecting',
  selected: '%{count} of %{total} selected',
  sortBy: 'Sort by %{column}',
  ascending: 'least first',
  descending: 'most first',
  needsAttention: 'Needs attention',
  age: {
    days: '%{count} d',
    months: '%{count} mo',
  },
  treated: 'treated',
  legend:
    'Each figure is the last that was checked: frames, supers, mites a day (or % from a wash) and weight. One older than %{count} days shows its age.',
  gone: 'Dead, sold or merged',
}
