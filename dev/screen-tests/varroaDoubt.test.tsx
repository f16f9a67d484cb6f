import { randomUUID } from 'node:crypto'
import { Refused } from '../memoryServer/calls'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  saved,
  tap,
  type,
  waitFor,
} from './support'

const ONE_MITE = { points: [{ x: 0.5, y: 0.5, confidence: 0.9 }], count: 1 }

async function newCount(size = { width: 2000, height: 1500 }) {
  const { phone, hive } = await phoneWithHive()
  phone.camera.size = size
  await launch(phone, `/hive/${hive.id}?tab=monitoring`)
  for (const name of ['Count mites', 'Drop days: one more']) await tap(name)
  return { phone, path: `/varroa/new?hiveId=${hive.id}` }
}

describe('four quarters, the second too dark', () => {
  async function chooseQuarters() {
    const { phone } = await newCount()
    const { choose } = phone.camera
    phone.camera.choose = async (...asked) =>
      (await Promise.all([1, 2, 3, 4].map(() => choose(...asked)))).flat()
    let calls = 0
    phone.server.handlers['POST /varroa/analyze'] = () => {
      if (++calls === 2) throw new Refused(422, 'no_board')
      return calls === 1 ? { points: [], count: 0 } : ONE_MITE
    }
    await tap('Gallery')
    await expectShown('The total lacks photo 2.')
    for (const name of ['Review 2 mites', 'Confirm 2 mites']) await tap(name)
    return phone
  }

  it('counts the other three, and does not call that low', async () => {
    await chooseQuarters()

    await expectShown('At least 2.0 mites a day')
    await expectGone('Low')
  })

  it('asks before saving', async () => {
    const phone = await chooseQuarters()

    await tap('Save')

    await waitFor(() =>
      expect(phone.dialogs.asked).toMatchObject([{ message: 'The total lacks photo 2.' }]),
    )
  })
})

it('keeps what the keeper added on top of the marks, in view', async () => {
  await newCount()
  await tap('Take photo')
  await expectShown('3 mites marked')
  await type('Mites', '23')

  await tap('Take photo')

  await expectShown('6 marked, plus 20 of your own')
  await expectShown('26.0 mites a day')
})

it('keeps the total of a saved count whose photo is removed', async () => {
  const { phone, hive } = await phoneWithHive()
  const marked = { photoKey: randomUUID(), points: [{ x: 0.5, y: 0.5 }], finalCount: 1 }
  const count = await phone.add('varroaCount', { hiveId: hive.id, ...marked, days: 1, perDay: 1 })
  await launch(phone, `/varroa/${count.id}`)

  await tap('Remove photo')

  await expectGone('1 mite marked')
  await expectShown('1.0 mites a day')
})

it('shows no severity for a doubtful count until the keeper has checked it', async () => {
  const { phone } = await newCount()
  phone.server.handlers['POST /varroa/analyze'] = () => ({ points: [], count: 0, doubt: 'too_far' })
  await tap('Take photo')
  await expectShown(/^The count of photo 1 may be too low/)
  await expectGone('Low')
  await expectGone('Save')

  for (const name of ['Check for missed mites', 'Confirm 0 mites']) await tap(name)

  await expectShown('Low')
})

it('counts a possible mite only once it is tapped', async () => {
  const { phone } = await newCount()
  const maybe = [0.4, 0.2].map((confidence) => ({ x: confidence, y: 0.1, confidence }))
  phone.server.handlers['POST /varroa/analyze'] = () => ({ ...ONE_MITE, maybe })
  await tap('Take photo')

  for (const name of ['Review 1 mite', 'Possible mite 1', 'Confirm 2 mites', 'Save'])
    await tap(name)

  expect(await saved(phone)).toMatchObject([
    { fields: { detectedCount: 1, finalCount: 2, points: [{ x: 0.5 }, { x: 0.4 }] } },
  ])
})

describe('a photo with more pixels than may be sent', () => {
  const CAMERA = { width: 4032, height: 3024 }

  it('is counted in four pieces, and only the photo is kept', async () => {
    const { phone } = await newCount(CAMERA)

    for (const name of ['Take photo', 'Review 12 mites', 'Confirm 12 mites', 'Save'])
      await tap(name)

    const [{ fields }] = await saved(phone)
    const folder = phone.services.photoFolder(phone.user.id)
    await waitFor(async () => expect(await folder.keys()).toEqual([fields.photoKey]))
  })

  it('shows a refused piece as not counted', async () => {
    const { phone } = await newCount(CAMERA)
    const pieces = [ONE_MITE, null, ONE_MITE, ONE_MITE]
    phone.server.handlers['POST /varroa/analyze-pieces'] = () => ({ pieces })

    await tap('Take photo')

    await expectShown('3 mites marked')
    await expectShown('The total lacks part of photo 1.')
  })

  it('keeps its pieces with the draft until there is a signal', async () => {
    const { phone, path } = await newCount(CAMERA)
    phone.disconnect()
    await tap('Take photo')
    await expectShown('The total lacks photo 1.')
    phone.reconnect()
    await launch(phone, path)

    await tap('Find mites')

    await expectShown('12 mites marked')
  })
})
