import { beforeEach, describe, expect, it } from 'vitest'
import { editInAct, endColony, readAct, restockHive } from '@/core/data'
import { editQueen } from '@/features/queens/saveQueen'
import { requeen, split, strips, visit } from './doings'
import { newYard, noonOf, type Yard } from './yard'

const [EARLIER, MAY, JUNE] = ['2026-05-10', '2026-05-14', '2026-06-30'].map(noonOf)

let yard: Yard
let h1: Yard['hives'][0]

beforeEach(async () => {
  yard = await newYard()
  h1 = yard.hives[0]
})

async function redate(act, at: string) {
  await yard.write((writer) => editInAct(writer, 'event', act.made.event[0], { at }))
  return yard.read((db) => readAct(db, { actId: act.id }))
}

it('moves both hives and both queens of a split', async () => {
  const act = await yard.act((one) => split(one, h1, MAY))

  expect(await redate(act, EARLIER)).toMatchObject({
    made: {
      event: [{ at: EARLIER }, { at: EARLIER }],
      hive: [{ establishedOn: '2026-05-10' }],
      queen: [{ startedOn: '2026-05-10' }],
    },
    changed: { queen: [{ endedOn: '2026-05-10' }] },
  })
})

it('moves an act’s open tasks by as many days', async () => {
  const act = await yard.act(async (one) => {
    await split(one, h1, MAY)
    await one.create('task', { hiveId: h1.id, title: 'Look for eggs', dueAt: JUNE })
  })

  expect((await redate(act, EARLIER)).made.task).toMatchObject([{ dueAt: noonOf('2026-06-26') }])
})

it('refuses to put a death after the new bees', async () => {
  const death = await yard.act((act) => endColony(act, h1.id, 'dead', { at: EARLIER }))
  await yard.act((act) => restockHive(act, h1.id, { at: MAY, origin: 'swarm' }))

  await expect(redate(death, JUNE)).rejects.toMatchObject({ fields: { at: 'out_of_order' } })
})

describe('a visit with a treatment', () => {
  const visitWith = (keepsLength: boolean) =>
    yard.act((act) => visit(act, h1, MAY, { ...strips(MAY), keepsLength }))

  it.each([
    ['moves a last day that only followed', true, '2026-07-01'],
    ['keeps a last day that the keeper picked', false, '2026-07-05'],
  ])('%s, and its withdrawal', async (_case, keepsLength, withdrawalEndsOn) => {
    const { made } = await redate(await visitWith(keepsLength), EARLIER)

    expect(made.event).toContainEqual(expect.objectContaining({ at: EARLIER, withdrawalEndsOn }))
  })

  it('cannot pass a last day that the keeper picked', async () => {
    await expect(redate(await visitWith(false), JUNE)).rejects.toMatchObject({
      fields: { at: 'after_last_day' },
    })
  })
})

describe('a requeening', () => {
  const requeenH1 = (day = '2026-05-14') => yard.act((act) => requeen(act, h1.id, day))

  it('ends the old queen on the day on which the new one came', async () => {
    expect((await requeenH1('2025-06-20')).changed.queen).toMatchObject([{ endedOn: '2025-06-20' }])
  })

  it.each([
    ['2026-05-01', '2026-05-14'],
    ['2026-05-20', '2026-05-20'],
  ])(
    'whose old queen is said to have gone on %s has the new one since %s',
    async (endedOn, startedOn) => {
      const { made, changed } = await requeenH1()

      await yard.write((writer) =>
        editQueen(writer, changed.queen[0], { ...changed.queen[0], endedOn }),
      )

      expect(await yard.find('queen', made.queen[0].id)).toMatchObject({ startedOn })
    },
  )

  it('cannot begin while a past queen was still there', async () => {
    await yard.act((act) => split(act, h1, MAY))

    await expect(requeenH1('2026-05-01')).rejects.toMatchObject({
      fields: { startedOn: 'two_queens' },
    })
  })
})
