export const settings = {
  groups: {
    app: 'App',
    beekeeping: 'Beekeeping',
    records: 'Your records',
    help: 'Help',
    account: 'Account',
  },
  language: { title: 'Language', label: 'App and e-mails' },
  units: {
    title: 'Units',
    weight: 'Weight',
    temperature: 'Temperature',
    syrup: 'Syrup',
    wind: 'Wind',
    volume: {
      L: 'Litres',
      gal: 'US gallons and quarts',
    },
  },
  theme: {
    title: 'Theme',
    label: 'On this phone',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  interval: {
    title: 'Inspection interval',
    detail: 'Every %{count} days',
    explanation: 'A hive needs attention when its last inspection is more than %{count} days old.',
    label: 'Days',
    hint: '%{min} to %{max}',
  },
  thresholds: {
    title: 'Varroa thresholds',
    detail: 'Moderate from %{moderate}, high above %{high} a day',
    explanation:
      'How much natural mite drop a colony bears depends on season and region. Broodbook starts with %{moderate} and %{high}.',
    moderate: 'Moderate from',
    high: 'High above',
    unit: 'mites a day',
    limits: {
      title: 'Limits for each month',
      detail: 'Guidance for temperate climates. A count above its month’s limit needs attention.',
    },
    belowModerate: 'This cannot be below the moderate threshold',
  },
  diagnostics: 'Recent errors, without your records',
  links: {
    devices: 'Scales and sensors',
    export: 'Export',
    import: 'Import',
  },
}
