export const yields = {
  waiting: {
    one: 'Honey from %{count} hive is not weighed yet, and is not in this total.',
    other: 'Honey from %{count} hives is not weighed yet, and is not in this total.',
  },
  uncounted: {
    one: '%{count} lot has honey that belongs to no hive, and is not in this total.',
    other: '%{count} lots have honey that belongs to no hive, and is not in this total.',
  },
  weighed: 'Weighed',
  notWeighed: 'Not weighed on its own',
  estimates: '≈ marks an estimate: a share of a weight that was entered for many hives.',
  honey: 'Honey',
  mean: 'Apiary’s mean',
  ofMean: '%{percent} of the mean',
  partOfSeason: 'Part of the season',
  leftWithSwarm: 'Left with a swarm',
  temperament: 'Temperament',
  swarming: 'Swarming',
  drop: 'Mites a day',
  wash: 'Mites per 100 bees',
  outOf: '%{value} of %{total}',
  behind: {
    harvests: { one: '%{count} harvest', other: '%{count} harvests' },
    inspections: { one: '%{count} inspection', other: '%{count} inspections' },
    counts: { one: '%{count} count', other: '%{count} counts' },
  },
}
