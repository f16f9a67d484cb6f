import { tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'inspection-new', path: `/inspection/new?hiveId=${demoId('H4')}` },
  { name: 'inspection', path: `/inspection/${demoId('H2 inspection 0')}` },
  {
    name: 'inspection-count',
    path: `/inspection/${demoId('H2 inspection 0')}`,
    prepare: (page) => tap(page, /^Frames of bees: \d/),
  },
]
