import fc from 'fast-check'
import { ACT_DEEDS } from './actDeeds'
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

const ANY_DEED = Object.keys(DEEDS) as DeedName[]
const REMEDIES: DeedName[] = ['retryFailed', 'discardFailed', 'putTextBack']
const TASK_DEEDS: DeedName[] = [
  'completeTask',
  'reopenTask',
  'changeRepeat',
  'moveTask',
  'deleteTask',
]
const NOTE_DEEDS: DeedName[] = [
  'inspect',
  'editInspection',
  'addPhoto',
  'flagHive',
  'deleteInspection',
]
const ACTS: DeedName[] = [
  ...(Object.keys(ACT_DEEDS) as DeedName[]),
  'redate',
  'redate',
  'undo',
  'undo',
]

const upset = fc.oneof(
  fc.record({ step: fc.constant('restart in mid-sync'), phone, afterStatements: fc.nat(20) }),
  fc.record({ step: fc.constant('set clock'), phone, daysWrong: fc.constantFrom(1, -1) }),
  fc.record({ step: fc.constantFrom('back up', 'restore', 'deliver late requests') }),
)

function historyOf(names: DeedName[]): fc.Arbitrary<Step[]> {
  const deed = fc.record({ name: fc.constantFrom(...names), choice: fc.nat(9999) })
  const work = fc.record({ step: fc.constant('work'), phone, deed })
  const sync = fc.record({
    step: fc.constant('sync'),
    phone,
    fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
    meanwhile: fc.option(deed, { freq: 2 }),
  })
  const step: fc.Arbitrary<Step> = fc.oneof(
    { arbitrary: work, weight: 4 },
    { arbitrary: sync, weight: 4 },
    { arbitrary: upset, weight: 1 },
  )
  return fc.array(step, { maxLength: 40, size: 'max' })
}

/** Some histories keep to a few deeds, so that the phones meet on one series, note or act. */
export const history = fc.noBias(
  fc.oneof(
    { arbitrary: historyOf(ANY_DEED), weight: 4 },
    { arbitrary: historyOf([...TASK_DEEDS, ...REMEDIES]), weight: 1 },
    { arbitrary: historyOf([...NOTE_DEEDS, ...REMEDIES]), weight: 1 },
    { arbitrary: historyOf([...ACTS, ...REMEDIES]), weight: 2 },
  ),
)

export const SEED = 1851
