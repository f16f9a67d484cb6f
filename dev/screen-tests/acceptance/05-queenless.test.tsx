import { dayOf } from '@broodbook/domain/dates'
import { expectGone, expectShown, goBack, launch, phoneWithHive, pick, tap } from '../support'

it('check 5: a hive whose queen is lost shows queenless and needs attention', async () => {
  const { phone, apiary, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id })
  await phone.add('hive', { name: 'H2', apiaryId: apiary.id, establishedOn: dayOf(new Date()) })
  await launch(phone, '/hives')
  await tap('H1')
  await tap('Queen & Colony')

  await tap('End queen')
  await pick('Reason', 'Lost')
  await tap('Save')

  await expectShown('Queenless')
  await goBack()
  await tap(/^Needs? attention/)
  await expectGone('H2')
  await expectShown('H1')
  await expectShown('Queenless')
})
