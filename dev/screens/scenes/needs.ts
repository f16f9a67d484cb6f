import { shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'needs-reasons', path: `/hive/${demoId('H3')}` },
  {
    name: 'needs-split',
    path: `/hive/${demoId('H2')}/split`,
    async prepare(page) {
      await tap(page, /The new hive/)
      await tap(page, /Open cells$/)
    },
  },
  { name: 'needs-plan', path: `/hive/${demoId('H14')}` },
  {
    name: 'needs-bring',
    path: `/apiary/${demoId('North Field')}`,
    prepare: (page) => tap(page, /^Bring/),
  },
  {
    name: 'needs-visit',
    path: `/inspection/new?hiveId=${demoId('H14')}`,
    prepare: (page) => shown(page, 'Also add').evaluate((label) => label.scrollIntoView()),
  },
  { name: 'needs-stores', path: `/apiary/${demoId('Old Orchard')}/stores` },
  { name: 'needs-weigh', path: `/apiary/${demoId('Garden')}/weigh` },
  { name: 'needs-figures', path: `/hive/${demoId('H10')}/stores` },
]
