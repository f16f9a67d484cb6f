import { randomUUID } from 'node:crypto'
import { range } from 'es-toolkit'
import { Refused } from '../memoryServer/calls'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  saved,
  tap,
  tapAll,
  type,
  waitFor,
} from './support'

const ONE_MITE = { points: [{ x: 0.5, y: 0.5, confidence: 0.9 }], count: 1 }
const CHECKED = 'I checked: the total is right'

async function newCount(size = { width: 2000, height: 1500 }) {
  const { phone, hive } = await phoneWithHive()
  phone.camera.size = size
  await launch(phone, `/hive/${hive.id}?tab=monitoring`)
  await tapAll('Count mites', 'Drop days: one more')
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
    await expectShown(/^The total lacks photo 2/)
    await tapAll('Review 2 mites', 'Confirm 2 mites')
    return phone
  }

  it('counts the other three, and does not call that low', async () => {
    await chooseQuarters()

    await expectShown('At least 2.0 mites a day')
    await expectGone('Low')
  })

  it('cannot be saved as it is', async () => {
    await chooseQuarters()

    await tap('Save')

    await expectShown('May be too low')
  })

  it('is saved once the keeper has checked the board', async () => {
    const phone = await chooseQuarters()

    await tapAll('Save', CHECKED, 'Save')

    expect(await saved(phone)).toMatchObject([{ fields: { finalCount: 2, severity: 'low' } }])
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

it('shows no severity for a doubtful count until the keeper has checked the board', async () => {
  const { phone, path } = await newCount()
  phone.server.handlers['POST /varroa/analyze'] = () => ({ ...ONE_MITE, doubt: 'too_far' })
  await tapAll('Take photo', 'Review 1 mite', 'Confirm 1 mite')
  await launch(phone, path)
  await expectShown(/^The count of photo 1 may be too low/)
  await expectGone('Low')

  await tap(CHECKED)

  await expectShown('Low')
})

it('does not call a doubtful count high, or offer a red flag for it', async () => {
  const { phone } = await newCount()
  const points = range(11).map((mite) => ({ x: mite / 11, y: 0.5, confidence: 0.9 }))
  phone.server.handlers['POST /varroa/analyze'] = () => ({ points, count: 11, doubt: 'unclear' })

  await tapAll('Take photo', 'Review 11 mites', 'Confirm 11 mites')

  await expectShown('At least 11.0 mites a day')
  await expectGone('High')
  await expectGone('Set a red flag')
})

it('keeps what was tapped when the review is closed halfway', async () => {
  await newCount()

  await tapAll('Take photo', 'Review 3 mites', 'Mite 1', 'Close')

  await expectShown('Review 2 mites')
})

it('takes the next quarter while the last is being analysed', async () => {
  const { phone } = await newCount()
  const held = []
  phone.server.handlers['POST /varroa/analyze'] = () => new Promise((answer) => held.push(answer))
  for (const number of [1, 2]) {
    await tap('Take photo')
    await expectShown(`Photo ${number}`)
  }

  for (const turn of [0, 1]) await waitFor(() => held[turn](ONE_MITE))

  await expectShown('Review 2 mites')
})

it('counts a possible mite only once it is tapped', async () => {
  const { phone } = await newCount()
  const maybe = [0.4, 0.2].map((confidence) => ({ x: confidence, y: 0.1, confidence }))
  phone.server.handlers['POST /varroa/analyze'] = () => ({ ...ONE_MITE, maybe })
  await tap('Take photo')

  await tapAll('Review 1 mite', 'Possible mite 1', 'Confirm 2 mites', 'Save')

  expect(await saved(phone)).toMatchObject([
    { fields: { detectedCount: 1, finalCount: 2, points: [{ x: 0.5 }, { x: 0.4 }] } },
  ])
})

describe('a photo with more pixels than may be sent', () => {
  const CAMERA = { width: 4032, height: 3024 }

  it('is counted in four pieces, and only the photo is kept', async () => {
    const { phone } = await newCount(CAMERA)

    await tapAll('Take photo', 'Review 12 mites', 'Confirm 12 mites', 'Save')

    const [{ fields }] = await saved(phone)
    const folder = phone.services.photoFolder(phone.user.id)
    await waitFor(async () => expect(await folder.keys()).toEqual([fields.photoKey]))
  })

  it('cuts its crops anew when the marks change before they are ready', async () => {
    const { phone } = await newCount(CAMERA)
    const crop = jest.spyOn(phone.services, 'crop').mockReturnValue(new Promise(() => undefined))

    await tapAll('Take photo', 'Review 12 mites', 'Mite 1', 'Close', 'Review 11 mites')

    await waitFor(() => expect(crop).toHaveBeenCalledTimes(2))
  })

  it('shows a refused piece as not counted', async () => {
    const { phone } = await newCount(CAMERA)
    const pieces = [ONE_MITE, null, ONE_MITE, ONE_MITE]
    phone.server.handlers['POST /varroa/analyze-pieces'] = () => ({ pieces })

    await tap('Take photo')

    await expectShown('3 mites marked')
    await expectShown(/^The total lacks part of photo 1/)
  })

  it('keeps its pieces with the draft until there is a signal', async () => {
    const { phone, path } = await newCount(CAMERA)
    phone.disconnect()
    await tap('Take photo')
    await expectShown(/^The total lacks photo 1/)
    phone.reconnect()
    await launch(phone, path)

    await tap('Find mites')

    await expectShown('12 mites marked')
  })
})
