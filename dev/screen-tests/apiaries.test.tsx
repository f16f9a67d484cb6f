import {
  expectGone,
  expectShown,
  goBack,
  launch,
  newPhone,
  phoneWithHive,
  saved,
  signedInPhone,
  tap,
  type,
} from './support'

async function newApiary(phone = newPhone()) {
  const signedIn = await signedInPhone({}, phone)
  await launch(signedIn, '/apiary/new')
  await type('Name', 'Garden')
  return signedIn
}

describe('a new apiary', () => {
  it('takes the phone’s location when asked', async () => {
    const phone = await newApiary()

    await tap('Use my location')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([{ fields: { lat: 52.09, lon: 5.12 } }])
  })

  it('explains a denied location', async () => {
    await newApiary(newPhone({ locate: async () => 'denied' }))

    await tap('Use my location')

    await expectShown(/^Location is not allowed/)
  })

  it('splits a pasted pair of coordinates', async () => {
    const phone = await newApiary()

    await type('Latitude', '-33,9; 18,4')
    await tap('Save')

    expect(await saved(phone)).toMatchObject([{ fields: { lat: -33.9, lon: 18.4 } }])
  })

  it('needs a longitude with its latitude', async () => {
    await newApiary()

    await type('Latitude', '0')
    await tap('Save')

    await expectShown('Fill this in')
  })

  it('refuses a name of 61 characters', async () => {
    await newApiary()

    await type('Name', 'x'.repeat(61))
    await tap('Save')

    await expectShown('At most 60 characters')
  })

  it('stays open when the keeper goes back but will not discard it', async () => {
    const phone = await newApiary()
    phone.dialogs.answer = false

    await goBack()

    expect(phone.dialogs.asked).toMatchObject([{ title: 'Discard your changes?' }])
    await expectShown('New apiary')
  })
})

describe('a saved apiary', () => {
  async function openApiary() {
    const phone = await signedInPhone()
    const apiary = await phone.add('apiary', { lat: 52.123456789, lon: -0.00000012 })
    await launch(phone, `/apiary/${apiary.id}/edit`)
    return phone
  }

  it('changes nothing when saved as it was', async () => {
    const phone = await openApiary()

    await tap('Save')

    expect(await saved(phone)).toEqual([])
  })

  it('changes only the field that was edited', async () => {
    const phone = await openApiary()

    await type('Notes', 'Shut the gate')
    await tap('Save')

    expect((await saved(phone)).map(({ fields }) => fields)).toEqual([{ notes: 'Shut the gate' }])
  })

  it('can be deleted when it is empty', async () => {
    await openApiary()

    await tap('Delete apiary')

    await expectShown('Add your first apiary')
  })

  it('cannot be deleted while it has a hive', async () => {
    const { phone, apiary } = await phoneWithHive()
    await launch(phone, `/apiary/${apiary.id}/edit`)

    await tap('Delete apiary')

    await expectShown('This apiary still has a hive. Move or delete it first.')
  })
})

describe('the Apiaries tab', () => {
  async function launchWithFlaggedHive(flag) {
    const { phone, hive } = await phoneWithHive()
    await phone.add('hive', { ...hive, id: undefined, name: 'H2', flag })
    await launch(phone)
  }

  it('leads from its count to the hives that need attention', async () => {
    await launchWithFlaggedHive('red')

    await tap('Need attention: 1')

    await expectShown('H2')
    await expectGone('H1')
  })

  it('leads from a card to its flagged hives', async () => {
    await launchWithFlaggedHive('green')

    await tap('1 flagged')

    await expectShown('H2')
    await expectGone('H1')
  })
})
