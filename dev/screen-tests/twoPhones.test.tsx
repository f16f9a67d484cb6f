import { creation, inDays } from '../testing/records'
import { expectShown, launch, phoneWithHive, tap, type, waitFor } from './support'
import { answerNextChange, refusing } from './support/answerNextChange'

async function deleteHiveTreatedElsewhere() {
  const { phone, hive } = await phoneWithHive()
  const treatment = creation('event', {
    hiveId: hive.id,
    at: inDays(-1),
    kind: 'treatment',
    product: 'Apivar',
  })
  answerNextChange(phone, (change) => ({
    refused: refusing('changed_later', change, { unseen: [treatment] }),
    records: [creation('hive', hive), treatment],
  }))
  await launch(phone, `/hive/${hive.id}/edit`)
  await tap('Delete hive')
  await tap('Review')
  await expectShown(/^Treatment · .* · Apivar$/)
  return phone
}

it('names the treatment that stopped a hive’s delete, and offers to keep the medicine records', async () => {
  const phone = await deleteHiveTreatedElsewhere()

  await tap('Delete anyway')
  await expectShown(/which the law may ask you to keep/)
  await tap('Mark as sold')

  await expectShown('Everything is synced')
  expect(phone.server.changes).toMatchObject([
    { fields: { change: 'sold' } },
    { fields: { status: 'sold' } },
  ])
})

it('lists the text that lost to a later one, and adds it to the note', async () => {
  const { phone, hive } = await phoneWithHive()
  const inspection = await phone.add('inspection', { hiveId: hive.id, note: 'Calm' })
  answerNextChange(phone, (change) => ({
    refused: refusing('rival_text', change),
    records: [creation('inspection', { ...inspection, note: 'Queen cells' })],
  }))
  await launch(phone, `/inspection/${inspection.id}`)
  await type('Note', 'Needs a super')
  await tap('Save')
  await tap('1 change could not sync')
  await expectShown('Queen cells')

  await tap('Add it to the note')

  await expectShown('Everything is synced')
  await waitFor(() =>
    expect(phone.server.changes.at(-1).fields).toEqual({ note: 'Needs a super\nQueen cells' }),
  )
})
