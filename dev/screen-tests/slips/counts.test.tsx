import { dayOf } from '@broodbook/domain/dates'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  tap,
  tapAll,
  textsInList,
  waitFor,
} from '../support'

async function launchYard(path) {
  const { phone, apiary } = await phoneWithHive()
  const flagged = { apiaryId: apiary.id, flag: 'red', establishedOn: dayOf(new Date()) }
  await phone.add('hive', { ...flagged, name: 'H2' })
  await phone.add('hive', { ...flagged, name: 'H3', status: 'dead' })
  await launch(phone, path)
}

const expectListed = (names) => waitFor(() => expect(textsInList(/^H\d$/)).toEqual(names))

it.each([
  ['1 flagged', '/', ['H2']],
  ['Colonies: 2', '/', ['H1', 'H2']],
  ['All 3', '/hives', ['H1', 'H2', 'H3']],
])('"%s" opens a list of that many', async (count, path, names) => {
  await launchYard(path)

  await tap(count)

  await expectListed(names)
})

it('turns a selected filter pill off on a tap', async () => {
  await launchYard('/hives?show=attention')

  await tap('Need attention 1')

  await expectShown('H1')
})

it('turns the timeline’s filter off on a tap', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('event', { hiveId: hive.id, note: 'Roof mended' })
  await phone.add('inspection', { hiveId: hive.id })
  await launch(phone, `/hive/${hive.id}`)
  await tapAll('All records', 'Show: Inspections')
  await expectGone('Roof mended')

  await tap('Inspections')

  await expectShown('Roof mended')
})
