import { dayOf } from '@broodbook/domain/dates'
import { range } from 'es-toolkit/math/range'
import { hives as hivesTable, honeyTakes } from '@/core/journal'
import { creation, inDays } from '../testing/records'
import {
  expectShown,
  fromAnotherPhone,
  launch,
  phoneWithYard,
  pick,
  pickDate,
  saved,
  tap,
  tapAll,
  type,
  waitFor,
} from './support'

const hivesOn = (phone) => phone.read((db) => db.select().from(hivesTable).orderBy(hivesTable.name))

describe('moving hives back', () => {
  async function chooseBack() {
    const { phone, apiary, hives } = await phoneWithYard(['H1', 'H2', 'H3'])
    const homes = [
      await phone.add('apiary', { name: 'Moor' }),
      await phone.add('apiary', { name: 'Orchard' }),
    ]
    for (const [index, home] of homes.entries()) {
      await phone.add('event', {
        hiveId: hives[index].id,
        at: inDays(-20),
        kind: 'colonyChange',
        change: 'moved',
        fromApiaryId: home.id,
        toApiaryId: apiary.id,
      })
    }
    await launch(phone, `/apiary/${apiary.id}`)
    await tapAll('Many hives at once', 'Move')
    await pick('To apiary', 'Back where each came from')
    await expectShown('No earlier apiary to go back to: H3.')
    await tap(/^Leave it out/)
    return { phone, hives, places: [...homes, apiary].map(({ id }) => ({ apiaryId: id })) }
  }

  it('takes each to where it came from, and leaves one that came from nowhere', async () => {
    const { phone, places } = await chooseBack()

    await tap('Save for 2 hives')

    await expectShown('Saved for 2 hives')
    expect(await hivesOn(phone)).toMatchObject(places)
  })

  it('does not send a hive out again that another phone has just taken home', async () => {
    const { phone, hives, places } = await chooseBack()
    const [hive] = hives
    const move = { hiveId: hive.id, at: inDays(-1), fromApiaryId: hive.apiaryId }
    fromAnotherPhone(phone, [
      creation('hive', { ...hive, ...places[0] }, move.at),
      creation('event', { ...move, kind: 'colonyChange', change: 'moved' }),
    ])
    phone.reconnect()
    await waitFor(async () => expect((await hivesOn(phone))[0]).toMatchObject(places[0]))

    await tap('Save for 2 hives')

    await expectShown('Saved for 2 hives')
    expect(await hivesOn(phone)).toMatchObject(places)
  })
})

describe('the deaths of several colonies', () => {
  async function loseTwo() {
    const { phone, apiary } = await phoneWithYard(['H1', 'H2', 'H3', 'H4'])
    await launch(phone, `/apiary/${apiary.id}`)
    await tapAll('Select', /^H1/, /^H3/, 'More', 'Died or sold')
    await pick('Cause', 'Varroa')
    await tap('Save for 2 hives')
    await expectShown('Saved for 2 hives')
    return phone
  }

  it('are saved after a question, each as an act of its own', async () => {
    const phone = await loseTwo()

    const deaths = (await saved(phone)).filter(({ fields }) => fields.deathCause === 'varroa')
    expect(new Set(deaths.map(({ fields }) => fields.actId)).size).toBe(2)
    expect(phone.dialogs.asked).toMatchObject([
      { title: 'Mark 2 colonies as dead?', message: 'H1, H3' },
    ])
  })

  it('are undone together', async () => {
    const phone = await loseTwo()

    await tap('Undo')

    await waitFor(async () =>
      expect(await hivesOn(phone)).toMatchObject(Array(4).fill({ status: 'active' })),
    )
  })

  it('name the hive that cannot have died that day, so that it can be left out', async () => {
    const { phone, apiary, hives } = await phoneWithYard(['H1', 'H2', 'H3'])
    await phone.add('queen', { hiveId: hives[1].id, startedOn: dayOf(inDays(-2)) })
    await launch(phone, `/apiary/${apiary.id}/batch?job=ending`)
    await pickDate('Date', new Date(inDays(-9)))

    await tap('Save for 3 hives')
    await expectShown('This concerns H2.')
    await tapAll(/^Leave it out/, 'Save for 2 hives')

    await expectShown('Saved for 2 hives')
  })
})

it('says once in the register where a row of treated hives has gone', async () => {
  const { phone, hives } = await phoneWithYard(['H1', 'H2', 'H3', 'H4'])
  const { id: fromApiaryId } = await phone.add('apiary', { name: 'Moor' })
  for (const { id: hiveId } of hives) {
    await phone.add('event', { hiveId, kind: 'treatment', product: 'Thymol' })
    await phone.add('event', {
      hiveId,
      at: inDays(-1),
      kind: 'colonyChange',
      change: 'moved',
      fromApiaryId,
    })
  }

  await launch(phone, '/register')

  await expectShown('H1–H4 (now at North Field)')
})

it('makes a lot of two hives out of twenty, one unfolded and one searched for', async () => {
  const { phone, hives } = await phoneWithYard(range(1, 21).map((number) => `H${number}`))
  for (const { id } of hives) {
    await phone.add('honeyTake', { hiveId: id, at: inDays(-1), supersTaken: 1 })
  }
  await launch(phone, '/lot/new')

  await tapAll(/^Honey in this lot/, 'Select none', /^Show the hives of/, 'H2')
  await type('Search by name', 'h19')
  await tapAll('H19', 'Done', 'Save')

  await expectShown('Where it came from')
  const takes = await phone.read((db) => db.select().from(honeyTakes))
  const inLot = takes.filter(({ lotId }) => lotId).map(({ hiveId }) => hiveId)
  expect(new Set(inLot)).toEqual(new Set([hives[1].id, hives[18].id]))
})
