import { a, localTime } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { livesOf, type HiveHistory } from '.'

const died = (day: string) => a('event', { at: localTime(`${day}T12:00`), change: 'died' })

function spansOf(given: Partial<HiveHistory>) {
  const lives = livesOf({ ...a('hive'), changes: [], recordTimes: [], ...given })
  return lives.map(({ startedOn, end }) => [startedOn, end?.on])
}

it('takes a death that two phones entered for one', () => {
  expect(spansOf({ status: 'dead', changes: [died('2026-02-10'), died('2026-02-12')] })).toEqual([
    ['2024-05-01', '2026-02-10'],
  ])
})

it('starts a colony that has no entry at its first record', () => {
  expect(
    spansOf({ changes: [died('2025-02-10')], recordTimes: ['2025-05-20', '2025-08-01'] }),
  ).toEqual([
    ['2024-05-01', '2025-02-10'],
    ['2025-05-20', undefined],
  ])
})

it('takes two deaths with records between them for two colonies', () => {
  const changes = [died('2025-02-10'), died('2026-02-10')]

  expect(spansOf({ status: 'dead', changes, recordTimes: ['2025-05-20'] })).toEqual([
    ['2024-05-01', '2025-02-10'],
    ['2025-05-20', '2026-02-10'],
  ])
})
