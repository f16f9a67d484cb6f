import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { eachDayOfInterval } from 'date-fns'
import { readHiveSummaries, withAttention } from '@/core/data'
import { queens, tasks } from '@/core/journal'
import { localTime } from '../../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  phoneWithYard,
  setClock,
  tap,
  tapAll,
} from '../support'

beforeEach(() => setClock('2026-05-09T12:00'))
afterEach(() => jest.useRealTimers())

it('follows a colony from charged cells through a split to a laying queen, with no false alarm', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id })
  const alarms = []

  /** Notes the hive's reasons on each day until then, and opens it that morning. */
  async function waitUntil(day) {
    const summaries = (await phone.read(readHiveSummaries)).filter(({ id }) => id === hive.id)
    for (const date of eachDayOfInterval({ start: new Date(), end: `${day}T08:00` })) {
      alarms.push(...withAttention(summaries, DEFAULT_PREFERENCES, date)[0].reasons)
    }
    setClock(`${day}T08:00`)
    await launch(phone, `/hive/${hive.id}`)
  }

  await launch(phone, `/hive/${hive.id}`)
  await tapAll('Add inspection', 'Queen seen: Yes', 'Swarm signs: Charged', 'Save')
  await tapAll('Make a split', /The new hive, H2$/, /Open cells$/, 'Save')
  await expectShown('day 0')
  await expectGone('Needs attention')

  await waitUntil('2026-05-16')
  await tapAll(
    'Add inspection',
    'Done: Leave one cell',
    'Eggs seen: No',
    'Swarm signs: Charged',
    'Save',
  )
  await expectShown('day 7')

  await waitUntil('2026-05-26')
  await expectShown('day 17')
  await expectShown('to 5 Jun')
  await expectGone('Needs attention')

  await waitUntil('2026-06-06')
  await tapAll('Add inspection', 'Eggs seen: No', 'Save')
  await expectShown('day 28')

  await waitUntil('2026-06-12')
  await tapAll('Add inspection', 'Eggs seen: Yes', 'Save', 'Add her profile')
  await expectGone('Needs attention')
  await expectGone('day 34')

  await waitUntil('2026-06-26')
  await expectShown('New queen')
  expect(alarms).toEqual([])
}, 600_000)

it('offers to skip a hive in a round while its queen mates', async () => {
  const { phone, apiary, hives } = await phoneWithYard(['H1', 'H2'])
  await phone.add('queenPlan', { hiveId: hives[0].id, at: localTime('2026-04-22T12:00') })
  await phone.add('queenPlan', { hiveId: hives[1].id, at: localTime('2026-05-02T12:00') })
  await launch(phone, `/apiary/${apiary.id}/round`)

  await expectShown(/Leave shut to 19 May/)
  await tap('Skip H1')

  await expectShown('Inspect H2')
  await expectShown('Queen seen')
  await expectGone('Skip H2')
})

it('ends the queen and plans the next at a visit that finds a swarm gone', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id })
  await launch(phone, `/hive/${hive.id}`)

  await tapAll('Add inspection', 'Swarm signs: Swarmed', /A sealed cell$/, 'Save')

  await expectShown('day 0')
  expect(await phone.read((db) => db.select().from(queens))).toMatchObject([
    { endReason: 'swarmed' },
  ])
  expect(await phone.read((db) => db.$count(tasks))).toBe(4)
})
