import type { Page } from 'playwright-core'
import { drawMeadow } from '../../boards/drawMeadow'
import { fill, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import { takePhoto } from '../../e2e/support/takePhoto'
import type { Scene } from '../scene'

const hive = (name: string): string => `/hive/${demoId(name)}`
const newEvent = (kind: string): string => `/event/new?hiveId=${demoId('H2')}&kind=${kind}`

async function addPhoto(page: Page): Promise<void> {
  await takePhoto(page, await drawMeadow())
}

export const scenes: Scene[] = [
  { name: 'timeline', path: hive('H12') },
  { name: 'timeline-requeened', path: hive('H4') },
  { name: 'timeline-filter', path: hive('H4'), prepare: (page) => tap(page, 'All records') },
  { name: 'queen-tab', path: `${hive('H4')}?tab=queen` },
  { name: 'queen-none', path: `${hive('H3')}?tab=queen` },
  { name: 'queen-profile', path: `/queen/${demoId('H3 queen')}` },
  { name: 'queen-replace', path: `/queen/new?hiveId=${demoId('H2')}` },
  { name: 'queen-end', path: `/queen/end?hiveId=${demoId('H2')}` },
  { name: 'queen-observation', path: `/queen-observation/${demoId('H2 queen observation')}` },
  { name: 'event-menu', path: hive('H2'), prepare: (page) => tap(page, 'Add event') },
  {
    name: 'event-treatment',
    path: newEvent('treatment'),
    prepare: (page) => tap(page, /Thymol gel$/),
  },
  { name: 'event-legal', path: `/event/${demoId('H2 treatment')}?complete=1` },
  {
    name: 'event-feeding',
    path: newEvent('feeding'),
    async prepare(page) {
      await tap(page, /^As last time/)
      await tap(page, 'Measured in: Litres')
      await fill(page, 'Amount', '5')
    },
  },
  { name: 'event-harvest', path: `/event/${demoId('H2 harvest')}` },
  { name: 'change-menu', path: newEvent('colonyChange') },
  { name: 'change-split', path: newEvent('colonyChange'), prepare: (page) => tap(page, /^Split/) },
  { name: 'change-merge', path: newEvent('colonyChange'), prepare: (page) => tap(page, /^Merge/) },
  { name: 'change-move', path: newEvent('colonyChange'), prepare: (page) => tap(page, /^Move/) },
  {
    name: 'change-death',
    path: newEvent('colonyChange'),
    prepare: (page) => tap(page, /^Colony died/),
  },
  { name: 'photo-field', path: newEvent('note'), prepare: addPhoto },
  {
    name: 'photo-viewer',
    path: newEvent('note'),
    async prepare(page) {
      await addPhoto(page)
      await tap(page, 'Photo 1')
    },
  },
]
