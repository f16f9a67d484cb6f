import { expect, it } from 'vitest'
import { identify } from '../importing/identify'
import { identityOf } from './rowIdentity'

const hive = { line: 2, apiary: 'Home', hive: 'H1' }
const dated = { ...hive, at: '2026-05-14', note: 'Calm' }

const ROWS = {
  inspections: {
    ...dated,
    queenSeen: 'yes',
    eggsSeen: true,
    broodPattern: 4,
    framesOfBees: 8,
    framesOfStores: 2.5,
    temperament: 5,
    swarmSigns: 'none',
    healthSigns: ['chalkbrood', 'hornets'],
    weightKg: 48.2,
  },
  treatments: {
    ...dated,
    product: 'Apivar',
    dose: '2 strips',
    method: 'Hung',
    quantity: '2',
    withdrawalDays: 0,
    batchNumber: 'B7',
    supplierName: 'Shop',
    supplierAddress: 'High St',
    purchasedOn: '2026-04-01',
    vet: 'Vet',
  },
  feedings: { ...dated, feedType: 'fondant', amountKg: 2 },
  harvests: { ...dated, honeyKg: 20, frames: 9 },
  hives: {
    ...hive,
    type: 'dadant',
    origin: 'swarm',
    establishedOn: '2025-05-01',
    status: 'active',
    flag: 'red',
    flagNote: 'Weak',
  },
}

it.each([
  ['inspections', '1b509e14-13c8-8d45'],
  ['treatments', 'f6de687d-7745-85bf'],
  ['feedings', '6ab8f2b4-1c88-8e32'],
  ['harvests', 'ac8f366b-851f-8fd5'],
  ['hives', '1385c6f0-0951-86ea'],
] as const)('gives a row of %s the lineage that release 1.0 gave it', (kind, lineage) => {
  const entry = { identity: identityOf(kind, ROWS[kind]) }

  expect(identify([entry], new Date().toISOString())).toMatchObject([{ lineage }])
})
