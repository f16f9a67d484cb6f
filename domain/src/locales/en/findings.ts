export const findings = {
  queen: { yes: 'queen seen', no: 'queen not seen', unknown: 'queen unknown' },
  eggs: 'eggs seen',
  noEggs: 'no eggs',
  brood: 'brood %{count} of 5',
  bees: { one: '%{count} frame of bees', other: '%{count} frames of bees' },
  stores: { one: '%{count} frame of stores', other: '%{count} frames of stores' },
  temperament: 'calm %{count} of 5',
  framesOfBrood: { one: '%{count} frame of brood', other: '%{count} frames of brood' },
  seen: {
    yes: 'Yes',
    no: 'No',
    unknown: '?',
  },
}
