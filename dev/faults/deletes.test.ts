import { afterAll, describe, expect, it } from 'vitest'
import { updateSyncState } from '@/core/journal'
import { retryFailures } from '@/core/sync'
import { startServer } from '../testing/server'
import { answering, losingTheReply } from './adapters'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

describe('a delete of a hive in which another phone had worked, unseen', () => {
  async function deleteUnseen() {
    const world = await twoPhones(server)
    const { yard, home, h2 } = world
    const inspection = await home.add('inspection', { hiveId: h2.id })
    const treatment = await home.add('event', {
      hiveId: h2.id,
      kind: 'treatment',
      product: 'Apivar',
    })
    await yard.write((writer) => writer.remove('hive', h2.id))
    await world.syncBoth()
    return { ...world, inspection, treatment, failures: await yard.failures() }
  }

  it('shows the hive again, and names that work', async () => {
    const { yard, h2, inspection, treatment, failures } = await deleteUnseen()

    expect(await yard.find('hive', h2.id)).toEqual(h2)
    expect(failures).toMatchObject([
      { refusal: { code: 'changed_later', unseen: [{ id: inspection.id }, { id: treatment.id }] } },
    ])
  })

  it('is no longer listed once the keeper deletes the hive again', async () => {
    const { yard, h2 } = await deleteUnseen()

    await yard.write((writer) => writer.remove('hive', h2.id))

    expect([await yard.failures(), await yard.countUnsent()]).toEqual([[], 1])
  })

  it('goes through when the keeper insists', async () => {
    const { yard, home, h2, failures, syncBoth } = await deleteUnseen()

    await yard.write((writer) => retryFailures(writer, failures))
    await syncBoth()

    expect(await home.find('hive', h2.id)).toBeNull()
  })

  it('is refused again for work that its card had not named', async () => {
    const { yard, home, h2, failures, syncBoth } = await deleteUnseen()
    const { id } = await home.add('queen', { hiveId: h2.id })
    await syncBoth()

    await yard.write((writer) => retryFailures(writer, failures))
    await yard.sync()

    expect(await yard.failures()).toMatchObject([{ refusal: { unseen: [{ id }] } }])
  })
})

it('judges a delete by what was pulled when it was made, not when it is sent', async () => {
  const { yard, home, h1 } = await twoPhones(server)
  await home.add('inspection', { hiveId: h1.id })
  await home.sync()
  await yard.write((writer) => writer.remove('hive', h1.id))
  await yard.sync({ adapter: answering(413) })

  await yard.write((writer) => retryFailures(writer, [{ id: h1.id, kind: 'deletion' }]))
  await yard.sync()

  expect(await yard.failures()).toMatchObject([{ refusal: { code: 'changed_later' } }])
})

it('does not let a phone’s own edit hide another phone’s from its delete', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  await home.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
  await yard.write((writer) => writer.update('hive', h1.id, { type: 'warre' }))
  await yard.write((writer) => writer.remove('hive', h1.id))

  await syncBoth()

  expect(await yard.find('hive', h1.id)).toMatchObject({ flag: 'red' })
})

it('does not count a phone’s own writes against it, though it never heard that they arrived', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  await yard.add('inspection', { hiveId: h1.id })
  await expect(yard.sync({ adapter: losingTheReply })).rejects.toThrow('Network Error')
  await yard.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
  await yard.write((writer) => writer.remove('hive', h1.id))

  await syncBoth()

  expect([await home.find('hive', h1.id), await yard.countUnsent()]).toEqual([null, 0])
})

it('lists what a phone saved in a hive after deleting it, and lets the delete stand', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  await yard.write((writer) => writer.remove('hive', h1.id))
  await yard.write(({ db }) => updateSyncState(db, { clockOffsetMs: 1000 }))
  const { id } = await yard.add('inspection', { hiveId: h1.id, note: 'Calm' })

  await syncBoth()

  expect([await home.find('hive', h1.id), await yard.failures()]).toMatchObject([
    null,
    [{ id, kind: 'creation', fields: { note: 'Calm' } }],
  ])
})
