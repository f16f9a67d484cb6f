import { shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

const monitoring = (hive: string): Omit<Scene, 'name'> => ({
  path: `/hive/${demoId(hive)}?tab=monitoring`,
  prepare: (page) =>
    shown(page, 'Count mites').evaluate((button) => button.scrollIntoView({ block: 'center' })),
})

export const scenes: Scene[] = [
  { name: 'mites-attention', path: `/hive/${demoId('H7')}` },
  { name: 'mites-wash', path: `/wash/${demoId('H7 wash 2')}` },
  { name: 'mites-boards', ...monitoring('H12') },
  { name: 'mites-washes', ...monitoring('Borage') },
  { name: 'mites-yard', path: `/apiary/${demoId('North Field')}/mites` },
  {
    name: 'mites-list',
    path: `/apiary/${demoId('Garden')}/washes`,
    async prepare(page) {
      await tap(page, /^Borage: (Not set|\d)/)
      await tap(page, 'Borage: 9')
    },
  },
  {
    name: 'mites-series',
    path: `/event/new?hiveId=${demoId('H7')}&kind=treatment`,
    prepare: (page) => tap(page, /Oxalic vapour$/),
  },
  { name: 'mites-pass', path: `/pass/${demoId('Oxalic vapour, pass 3 of 4')}` },
  { name: 'mites-complete', path: `/complete-treatment?eventId=${demoId('Borage pass 1')}` },
  { name: 'mites-keeper', path: '/register', prepare: (page) => tap(page, /^Your details/) },
]
