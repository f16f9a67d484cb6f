import { dayOf } from '@broodbook/domain/dates'
import { writeLocal } from '@/core/journal'
import { labelCode } from '@/features/labels/labelCode'
import { inDays } from '../../testing/records'
import {
  expectShown,
  launch,
  phoneWithYard,
  pickDate,
  saved,
  screen,
  tap,
  tapAll,
} from '../support'

async function openRound(prepare) {
  const yard = await phoneWithYard(['H1', 'H2', 'H3'])
  await prepare?.(yard)
  await launch(yard.phone, `/apiary/${yard.apiary.id}/round`)
  return yard
}

describe('a filled form', () => {
  it('is saved when the round is ended', async () => {
    await openRound()

    await tapAll('Queen seen: Yes', 'End the round here')

    await expectShown('1 inspected · 2 skipped')
  })

  it('is saved when the next hive is scanned', async () => {
    const { phone, hives } = await openRound()
    await tapAll('Queen seen: Yes', 'Scan a label')

    await phone.scanner.show(labelCode(hives[2].id))

    await expectShown('Inspect H3')
    expect(await saved(phone)).toMatchObject([{ fields: { hiveId: hives[0].id } }])
  })

  it('is not skipped unasked', async () => {
    const { phone } = await openRound()
    phone.dialogs.answer = false

    await tapAll('Queen seen: Yes', 'Skip')

    expect(phone.dialogs.asked).toMatchObject([{ title: 'Discard your changes?' }])
  })
})

it('keeps a back-dated day for the next hives', async () => {
  const { phone } = await openRound()
  await tap(/^Today \d/)
  await pickDate('Date', new Date(inDays(-3)))
  await tapAll('Done', 'Queen seen: Yes', 'Save and go to H2')
  await expectShown('Inspect H2')

  await tapAll('Queen seen: No', 'Save and go to H3')

  await expectShown('Inspect H3')
  const [, second] = await saved(phone)
  expect(dayOf(second.fields.at)).toBe(dayOf(inDays(-3)))
})

it('makes an inspection again that was deleted from the summary', async () => {
  await openRound()
  await tapAll('Queen seen: Yes', 'End the round here', 'H1', 'Delete inspection')
  await expectShown('0 inspected · 3 skipped')

  await tap('H1')

  await expectShown('Inspect H1')
})

describe('a round of three weeks ago', () => {
  const at = inDays(-21)

  const openOldRound = () =>
    openRound(async ({ phone, apiary, hives: [first] }) => {
      const { id } = await phone.add('inspection', { hiveId: first.id, at })
      const round = { apiaryId: apiary.id, startedAt: at, passed: { [first.id]: id } }
      await phone.write(({ db }) => writeLocal(db, 'round', round))
    })

  it('is named, and can be started afresh', async () => {
    await openOldRound()
    await expectShown(/\(21 days ago\) was left with 2 hives to go/)

    await tap('Start afresh')

    await expectShown('Inspect H1')
  })

  it('can be finished for its day', async () => {
    const { phone } = await openOldRound()

    await tapAll(/^Enter the rest for/, 'Queen seen: Yes', 'Save and go to H3')

    await expectShown('Inspect H3')
    expect(await saved(phone)).toMatchObject([{ fields: { at } }])
  })

  it('does not open its old inspection on a scan today', async () => {
    const { phone, hives } = await openOldRound()
    await tapAll('Do the rest today', 'Scan a label')

    await phone.scanner.show(labelCode(hives[0].id))

    await expectShown('Inspect H1')
  })
})

it('lets a long name wrap in the heading', async () => {
  const name = 'The big swarm from the old walnut tree, number 12'
  const { phone, apiary } = await phoneWithYard([name])

  await launch(phone, `/apiary/${apiary.id}/round`)

  const heading = await screen.findByRole('heading', { name: `Inspect ${name}` })
  expect(heading.props.numberOfLines).toBeUndefined()
})
