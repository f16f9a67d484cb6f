import { List } from '@/core/ui'
import { inDays } from '../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  screen,
  tap,
  textsInList,
  waitFor,
} from './support'

describe('the timeline', () => {
  it('shows every type newest first, under its month', async () => {
    const { phone, hive } = await phoneWithHive()
    const hiveId = hive.id
    const mites = { finalCount: 42, perDay: 6, severity: 'moderate' } as const
    await phone.add('event', {
      hiveId,
      kind: 'treatment',
      product: 'Strips',
      withdrawalDays: 10,
      at: '2025-04-20T12:00:00Z',
      lastDayOn: '2025-05-05',
    })
    await phone.add('varroaCount', { hiveId, ...mites, at: '2025-05-09T12:00:00Z' })
    await phone.add('inspection', { hiveId, at: '2025-05-14T12:00:00Z' })
    await launch(phone, `/hive/${hiveId}`)

    await expectShown('42 mites in 7 days')
    expect(textsInList(/^(Inspection|6.0 a day.*|During treatment|April 2025|Treatment)$/)).toEqual(
      ['Inspection', '6.0 a day · moderate', 'During treatment', 'April 2025', 'Treatment'],
    )
  })

  async function launchWithTwoPages() {
    const { phone, hive } = await phoneWithHive()
    await phone.add('event', { hiveId: hive.id, at: inDays(-50), note: 'Woodpecker damage' })
    for (let day = 1; day <= 40; day++)
      await phone.add('inspection', { hiveId: hive.id, at: inDays(-day) })
    await launch(phone, `/hive/${hive.id}`)
    await expectShown('Show older records')
  }

  it('loads its next page', async () => {
    await launchWithTwoPages()

    await tap('Show older records')

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(List).props.items.at(-1).event?.note).toBe(
        'Woodpecker damage',
      ),
    )
  })

  it('finds by type a record from beyond its first page', async () => {
    await launchWithTwoPages()

    await tap('All records')
    await tap('Show: Notes')

    await expectShown('Woodpecker damage')
    await expectGone('Inspection')
  })
})
