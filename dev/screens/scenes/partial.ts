import { randomUUID } from 'node:crypto'
import type { SyncedRecord, SyncReply } from '@broodbook/domain/sync'
import type { Page } from 'playwright-core'
import { fill, shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import { creation } from '../../testing/records'
import { settle } from '../capture'
import type { Scene } from '../scene'

const SYNC_CALLS = '**/sync'

const nucleus = creation('hive', { apiaryId: demoId('North Field'), name: 'Nucleus 4' })
const ofNewerApp = { ...nucleus, type: 'fromTheFuture', id: randomUUID() }

function markerOf(record: SyncedRecord): SyncedRecord {
  return { ...record, fields: { deletedAt: record.updatedAt } }
}

/** Starts a sync, and changes its reply. */
async function answerOnce(page: Page, changed: Partial<SyncReply>): Promise<void> {
  await page.route(
    SYNC_CALLS,
    async (route) => {
      const response = await route.fetch()
      await route.fulfill({ response, json: { ...(await response.json()), ...changed } })
    },
    { times: 1 },
  )
  await page.evaluate(`window.dispatchEvent(new Event('online'))`)
}

async function cutOff(page: Page): Promise<void> {
  await settle(page)
  await page.route(SYNC_CALLS, (route) => route.abort())
  await answerOnce(page, { more: true, progress: 0.3 })
  await shown(page, 'not on this phone yet').waitFor()
}

async function meetNewerApp(page: Page): Promise<void> {
  await page.unroute(SYNC_CALLS)
  await answerOnce(page, { records: [nucleus, ofNewerApp] })
  await shown(page, 'Update Broodbook').waitFor()
}

async function strandDraft(page: Page): Promise<void> {
  await tap(page, 'Queen seen: Yes')
  await fill(page, 'Note', 'Ready for a full box next week.')
  await settle(page)
  await answerOnce(page, { records: [nucleus, ofNewerApp].map(markerOf) })
  await shown(page, 'Update Broodbook').waitFor({ state: 'hidden' })
  await settle(page)
  await page.goto('/sync')
  await shown(page, '(draft)').waitFor()
}

async function discardDraft(page: Page): Promise<void> {
  await tap(page, 'Discard')
  await shown(page, 'Everything is synced').waitFor()
}

/** Each scene starts from what the one before it left, and the last leaves the demo as it was. */
export const scenes: Scene[] = [
  { name: 'partial-apiaries', path: '/', prepare: cutOff },
  { name: 'partial-export', path: '/export' },
  { name: 'partial-register', path: '/register' },
  { name: 'partial-import', path: '/import' },
  { name: 'partial-newer', path: '/hives', prepare: meetNewerApp },
  { name: 'partial-draft', path: `/inspection/new?hiveId=${nucleus.id}`, prepare: strandDraft },
  { name: 'partial-done', path: '/sync', prepare: discardDraft },
]
