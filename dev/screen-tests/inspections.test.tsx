import { fireEvent } from '@testing-library/react-native'
import {
  act,
  control,
  expectGone,
  expectShown,
  goBack,
  launch,
  newInspection,
  phoneWithHive,
  pickDate,
  saved,
  screen,
  tap,
  touchAfter,
  type,
} from './support'

describe('a new inspection', () => {
  it('leaves empty what the keeper did not say', async () => {
    const { phone } = await newInspection()

    await tap('Save')

    const unchecked = {
      queenSeen: null,
      eggsSeen: null,
      broodPattern: null,
      framesOfBees: null,
      swarmSigns: null,
    }
    expect(await saved(phone)).toMatchObject([{ fields: unchecked }])
  })

  it('keeps a count of zero as zero', async () => {
    const { phone } = await newInspection()

    await tap('Frames of stores: Not set')
    await tap('Frames of stores: 0')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([{ fields: { framesOfStores: 0 } }])
  })

  it('shows 22 lb as it was typed', async () => {
    await newInspection({ unitWeight: 'lb' })

    await type('Hive weight', '22')
    await tap('Save')

    await expectShown('22 lb')
  })

  it('refuses a weight that is no number', async () => {
    await newInspection()

    await type('Hive weight', '12,5,3')
    await tap('Save')

    await expectShown('Enter a number, such as 12.5')
  })

  it('tells the keeper to report suspected foulbrood', async () => {
    await newInspection()

    await tap('Health signs')
    await tap('Seen: Suspected foulbrood')

    await expectShown(/contact your bee inspector/)
  })

  it('saves a feeding done at the same visit, with the visit’s time', async () => {
    const { phone } = await newInspection()

    await tap('Also done at this visit: Feeding')
    await type('Amount', '2,5')
    await tap('Save')

    const [inspection, feeding] = await saved(phone)
    expect(feeding.fields).toMatchObject({
      kind: 'feeding',
      amountKg: 2.5,
      at: inspection.fields.at,
    })
  })

  it('opens once when its button is tapped twice', async () => {
    const { phone, hive } = await phoneWithHive()
    await launch(phone, `/hive/${hive.id}`)
    const button = await control('Add inspection')

    await act(async () => {
      fireEvent.press(button, touchAfter(1000))
      fireEvent.press(button, touchAfter(1000))
    })
    await tap('Save')

    await expectShown('Add inspection')
  })

  it('survives the app being killed', async () => {
    const { phone, hive } = await newInspection()
    await type('Note', 'Half written')

    await launch(phone, `/hive/${hive.id}`)
    await tap('Continue inspection')

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half written')
  })

  it.each([
    ['saved', () => tap('Save')],
    ['discarded', goBack],
  ])('leaves no draft once it is %s', async (_how, finish) => {
    await newInspection()
    await type('Note', 'Half written')

    await finish()

    await expectShown('Add inspection')
    await tap('Add inspection')
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('')
  })
})

describe('a saved inspection', () => {
  async function openInspection(unitWeight = 'kg') {
    const { phone, hive } = await phoneWithHive({ unitWeight })
    await phone.add('inspection', {
      hiveId: hive.id,
      at: '2025-05-15T12:00:07.123Z',
      weightKg: 41.23456,
      framesOfBees: 7.5,
    })
    await launch(phone, `/hive/${hive.id}`)
    await tap(/Bees 7.5/)
    return phone
  }

  it.each(['kg', 'lb'])('changes nothing when saved as it was, in %s', async (unit) => {
    const phone = await openInspection(unit)

    await tap('Save')

    expect(await saved(phone)).toEqual([])
  })

  it('changes only its day when that is changed', async () => {
    const phone = await openInspection('lb')
    const dayBefore = new Date('2025-05-14T12:00:07.123Z')

    await tap(/May 2025 \d\d:\d\d/)
    await pickDate('Date', dayBefore)
    await tap('Done')
    await tap('Save')

    expect((await saved(phone)).map(({ fields }) => fields)).toEqual([
      { at: dayBefore.toISOString() },
    ])
  })

  it('leaves the timeline when it is deleted', async () => {
    await openInspection()

    await tap('Delete inspection')

    await expectShown('Add inspection')
    await expectGone('7.5')
  })
})
