export const colony = {
  card: 'Hive card',
  print: 'Print the hive card',
  season: 'Season %{name}',
  strength: {
    title: 'Frames · %{season}',
    earlier: 'Earlier season',
    later: 'Later season',
    empty: 'Count frames of bees, brood or stores at an inspection, and their course shows here.',
  },
}
