import type { Fields } from '@broodbook/domain/records'

export type ShownType =
  | 'hive'
  | 'queen'
  | 'queenObservation'
  | 'inspection'
  | 'event'
  | 'varroaCount'
  | 'miteWash'
  | 'task'

const SHOWN = [
  ['at', 'date', 'dueAt', 'startedOn', 'endedOn', 'lastDayOn', 'withdrawalEndsOn'],
  ['apiaryName', 'status', 'flag', 'flagNote', 'year', 'origin', 'markColor', 'endReason'],
  ['queenSeen', 'eggsSeen', 'broodPattern', 'framesOfBees', 'framesOfStores', 'temperament'],
  ['swarmSigns', 'healthSigns', 'kind', 'product', 'withdrawalDays', 'feedType', 'change'],
  ['finalCount', 'days', 'severity', 'title', 'text', 'note'],
  ['washMethod', 'mites', 'bees', 'pass', 'passes', 'level'],
  ['framesOfBrood', 'cellStage', 'cellPurpose', 'broodBoxes', 'supers', 'foulbroodClearedOn'],
  ['weightKg', 'amountKg', 'honeyKg', 'isEstimate', 'deathCause', 'formerName', 'clipped'],
] as const

type NotShown = [
  ['dose', 'method', 'quantity', 'passEveryDays', 'keepsLength'],
  ['supplierName', 'supplierAddress', 'vet', 'batchNumber', 'purchasedOn'],
  ['name', 'type', 'establishedOn', 'emptyKg', 'frameKg', 'winterTargetKg'],
  ['formerFlag', 'formerFlagNote', 'formerStatus'],
  ['markNumber', 'breeder', 'breedingLine', 'motherName'],
  ['volume', 'volumeUnit', 'frames', 'bring', 'detectedCount', 'marksInTotal', 'perDay'],
  ['otherHiveName', 'direction', 'fromApiaryName', 'toApiaryName'],
  ['reminderOffsetMin', 'repeat', 'doneAt', 'firstDueAt', 'planStep'],
  ['photoKey', 'photoKeys', 'morePhotoKeys', 'removedPhotoKeys', 'points'],
  ['hiveId', 'otherHiveId', 'movedToHiveId', 'apiaryId', 'fromApiaryId', 'toApiaryId'],
  ['queenId', 'motherId', 'lotId', 'planId', 'courseId', 'takeOutTaskId', 'previousTaskId'],
  ['actId', 'importId', 'flagActId', 'emptyKgActId', 'endActId', 'restockActId', 'doneActId'],
]

type Listed = (typeof SHOWN | NotShown)[number][number]
type None<Field extends never> = Field

/** The type check names a new field here until it is in one of the two lists. */
export type ForgottenFields = None<
  { [T in ShownType]: Exclude<keyof Fields<T>, Listed> }[ShownType]
>

const SHOWN_NAMES = new Set<string>(SHOWN.flat())

/** No other field reaches the model, whatever a client sent. */
export function isShown(name: string): boolean {
  return SHOWN_NAMES.has(name)
}
