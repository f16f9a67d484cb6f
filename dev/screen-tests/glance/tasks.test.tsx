import { dayOf } from '@broodbook/domain/dates'
import { inDays } from '../../testing/records'
import { expectGone, expectShown, launch, phoneWithHive, saved, tap } from '../support'

it('makes a task with its reminder from two chips', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/task/new?hiveId=${hive.id}`)

  await tap('Look for eggs')
  await tap('In 7 days')
  await tap('Save')

  const [{ fields }] = await saved(phone)
  expect(fields).toMatchObject({ title: 'Look for eggs', reminderOffsetMin: 0 })
  expect(dayOf(String(fields.dueAt))).toBe(dayOf(inDays(7)))
})

describe('the Tasks tab, filtered by apiary', () => {
  async function showNorthField() {
    const { phone, hive } = await phoneWithHive()
    const orchard = await phone.add('apiary', { name: 'Orchard' })
    await phone.add('task', { hiveId: hive.id, title: 'Mark the queen', dueAt: inDays(1) })
    await phone.add('task', { apiaryId: orchard.id, title: 'Mow', dueAt: inDays(1) })
    await launch(phone, '/tasks')
    await expectShown('Mow')
    await tap('North Field')
  }

  it('keeps the tasks of its hives, and drops the other apiaries’', async () => {
    await showNorthField()

    await expectShown('Mark the queen')
    await expectGone('Mow')
  })

  it('shows every task again when a count leads there', async () => {
    await showNorthField()

    await tap('Apiaries')
    await tap('Due this week: 2')

    await expectShown('Mow')
  })
})
