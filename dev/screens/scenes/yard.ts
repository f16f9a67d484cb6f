import { fill, shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

const NORTH_FIELD = `/apiary/${demoId('North Field')}`

export const scenes: Scene[] = [
  { name: 'yard-jobs', path: NORTH_FIELD, prepare: (page) => tap(page, 'Many hives at once') },
  {
    name: 'yard-treat',
    path: `${NORTH_FIELD}/batch?job=treatment`,
    prepare: (page) => tap(page, /Thymol gel$/),
  },
  {
    name: 'yard-harvest',
    path: `${NORTH_FIELD}/batch?job=harvest`,
    prepare: (page) => fill(page, 'Honey', '12'),
  },
  {
    name: 'yard-choose',
    path: `${NORTH_FIELD}/batch?job=flag`,
    async prepare(page) {
      await tap(page, /^Hives: /)
      await tap(page, 'H3')
    },
  },
  { name: 'yard-move', path: `${NORTH_FIELD}/batch?job=move` },
  { name: 'yard-labels', path: `${NORTH_FIELD}/labels` },
  { name: 'yard-scan', path: '/', prepare: (page) => tap(page, 'Scan a label') },
  {
    name: 'yard-add-several',
    path: `/hive/new?apiaryId=${demoId('Garden')}`,
    async prepare(page) {
      await fill(page, 'Name', 'G1')
      await tap(page, 'Add several at once')
      await tap(page, 'Number of hives: one more')
    },
  },
  {
    name: 'yard-round',
    path: `${NORTH_FIELD}/round`,
    async prepare(page) {
      await tap(page, 'As last time')
      await tap(page, 'Save and go to H2')
      await shown(page, 'Inspect H2').waitFor()
      await tap(page, 'As last time')
      await tap(page, 'Queen seen: Yes')
    },
  },
  {
    name: 'yard-round-summary',
    path: `${NORTH_FIELD}/round`,
    prepare: (page) => tap(page, 'End the round here'),
  },
]
