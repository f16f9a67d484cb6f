import fc from 'fast-check'
import { DEEDS, type DeedName } from './deeds'
import { FAULTS, type Fault } from './network'

export type PhoneIndex = 0 | 1 | 2

export interface Deed {
  name: DeedName
  /** Decides which records it is done to. */
  choice: number
}

export type Step =
  | { step: 'work'; phone: PhoneIndex; deed: Deed }
  | { step: 'sync'; phone: PhoneIndex; fault: Fault | null; meanwhile: Deed | null }
  | { step: 'restart in mid-sync'; phone: PhoneIndex; afterStatements: number }
  | { step: 'set clock'; phone: PhoneIndex; daysWrong: number }
  | { step: 'back up' | 'restore' | 'deliver late requests' }

const phone = fc.constantFrom<PhoneIndex>(0, 1, 2)

const deed: fc.Arbitrary<Deed> = fc.record({
  name: fc.constantFrom(...(Object.keys(DEEDS) as DeedName[])),
  choice: fc.nat(9999),
})

const work = fc.record({ step: fc.constant('work'), phone, deed })

const sync = fc.record({
  step: fc.constant('sync'),
  phone,
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  meanwhile: fc.option(deed, { freq: 2 }),
})

const upset = fc.oneof(
  fc.record({ step: fc.constant('restart in mid-sync'), phone, afterStatements: fc.nat(20) }),
  fc.record({ step: fc.constant('set clock'), phone, daysWrong: fc.constantFrom(1, -1) }),
  fc.record({ step: fc.constantFrom('back up', 'restore', 'deliver late requests') }),
)

const step: fc.Arbitrary<Step> = fc.oneof(
  { arbitrary: work, weight: 4 },
  { arbitrary: sync, weight: 4 },
  { arbitrary: upset, weight: 1 },
)

export const history = fc.noBias(fc.array(step, { maxLength: 40, size: 'max' }))

export const SEED = 1851
