import { randomUUID } from 'node:crypto'
import { setTimeout as wait } from 'node:timers/promises'
import { photoKeysOf } from '@broodbook/domain/records'
import { afterAll, describe, expect, it } from 'vitest'
import { putTextBack, updateSyncState } from '@/core/journal'
import { startServer } from '../testing/server'
import { answering, losingTheReply } from './adapters'
import { twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

it('keeps a withdrawal period when the other phone sets the last day, and works out the end', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const { id } = await home.add('event', { hiveId: h1.id, kind: 'treatment', product: 'Apivar' })
  await syncBoth()
  await home.write((writer) => writer.update('event', id, { withdrawalDays: 42 }))
  await yard.write((writer) => writer.update('event', id, { lastDayOn: '2025-06-01' }))

  await syncBoth()

  expect(await home.find('event', id)).toMatchObject({
    withdrawalDays: 42,
    withdrawalEndsOn: '2025-07-13',
  })
})

it('keeps corrected mites when the other phone changes the days, and rates them by the account’s thresholds', async () => {
  const { keeper, yard, home, h1, syncBoth } = await twoPhones(server)
  await keeper.http.patch('/account', { varroaHighAbove: 20 })
  const { id } = await home.add('varroaCount', { hiveId: h1.id, finalCount: 7, days: 7 })
  await syncBoth()
  const corrected = { finalCount: 84, photoKey: randomUUID() }
  await home.write((writer) =>
    writer.update('varroaCount', id, { ...corrected, perDay: 12, severity: 'moderate' }),
  )
  await yard.write((writer) => writer.update('varroaCount', id, { days: 6, perDay: 7 / 6 }))

  await syncBoth()

  expect(await yard.find('varroaCount', id)).toMatchObject({
    ...corrected,
    days: 6,
    perDay: 14,
    severity: 'moderate',
  })
})

describe('a note that two phones hold', () => {
  async function shareNote() {
    const world = await twoPhones(server)
    const opened = await world.home.add('inspection', { hiveId: world.h1.id, note: 'Calm' })
    await world.syncBoth()
    async function type(phone: Phone, note: string) {
      // With no offset, both phones stamp by one clock, however slow the last reply was.
      await phone.write(({ db }) => updateSyncState(db, { clockOffsetMs: 0 }))
      await wait(2)
      await phone.write((writer) => writer.update('inspection', opened.id, { note }))
    }
    const noteAtHome = async () => (await world.home.find('inspection', opened.id))?.note
    return { ...world, opened, type, noteAtHome }
  }

  it('keeps the later text and lists the earlier, when the later arrives first', async () => {
    const { yard, home, type, syncBoth, noteAtHome } = await shareNote()
    await type(yard, 'Earlier')
    await type(home, 'Later')

    await syncBoth()

    expect([await noteAtHome(), await yard.lostTexts()]).toMatchObject([
      'Later',
      [{ text: 'Earlier' }],
    ])
  })

  it('does the same when the later arrives last, and its first reply is lost', async () => {
    const { yard, home, type, syncBoth, noteAtHome } = await shareNote()
    await type(home, 'Earlier')
    await type(yard, 'Later')
    await home.sync()

    await expect(yard.sync({ adapter: losingTheReply })).rejects.toThrow('Network Error')
    await syncBoth()

    expect([await noteAtHome(), await yard.lostTexts()]).toMatchObject([
      'Later',
      [{ text: 'Earlier' }],
    ])
  })

  it('takes the listed text at its end, once', async () => {
    const { yard, home, type, syncBoth, noteAtHome } = await shareNote()
    await type(yard, 'Earlier')
    await type(home, 'Later')
    await syncBoth()
    const [lost] = await yard.lostTexts()

    await yard.write((writer) => putTextBack(writer, lost))
    await yard.write((writer) => putTextBack(writer, lost))
    await syncBoth()

    expect([await noteAtHome(), await yard.lostTexts()]).toEqual(['Later\nEarlier', []])
  })

  it('lists a text that arrived while the form was open', async () => {
    const { yard, home, opened, type, syncBoth } = await shareNote()
    await type(home, 'Typed meanwhile')
    await syncBoth()

    await yard.write((writer) => writer.edit('inspection', opened, { note: 'Saved over it' }))

    expect(await yard.lostTexts()).toMatchObject([{ text: 'Typed meanwhile' }])
  })

  it('lists a refused text that was no longer in the note when it was edited again', async () => {
    const { yard, home, type } = await shareNote()
    await type(home, 'From home')
    await home.sync()
    await type(yard, 'Refused')
    await yard.sync({ adapter: answering(413) })

    await type(yard, 'From home, and more')

    expect(await yard.lostTexts()).toMatchObject([{ text: 'Refused' }])
  })

  it('lists nothing that a keeper saw and typed over', async () => {
    const { yard, home, type, syncBoth } = await shareNote()
    await type(home, 'First')
    await syncBoth()
    await type(yard, 'Second')
    await type(yard, 'Third')

    await syncBoth()

    expect([await home.lostTexts(), await yard.lostTexts()]).toEqual([[], []])
  })
})

it('keeps the photo that each phone adds to one count', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const { id } = await home.add('varroaCount', { hiveId: h1.id })
  await syncBoth()
  const keys = [await home.takePhoto(), await yard.takePhoto()]
  await home.write((writer) => writer.update('varroaCount', id, { photoKey: keys[0] }))
  await yard.write((writer) => writer.update('varroaCount', id, { photoKey: keys[1] }))

  await syncBoth()

  expect(photoKeysOf(await home.find('varroaCount', id))).toEqual(keys)
})

it('works out the withdrawal’s end of a refused treatment that is then given its period', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const { id } = await yard.add('event', {
    hiveId: h1.id,
    kind: 'treatment',
    product: 'Strips',
    lastDayOn: '2026-05-01',
  })
  await yard.sync({ adapter: answering(413) })

  await yard.write((writer) => writer.update('event', id, { withdrawalDays: 42 }))
  await syncBoth()

  expect(await home.find('event', id)).toMatchObject({ withdrawalEndsOn: '2026-06-12' })
})
