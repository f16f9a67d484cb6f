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
  wasSkipped: 'Skipped',
  inspected: { one: '%{count} inspected', other: '%{count} inspected' },
  skipped: { one: '%{count} skipped', other: '%{count} skipped' },
}
