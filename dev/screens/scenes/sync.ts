import type { Change } from '@broodbook/domain/sync'
import type { Page } from 'playwright-core'
import { fill, shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import { deletionOf, editOf } from '../../testing/changes'
import { clientOf } from '../../testing/keeper'
import { creation, inDays } from '../../testing/records'
import { settle } from '../capture'
import type { Scene } from '../scene'

const SYNC_CALLS = '**/sync'

const nucleus = creation('hive', { apiaryId: demoId('North Field'), name: 'Nucleus 3' })
const visit = creation('inspection', { hiveId: demoId('H1'), at: inDays(-3), broodPattern: 4 })
const noted = creation('inspection', { hiveId: demoId('H7'), at: inDays(-2), note: 'Calm' })

/** Returns a function that sends changes to the page's account, as another phone would. */
async function anotherPhone(page: Page): Promise<(changes: Change[]) => Promise<unknown>> {
  const [call] = await Promise.all([page.waitForRequest(SYNC_CALLS), page.reload()])
  const token = call.headers().authorization?.replace('Bearer ', '')
  return (changes) => clientOf({ url: call.url() }, token).post('', { changes })
}

async function workOffline(page: Page): Promise<void> {
  const send = await anotherPhone(page)
  await send([nucleus, visit, noted])
  await page.goto(`/hive/${nucleus.id}`)
  await tap(page, 'Add inspection')
  await page.route(SYNC_CALLS, (route) => route.abort())

  await tap(page, 'Queen seen: Yes')
  await fill(page, 'Note', 'Laying well. Ready for a full box next week.')
  await tap(page, 'Save')
  await shown(page, 'Pending sync').waitFor()
  await settle(page)
  await page.goto(`/inspection/${visit.id}`)
  await tap(page, /^Delete/)
  await shown(page, '2 records').waitFor()
  await page.goto(`/inspection/${noted.id}`)
  await fill(page, 'Note', 'Two queen cups on frame 4.')
  await tap(page, 'Save')
  await shown(page, '3 records').waitFor()

  await send([
    deletionOf(nucleus, inDays(0)),
    editOf(visit, { eggsSeen: true }, inDays(0)),
    editOf(noted, { note: 'Needs a super.' }, inDays(0)),
  ])
}

async function reconnect(page: Page): Promise<void> {
  await page.unroute(SYNC_CALLS)
  await page.reload()
  await shown(page, 'could not sync').waitFor()
}

async function decide(page: Page): Promise<void> {
  await tap(page, 'Add it to the note')
  await shown(page, '2 changes').waitFor()
  await tap(page, 'Discard')
  await tap(page, 'Delete anyway')
  await shown(page, 'Everything is synced').waitFor()
  const send = await anotherPhone(page)
  await send([deletionOf(noted, inDays(1))])
}

/** Each scene starts from what the one before it left, and the last leaves the demo as it was. */
export const scenes: Scene[] = [
  { name: 'sync-offline', path: '/', prepare: workOffline },
  { name: 'sync-refused', path: '/', prepare: reconnect },
  { name: 'sync-failures', path: '/sync' },
  { name: 'sync-move', path: '/sync', prepare: (page) => tap(page, 'Move to another hive') },
  { name: 'sync-done', path: '/sync', prepare: decide },
]
