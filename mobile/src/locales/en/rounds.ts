export const rounds = {
  start: 'Start round',
  resume: 'Resume round',
  position: '%{place} of %{total}',
  saveAndGo: 'Save and go to %{name}',
  saveAndFinish: 'Save and finish',
  skip: 'Skip',
  end: 'End the round here',
  summary: 'Round',
  finish: 'Finish round',
  old: {
    message: {
      one: 'The round of %{date} (%{ago}) was left with one hive to go.',
      other: 'The round of %{date} (%{ago}) was left with %{count} hives to go.',
    },
    goOnToday: 'Do the rest today',
    finishFor: 'Enter the rest for %{date}',
    startAfresh: 'Start afresh',
  },
  wasSkipped: 'Skipped',
  inspected: { one: '%{count} inspected', other: '%{count} inspected' },
  skipped: { one: '%{count} skipped', other: '%{count} skipped' },
}
