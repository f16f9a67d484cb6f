export const colony = {
  card: 'Hive card',
  print: 'Print the hive card',
  season: 'Season %{name}',
  strength: {
    title: 'Frames',
    earlier: 'Earlier season',
    later: 'Later season',
    empty: 'Count frames of bees, brood or stores at two inspections, and they are charted here.',
  },
}
