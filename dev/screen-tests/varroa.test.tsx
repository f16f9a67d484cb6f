import { dayOf } from '@broodbook/domain/dates'
import { Refused } from '../memoryServer/calls'
import { inDays } from '../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  pickDate,
  saved,
  tap,
  type,
  waitFor,
} from './support'

async function newCountOfSevenDays() {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/varroa/new?hiveId=${hive.id}`)
  await tap('Drop days: Not set')
  await tap('Drop days: 7')
  return { phone, hive }
}

describe('a new count', () => {
  it('cannot be saved while it is only the detector’s proposal', async () => {
    await newCountOfSevenDays()

    await tap('Take photo')

    await expectShown('Review 3 mites')
    await expectGone('Save')
  })

  it('drops the least certain mite when the first crop is rejected', async () => {
    const { phone } = await newCountOfSevenDays()
    await tap('Take photo')

    await tap('Review 3 mites')
    await tap('Mite 1')
    await tap('Confirm 2 mites')
    await tap('Save')

    const points = [
      { x: 0.2, y: 0.3 },
      { x: 0.4, y: 0.8 },
    ]
    expect(await saved(phone)).toMatchObject([
      { fields: { detectedCount: 3, finalCount: 2, points } },
    ])
  })

  it('keeps a total that is typed while a photo is being analysed', async () => {
    const { phone } = await newCountOfSevenDays()
    const analyse = phone.server.handlers['POST /varroa/analyze']
    const held = []
    phone.server.handlers['POST /varroa/analyze'] = (call) =>
      new Promise((resolve) => held.push(() => resolve(analyse(call))))
    await tap('Take photo')
    await waitFor(() => expect(held).toHaveLength(1))

    await type('Mites', '42')
    held[0]()

    await expectShown('3 mites marked')
    await expectShown('6.0 mites a day')
  })

  it('adds up several photos', async () => {
    await newCountOfSevenDays()

    await tap('Take photo')
    await expectShown('Review 3 mites')
    await tap('Take photo')

    await expectShown('Review 6 mites')
  })

  it('keeps a typed total when a photo is added', async () => {
    const { phone } = await newCountOfSevenDays()
    await type('Mites', '42')

    await tap('Take photo')
    await expectShown('Mark by hand')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([{ fields: { finalCount: 42, detectedCount: null } }])
  })

  it('asks for another photo when no board is seen', async () => {
    const { phone } = await newCountOfSevenDays()
    phone.server.handlers['POST /varroa/analyze'] = () => {
      throw new Refused(422, 'no_board')
    }

    await tap('Take photo')

    await expectShown('No board detected — retake in even light')
  })

  it('can be typed and saved when analysis is offline', async () => {
    const { phone } = await newCountOfSevenDays()
    phone.disconnect()

    await tap('Take photo')
    await expectShown('Offline — try again when connected')
    await type('Mites', '14')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([
      { fields: { perDay: 2, severity: 'low', detectedCount: null } },
    ])
  })

  it('offers a red flag and a task when it is high', async () => {
    const { phone } = await newCountOfSevenDays()

    await type('Mites', '71')
    await tap('Set a red flag')
    await tap('Add a task for tomorrow')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([
      { type: 'varroaCount', fields: { severity: 'high' } },
      { type: 'hive', fields: { flag: 'red' } },
      { type: 'task', fields: { title: 'Decide on a varroa treatment' } },
    ])
  })

  it('offers no treatment task for a dead colony', async () => {
    const { phone, hive } = await phoneWithHive()
    const dead = await phone.add('hive', { apiaryId: hive.apiaryId, name: 'H2', status: 'dead' })
    await launch(phone, `/varroa/new?hiveId=${dead.id}`)

    await tap('Drop days: one more')
    await type('Mites', '71')

    await expectShown('High')
    await expectGone('Add a task for tomorrow')
  })

  it('says when it is taken during a treatment', async () => {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', {
      hiveId: hive.id,
      kind: 'treatment',
      product: 'Strips',
      at: inDays(-3),
      lastDayOn: dayOf(inDays(9)),
    })

    await launch(phone, `/varroa/new?hiveId=${hive.id}`)

    await expectShown(/^Counted during a treatment/)
  })
})

describe('a saved count', () => {
  async function openCount() {
    const { phone, hive } = await phoneWithHive({ varroaModerateFrom: 0.5 })
    const count = await phone.add('varroaCount', { hiveId: hive.id, perDay: 1, severity: 'low' })
    await launch(phone, `/varroa/${count.id}`)
    return phone
  }

  it('changes nothing when saved as it was, though the thresholds have moved', async () => {
    const phone = await openCount()

    await tap('Save')

    expect(await saved(phone)).toEqual([])
  })

  it('changes only its date when that is changed', async () => {
    const phone = await openCount()

    await pickDate('Date', new Date(2025, 3, 2))
    await tap('Save')

    expect((await saved(phone)).map(({ fields }) => Object.keys(fields))).toEqual([['at']])
  })
})
