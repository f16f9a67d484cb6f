// "None found" is true of a cut summary too, where "there is none" and "never" might not be.
export const assistant = {
  quoted: '“%{text}”',
  times: { one: '%{date}', other: '%{count} times, last on %{date}' },
  moreNames: '%{names} and %{count} more',
  moreLines: 'And %{count} more. Name an apiary to see the rest.',
  period: {
    any: 'at any time',
    from: 'since %{from}',
    to: 'by %{to}',
    on: 'on %{from}',
    between: 'from %{from} to %{to}',
  },
  basis: {
    lookedUp: 'Looked up: %{what} · %{where} · records since %{date}.',
    everywhere: 'all hives',
    leftOut: {
      one: '%{count} record did not fit and was left out. Name a hive or an apiary to look further back.',
      other:
        '%{count} records did not fit and were left out. Name a hive or an apiary to look further back.',
    },
    nothing: 'Nothing was looked up.',
    given: '%{given} of %{count} records, the newest first',
    byModel: 'A language model wrote this: check the records that it cites.',
  },
  source: {
    inspections: 'inspections',
    overview: 'flags, queens, inspections and tasks',
    tasks: 'open tasks',
    counts: 'mite counts',
    treatments: 'treatments',
    harvests: 'harvests',
    feedings: 'feedings',
    queens: 'current queens',
    weights: 'scales and weighed inspections',
    notes: 'notes, health signs and products',
  },
  decline: {
    unclear: 'I am not sure what you mean, so I have no matching record to show. Try one of these:',
    noRecord: 'I found no matching record.',
    unknownName: 'I found no hive or apiary called “%{name}”, so there is no matching record.',
    dose: 'I give no doses. Follow the product’s label, or ask your vet. What you gave before is on the hive’s timeline.',
    advice: 'I only report what your journal holds, and give no advice. Try one of these:',
  },
  gap: {
    earlier: 'Records before %{date} were not looked at.',
    queenNotChecked: 'Not counted, as the queen was not checked each time: %{names}.',
    tooFewInspections: 'Too few inspections since %{date} to tell: %{names}.',
    swarmNotChecked: 'Swarm signs were not checked: %{names}.',
    noInspection: 'No inspection since %{date}: %{names}.',
    noCount: 'No mite count since %{date}: %{names}.',
    noQueen: 'No current queen found: %{names}.',
    notWeighed: 'No two weights to compare: %{names}.',
  },
  queenNotSeen: {
    ask: 'Which hives had no queen seen in the last two inspections?',
    heading: {
      one: 'Queen not seen in the last inspection:',
      other: 'Queen not seen in the last %{count} inspections:',
    },
    none: {
      one: 'No matching record: I found no hive with “queen not seen” in its last inspection.',
      other:
        'No matching record: I found no hive with “queen not seen” in each of its last %{count} inspections.',
    },
  },
  lastVisit: {
    ask: 'What happened at the last inspection?',
    heading: 'The last inspection:',
    none: 'I found no inspection.',
    blank: 'nothing was noted',
  },
  swarmSigns: {
    ask: 'Which hives show swarm signs?',
    heading: 'Swarm signs at the last inspection:',
    none: 'I found no swarm signs recorded at the last inspection.',
  },
  attention: {
    ask: 'Which hives need attention?',
    heading: 'These need attention:',
    none: 'I found nothing that needs attention.',
    lastInspected: '%{reason} (inspected %{date})',
  },
  queenless: { heading: 'These are queenless:', none: 'I found no hive recorded as queenless.' },
  inspectionDue: {
    heading: 'Due an inspection, after more than %{count} days:',
    none: 'I found no hive that is due an inspection.',
  },
  tasksDue: {
    ask: 'What work is due this week?',
    heading: 'Open tasks due %{period}:',
    none: 'I found no open task due %{period}.',
    late: 'overdue',
  },
  tasksOverdue: { heading: 'Overdue tasks:', none: 'I found no overdue task.' },
  miteLoad: {
    ask: 'How heavy is the mite load?',
    heading: 'The latest mite counts, heaviest first:',
    none: 'I found no mite count.',
  },
  highMites: {
    heading: 'High, or over the month’s limit, at the latest mite count:',
    none: 'I found no hive whose latest mite count is high.',
  },
  treatments: {
    passes: '%{given} of %{passes} passes given',
    heading: 'Treatments begun %{period}:',
    none: 'I found no treatment begun %{period}.',
  },
  withdrawal: {
    ask: 'Which hives are under treatment or withdrawal?',
    heading: 'Under treatment or withdrawal today:',
    none: 'I found no treatment or withdrawal period running today.',
    through: 'withdrawal through %{date}',
    notRecorded: 'withdrawal period not recorded',
  },
  harvest: {
    ask: 'How much honey did I harvest in the last 12 months?',
    heading: '%{weight} of honey harvested %{period}:',
    none: 'I found no harvest %{period}.',
  },
  feed: {
    ask: 'How much did I feed in the last 12 months?',
    heading: '%{weight} of feed of all kinds given %{period}:',
    none: 'I found no feeding %{period}.',
  },
  queenAges: {
    ask: 'Which queens are the oldest?',
    heading: 'Current queens, oldest first:',
    none: 'I found no queen profile.',
    year: 'queen of %{year}',
  },
  weightChange: {
    ask: 'How has the weight changed in the last 30 days?',
    heading: 'Weight change %{period}:',
    none: 'I found no two weights to compare %{period}.',
    scale: 'on the scale, without sudden steps',
    byHand: 'between inspections',
  },
  weightGain: {
    heading: 'Weight gained %{period}, most first:',
    none: 'I found no gain in weight %{period}.',
  },
  weightLoss: {
    heading: 'Weight lost %{period}, most first:',
    none: 'I found no loss of weight %{period}.',
  },
  notes: {
    heading: 'Notes with %{sought}:',
    none: 'No matching record: I found no note with %{sought}.',
  },
}
