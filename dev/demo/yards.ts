import type { Hive } from '@broodbook/domain/records'
import { on } from './entry'

// Today is always the height of the season, so the demo moves south for the northern winter.
const month = new Date().getMonth()
const HOME = month >= 3 && month <= 8 ? { lat: 52.06, lon: -2.72 } : { lat: -41.32, lon: 173.12 }

export const APIARIES = [
  { name: 'North Field', ...HOME, notes: 'Clover and bramble along the hedge. Shut the gate.' },
  {
    name: 'Old Orchard',
    lat: HOME.lat + 0.25,
    lon: HOME.lon - 0.25,
    notes: '',
    winterTargetKg: 18,
    winterRest: true,
    winterRestUntil: on(-130),
  },
  { name: 'Garden', lat: null, lon: null, notes: '' },
]

export interface DemoHive extends Partial<
  Pick<Hive, 'type' | 'origin' | 'flag' | 'flagNote' | 'emptyKg'>
> {
  name: string
  apiary: string
  /** Days since its last inspection. */
  lastSeen: number
  story?: 'swarming' | 'swarmed' | 'queenless' | 'requeened' | 'died' | 'mites' | 'hungry'
}

export const HIVES: DemoHive[] = [
  { name: 'H1', apiary: 'North Field', lastSeen: 3 },
  {
    name: 'H2',
    apiary: 'North Field',
    lastSeen: 3,
    story: 'swarming',
    flag: 'red',
    flagNote: 'Split this week',
  },
  { name: 'H3', apiary: 'North Field', lastSeen: 19, story: 'queenless', origin: 'swarm' },
  { name: 'H4', apiary: 'North Field', lastSeen: 6, story: 'requeened' },
  {
    name: 'H5',
    apiary: 'North Field',
    lastSeen: 6,
    origin: 'split',
    story: 'hungry',
    type: 'nucBox',
  },
  { name: 'H6', apiary: 'North Field', lastSeen: 6, flag: 'green', flagNote: 'Breed from her' },
  { name: 'H7', apiary: 'North Field', lastSeen: 6, story: 'requeened' },
  { name: 'H8', apiary: 'North Field', lastSeen: 6, origin: 'purchased', type: 'national' },
  { name: 'H9', apiary: 'North Field', lastSeen: 6, story: 'died' },
  { name: 'H10', apiary: 'Old Orchard', lastSeen: 8, emptyKg: 24 },
  { name: 'H11', apiary: 'Old Orchard', lastSeen: 8, origin: 'swarm' },
  {
    name: 'H12',
    apiary: 'Old Orchard',
    lastSeen: 8,
    story: 'mites',
    flag: 'yellow',
    flagNote: 'Recount mites',
  },
  { name: 'H13', apiary: 'Old Orchard', lastSeen: 8, story: 'requeened' },
  { name: 'H14', apiary: 'Old Orchard', lastSeen: 8, origin: 'split', story: 'swarmed' },
  { name: 'H15', apiary: 'Old Orchard', lastSeen: 8, origin: 'package', emptyKg: 24 },
  { name: 'H16', apiary: 'Old Orchard', lastSeen: 8 },
  { name: 'H17', apiary: 'Old Orchard', lastSeen: 8, story: 'requeened' },
  { name: 'Borage', apiary: 'Garden', lastSeen: 1, type: 'langstroth' },
  { name: 'Lavender', apiary: 'Garden', lastSeen: 1, type: 'warre', origin: 'swarm' },
  { name: 'Thyme', apiary: 'Garden', lastSeen: 1, type: 'topBar', origin: 'split' },
]
