export const apiaries = {
  add: 'Add apiary',
  new: 'New apiary',
  edit: 'Edit apiary',
  yours: 'Your apiaries',
  addHive: 'Add hive',
  hivesTitle: 'Hives',
  hives: { one: '%{count} hive', other: '%{count} hives' },
  flagged: { one: '%{count} flagged', other: '%{count} flagged' },
  winterRest: 'Winter rest',
  winterRestNotice: 'Winter rest: no inspections fall due here.',
  counts: { attention: 'Need attention', due: 'Due this week', colonies: 'Colonies' },
  empty: {
    title: 'Add your first apiary',
    message: 'An apiary is a place where your hives stand, such as the garden or an orchard.',
  },
  noHives: { title: 'No hives here yet', message: 'Add a hive to start its history.' },
  form: {
    name: 'Name',
    lat: 'Latitude',
    lon: 'Longitude',
    notes: 'Notes',
    winterRest: 'No inspections fall due while this is on.',
  },
  location: {
    use: 'Use my location',
    denied: 'Location is not allowed. You can type or paste the coordinates instead.',
    unavailable: 'The phone could not find its position. Try again, or type the coordinates.',
  },
  delete: {
    action: 'Delete apiary',
    title: 'Delete %{name}?',
    message: 'Its notes and tasks go with it. This cannot be undone.',
    blocked: {
      one: 'This apiary still has a hive. Move or delete it first.',
      other: 'This apiary still has %{count} hives. Move or delete them first.',
    },
  },
}
