export const passes = {
  lastGiven: 'Pass %{pass} was given %{when}',
  gap: 'Pass %{pass} was not recorded.',
  when: 'When',
  beforeLastPass: 'This is before the last pass',
  record: {
    one: 'Record for %{count} hive',
    other: 'Record for %{count} hives',
  },
  recorded: {
    one: 'Pass recorded for %{count} hive',
    other: 'Pass recorded for %{count} hives',
  },
  notGiven: 'Not giving it?',
  skip: {
    action: 'Skip this pass',
    title: 'Skip this pass?',
    message: 'Its task is closed and no treatment is recorded. Later passes keep their days.',
  },
  end: {
    action: 'End the series',
    title: 'End the series here?',
    message:
      'This pass and the later ones are skipped. Withdrawal then counts from the last pass given.',
  },
  closed: {
    title: 'No pass to record',
    message: 'It has been recorded or skipped, or none of its hives is left here.',
  },
}
