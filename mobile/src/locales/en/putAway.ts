export const putAway = {
  title: 'Put away',
  detail: 'It leaves your list and keeps its history. Bees bring it back.',
  notice: 'This apiary is put away.',
  bringBack: 'Bring it back',
  some: { one: '%{count} apiary put away', other: '%{count} apiaries put away' },
}
