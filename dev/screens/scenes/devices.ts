import { shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

const monitoring = (name: string): string => `/hive/${demoId(name)}?tab=monitoring`

export const scenes: Scene[] = [
  {
    name: 'monitoring',
    path: monitoring('H1'),
    async prepare(page) {
      await shown(page, 'Humidity').waitFor()
      await page.getByRole('img', { name: /^Weight/ }).click()
    },
  },
  {
    name: 'monitoring-season',
    path: monitoring('H1'),
    async prepare(page) {
      await shown(page, 'Humidity').waitFor()
      await tap(page, '90 days')
      await shown(page, 'in 90 days').waitFor()
    },
  },
  { name: 'monitoring-uncalibrated', path: monitoring('H4') },
  {
    name: 'monitoring-swarm',
    path: monitoring('H2'),
    prepare: (page) => shown(page, /before the scale was calibrated/).waitFor(),
  },
  { name: 'hive-with-scale', path: `/hive/${demoId('H2')}` },
  { name: 'monitoring-no-scale', path: monitoring('H5') },
  { name: 'monitoring-no-weights', path: monitoring('H10') },
  { name: 'devices', path: '/devices' },
  { name: 'devices-assign', path: '/devices', prepare: (page) => tap(page, /^New scale/) },
  {
    name: 'devices-take-along',
    path: '/devices',
    async prepare(page) {
      await tap(page, /^New scale/)
      await page.getByRole('combobox', { name: /^Hive/ }).selectOption({ label: 'H5' })
    },
  },
  { name: 'devices-empty', path: '/devices', account: 'empty' },
  { name: 'devices-link', path: '/devices/link', account: 'empty' },
]
