import { tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'hives', path: '/hives' },
  { name: 'hives-filters', path: '/hives', prepare: (page) => tap(page, 'Filters') },
  { name: 'hive', path: `/hive/${demoId('H2')}` },
  { name: 'hive-flag', path: `/hive/${demoId('H2')}`, prepare: (page) => tap(page, 'Set flag') },
  { name: 'hive-form', path: `/hive/${demoId('H2')}/edit` },
  { name: 'hives-empty', path: '/hives', account: 'empty' },
]
