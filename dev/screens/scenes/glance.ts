import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

const NORTH_FIELD = `/apiary/${demoId('North Field')}`
const H1 = `/hive/${demoId('H1')}`

function tapping(...controls: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const control of controls) await tap(page, control)
  }
}

// The phone remembers a table, so the last scene of each screen goes back to its usual view.
export const scenes: Scene[] = [
  { name: 'glance-tiles', path: NORTH_FIELD },
  {
    name: 'glance-table',
    path: NORTH_FIELD,
    prepare: tapping('Table', 'Sort by Stores', 'Select', /^H5,/, /^H4,/),
  },
  { name: 'glance-card', path: H1 },
  { name: 'glance-chart', path: `/hive/${demoId('H10')}?tab=monitoring` },
  { name: 'glance-visit', path: `/inspection/new?hiveId=${demoId('H2')}` },
  { name: 'glance-select', path: NORTH_FIELD, prepare: tapping('Tiles', 'Select', /^H1/, /^H4/) },
  { name: 'glance-all-table', path: '/hives', prepare: tapping('Table') },
  { name: 'glance-all-select', path: '/hives', prepare: tapping('List', 'Select', /^Borage/) },
  {
    name: 'glance-supers',
    path: `${NORTH_FIELD}/batch?job=boxes`,
    prepare: tapping(/Supers off$/),
  },
  {
    name: 'glance-cells',
    path: `/inspection/new?hiveId=${demoId('H7')}`,
    prepare: tapping('Swarm signs: Charged', 'The cells are: Sealed', 'Supers: one more'),
  },
]
