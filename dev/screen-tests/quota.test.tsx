import { Refused } from '../memoryServer/calls'
import { expectShown, launch, phoneWithHive, screen, tap } from './support'
import { answerNextChange, refusing } from './support/answerNextChange'

it('says that the account is full, and sends the record and its photo once there is room', async () => {
  const { phone, hive } = await phoneWithHive()
  answerNextChange(phone, (change) => ({ refused: refusing('over_quota', change) }))
  const acceptPhoto = phone.server.handlers['POST /media']
  phone.server.handlers['POST /media'] = () => {
    throw new Refused(413, 'over_quota')
  }
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tap('Take photo')
  await screen.findByLabelText(/^Photo 1/)
  await tap('Save')
  await tap('Review')
  await expectShown(/Your account is full on the server/)
  await expectShown(/Your account has no room for more photos/)

  phone.server.handlers['POST /media'] = acceptPhoto
  await tap('Try all again')

  await expectShown('Everything is synced')
  expect(phone.server.changes).toMatchObject([{ type: 'inspection' }])
  expect(await phone.server.photos.keys()).toHaveLength(1)
})
