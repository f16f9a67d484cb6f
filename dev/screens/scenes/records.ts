import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'
import { press } from '../../browser/press'
import { hivePalInspection, hivePalZip } from '../../testing/otherApps'
import type { Scene } from '../scene'

const ARCHIVE = join(__dirname, '../../fixtures/1.0/archive.zip')

const INSPECTIONS = `Apiary,Hive,Date,Queen seen,Brood pattern,Weight (kg),Weather,Notes
North Field,H1,14/05/2024,yes,4,48.2,Sunny,Calm
North Field,H2,14/05/2024,no,7,41.5,Sunny,
Heather Moor,M1,21/08/2024,x,5,52.8,Windy,Nearly ready for a second super
Heather Moor,M2,31/09/2024,yes,3,44,Rain,`

const CARD = `Hive H3 record card
Date,Queen,Eggs,Temper,Stores
14/05/2024,Y,Y,Calm,Plenty
21/05/2024,X,Y,4,3½`

const UNCLEAR = `Box,Date,Honey
H1,01/08/2024,24
H2,02/08/2024,31`

const HIVE_PAL = hivePalZip(
  {
    status: 'ARCHIVED',
    inspections: [hivePalInspection({ queen_seen: true, strength: 9, brood_pattern: 'solid' })],
  },
  { photos: [{ id: 'p', date: '2025-05-10', fileName: 'comb.jpg', inspectionId: 'i' }] },
)

function tapMainButton(page: Page): Promise<void> {
  return press(page.getByRole('button').last())
}

async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapMainButton(page)])
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' })
}

export const scenes: Scene[] = [
  { name: 'register', path: '/register', prepare: (page) => tap(page, /^\d{4}$/) },
  { name: 'register-empty', path: '/register', account: 'empty' },
  { name: 'season', path: '/season' },
  {
    name: 'season-queens',
    path: '/season',
    async prepare(page) {
      const byQueen = page.getByRole('tab').last()
      await byQueen.click()
      await byQueen.evaluate((tab) => tab.scrollIntoView())
    },
  },
  { name: 'season-empty', path: '/season', account: 'empty' },
  { name: 'export', path: '/export', prepare: tapMainButton },
  { name: 'import', path: '/import' },
  {
    name: 'import-preview',
    path: '/import',
    prepare: (page) => chooseFile(page, 'Inspections 2024.csv', Buffer.from(INSPECTIONS)),
  },
  {
    name: 'import-questions',
    path: '/import',
    prepare: (page) => chooseFile(page, 'Honey.csv', Buffer.from(UNCLEAR)),
  },
  {
    name: 'import-doubts',
    path: '/import',
    prepare: (page) => chooseFile(page, 'H3.csv', Buffer.from(CARD)),
  },
  {
    name: 'import-done',
    path: '/import',
    account: 'empty',
    async prepare(page) {
      await chooseFile(
        page,
        'Hives.csv',
        Buffer.from(`Hive,Hive type\nH${Date.now() % 1000},National`),
      )
      await page.getByText('National').waitFor()
      await tapMainButton(page)
    },
  },
  {
    name: 'import-other-app',
    path: '/import',
    prepare: (page) => chooseFile(page, 'hive-pal.zip', HIVE_PAL),
  },
  {
    name: 'import-archive',
    path: '/import',
    prepare: (page) => chooseFile(page, 'broodbook.zip', readFileSync(ARCHIVE)),
  },
]
