import type { Gathered } from '@broodbook/domain/honey'
import { a } from './records'

export function aTake(given: Partial<Gathered> = {}): Gathered {
  return {
    ...a('honeyTake'),
    type: 'honeyTake',
    day: '2025-05-01',
    honeyKg: null,
    isEstimate: null,
    ...given,
  }
}

export function aHarvest(honeyKg: number, given: Partial<Gathered> = {}): Gathered {
  return aTake({ type: 'event', honeyKg, ...given })
}
