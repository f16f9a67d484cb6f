import { tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

const apiary = (name: string): string => `/apiary/${demoId(name)}`

export const scenes: Scene[] = [
  {
    name: 'weather',
    path: apiary('North Field'),
    prepare: (page) => page.getByRole('img', { name: /good/ }).first().scrollIntoViewIfNeeded(),
  },
  { name: 'weather-week', path: apiary('Old Orchard'), prepare: (page) => tap(page, /7 days$/) },
  { name: 'weather-no-location', path: apiary('Garden') },
]
