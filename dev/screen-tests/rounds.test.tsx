import { findRecord } from '@/core/journal'
import { labelCode } from '@/features/labels/labelCode'
import { deletionOf } from '../testing/changes'
import { creation, inDays } from '../testing/records'
import {
  act,
  expectGone,
  expectShown,
  launch,
  phoneWithYard,
  saved,
  screen,
  tap,
  tapAll,
  waitFor,
} from './support'

async function startRound(fill?) {
  const yard = await phoneWithYard(['H1', 'H2', 'H10'])
  await fill?.(yard.phone, yard.hives[0].id)
  await launch(yard.phone, `/apiary/${yard.apiary.id}`)
  await tap('Start round')
  return yard
}

it('goes through the hives in order', async () => {
  await startRound()

  await tap('Queen seen: Yes')
  await tap('Save and go to H2')

  await expectShown('Save and go to H10')
})

it('cannot save a hive about which nothing was said', async () => {
  await startRound()

  expect(await screen.findByRole('button', { name: 'Save and go to H2' })).toBeDisabled()
})

it('fills in only the slow observations from last time', async () => {
  const slow = { broodPattern: 4, framesOfBees: 12, framesOfStores: 3, temperament: 5 }
  const { phone } = await startRound(({ add }, hiveId) =>
    add('inspection', { hiveId, ...slow, queenSeen: 'yes', eggsSeen: true, swarmSigns: 'none' }),
  )

  await tap('As last time')
  await tap('Save and go to H2')
  await expectShown('Save and go to H10')

  expect(await saved(phone)).toMatchObject([
    { fields: { ...slow, queenSeen: null, eggsSeen: null, swarmSigns: null } },
  ])
})

it('lets a hive’s task be ticked off in its form', async () => {
  const { phone } = await startRound(({ add }, hiveId) =>
    add('task', { hiveId, title: 'Add a super', dueAt: inDays(1) }),
  )

  await tap('Done: Add a super')

  await waitFor(() =>
    expect(phone.server.changes).toMatchObject([
      { type: 'task', fields: { doneAt: expect.any(String) } },
    ]),
  )
})

it('jumps to the hive whose label is scanned', async () => {
  const { phone, hives } = await startRound()

  await tap('Scan a label')
  await phone.scanner.show(labelCode(hives[2].id))

  await expectShown('Inspect H10')
})

it('resumes where it was after the app is killed', async () => {
  const { phone } = await startRound()
  await tap('Skip')
  await expectShown('Inspect H2')

  await launch(phone)
  await tap('Resume round')

  await expectShown('Inspect H2')
})

it('ends on a summary of what was found and skipped', async () => {
  await startRound()

  await tap('Swarm signs: Charged')
  await tap('Brood pattern: 4')
  await tap('Save and go to H2')
  await expectShown('Inspect H2')
  await tap('End the round here')

  await expectShown('1 inspected · 2 skipped')
  await expectShown('Charged cells')
  expect(await screen.findByLabelText(/^Pattern 4/)).toBeTruthy()
})

it('starts afresh once it is finished', async () => {
  await startRound()
  await tap('End the round here')

  await tap('Finish round')

  await expectShown('Start round')
  await expectGone('Resume round')
})

describe('when another phone deletes a hive', () => {
  async function deleteElsewhere(phone, hive) {
    const accept = phone.server.handlers['POST /sync']
    phone.server.handlers['POST /sync'] = (call) => {
      phone.server.handlers['POST /sync'] = accept
      return { ...accept(call), records: [deletionOf(creation('hive', hive), inDays(0))] }
    }
    await act(async () => phone.reconnect())
    await waitFor(async () =>
      expect(await phone.read((db) => findRecord(db, 'hive', hive.id))).toBeNull(),
    )
  }

  it('passes over it', async () => {
    const { phone, hives } = await startRound()
    await tap('Queen seen: Yes')

    await deleteElsewhere(phone, hives[1])
    await tap(/^Save and go/)

    await expectShown('Inspect H10')
  })

  it('still saves what was being entered for it, even with a flag', async () => {
    const { phone, hives } = await startRound()
    await tapAll('Queen seen: Yes', 'Set flag', 'Flag: Red')

    await deleteElsewhere(phone, hives[0])
    await tap('Save and go to H2')
    await expectShown('Inspect H2')

    expect(await saved(phone)).toMatchObject([{ fields: { queenSeen: 'yes' } }])
  })
})
