import { expectShown, launch, phoneWithHive, phoneWithYard, pick, screen, type } from '../support'

it.each([
  ['/apiary/new', 'Name'],
  ['/task/new?hiveId=HIVE', 'Title'],
  ['/hive/new?apiaryId=APIARY', 'Name'],
  ['/queen/new?hiveId=HIVE', 'Marking number'],
  ['/queen-observation/new?queenId=QUEEN', 'What did you see?'],
  ['/event/new?hiveId=HIVE&kind=note', 'Note'],
  ['/event/new?hiveId=HIVE&kind=harvest', 'Note'],
  ['/apiary/APIARY/batch?job=treatment', 'Product'],
  ['/apiary/APIARY/batch?job=task', 'Title'],
  ['/wash/new?hiveId=HIVE', 'Note'],
  ['/boxes/new?hiveId=HIVE', 'Note'],
  ['/take/new?hiveId=HIVE', 'Note'],
  ['/hive/HIVE/stores', 'Weight now'],
  ['/apiary/APIARY/weigh', 'H1'],
])('the form at %s keeps a draft', async (route, field) => {
  const { phone, apiary, hives } = await phoneWithYard(['H1', 'H2'])
  const queen = await phone.add('queen', { hiveId: hives[0].id })
  const path = route
    .replace('HIVE', hives[0].id)
    .replace('APIARY', apiary.id)
    .replace('QUEEN', queen.id)
  await launch(phone, path)
  await type(field, '42')

  await launch(phone, path)

  await screen.findByDisplayValue('42')
})

it('End queen keeps a draft', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id })
  await launch(phone, `/queen/end?hiveId=${hive.id}`)
  await pick('Reason', 'Lost')

  await launch(phone, `/queen/end?hiveId=${hive.id}`)

  await expectShown('Start afresh')
})
