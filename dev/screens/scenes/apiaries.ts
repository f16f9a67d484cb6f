import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'apiaries', path: '/' },
  { name: 'apiary', path: `/apiary/${demoId('North Field')}` },
  { name: 'apiary-form', path: `/apiary/${demoId('North Field')}/edit` },
  { name: 'apiaries-empty', path: '/', account: 'empty' },
]
