import {
  RECORD_TYPES,
  type AnyFields,
  type EventKind,
  type Fields,
  type RecordType,
} from '../records'
import { DETAILS } from './columns'
import type { Heading, SheetName } from './phrases'

const PLACE = ['apiary', 'hive'] as const
const DATED = [...PLACE, 'at'] as const
const QUEEN = [...PLACE, 'year', 'markColor', 'markNumber'] as const
const PEDIGREE = ['breeder', 'breedingLine', 'motherName', 'clipped'] as const

const SHEETS_OF = {
  apiary: ['apiaries'],
  hive: ['hives'],
  queen: ['queens'],
  queenObservation: ['queenObservations'],
  inspection: ['inspections'],
  event: ['treatments', 'feedings', 'harvests', 'notes', 'colonyChanges'],
  boxChange: ['boxChanges'],
  varroaCount: ['varroaCounts'],
  miteWash: ['miteWashes'],
  honeyLot: ['honeyLots'],
  honeyTake: ['honeyTakes'],
  apiaryNote: ['apiaryNotes'],
  weighing: ['weighings'],
  queenPlan: ['queenPlans'],
  task: ['tasks'],
  chatMessage: ['chatMessages'],
} satisfies Record<RecordType, [SheetName, ...SheetName[]]>

export const SHEET_NAMES = RECORD_TYPES.flatMap((type): SheetName[] => SHEETS_OF[type])

export function typeShownBy(sheet: SheetName): RecordType {
  const type = RECORD_TYPES.find((one) => SHEETS_OF[one].some((name) => name === sheet))
  if (!type) throw new Error(`No record type has the sheet ${sheet}`)
  return type
}

export const EVENT_KIND_OF: Partial<Record<SheetName, EventKind>> = {
  treatments: 'treatment',
  feedings: 'feeding',
  harvests: 'harvest',
  notes: 'note',
  colonyChanges: 'colonyChange',
}

export function sheetOf(type: RecordType, { kind }: AnyFields): SheetName {
  const [first, ...others] = SHEETS_OF[type]
  return others.find((sheet) => EVENT_KIND_OF[sheet] === kind) ?? first
}

export const HEADINGS = {
  apiaries: [
    'apiary',
    'lat',
    'lon',
    'winterRest',
    'putAway',
    'note',
    'winterRestUntil',
    'winterTargetKg',
  ],
  hives: [...PLACE, ...DETAILS.hives, 'emptyKg', 'frameKg', 'winterTargetKg'],
  queens: [...QUEEN, 'queenOrigin', 'startedOn', 'endedOn', 'endReason', ...PEDIGREE, 'photos'],
  queenObservations: [...QUEEN, 'date', 'text'],
  inspections: [...DATED, ...DETAILS.inspections, 'foulbroodClearedOn', 'bring', 'photos'],
  treatments: [...DATED, ...DETAILS.treatments, 'pass', 'passes', 'passEveryDays', 'photos'],
  feedings: [...DATED, ...DETAILS.feedings, 'volume', 'volumeUnit', 'photos'],
  harvests: [...DATED, ...DETAILS.harvests, 'isEstimate', 'lotNumber', 'photos'],
  notes: [...DATED, 'note', 'photos'],
  colonyChanges: [
    ...DATED,
    'change',
    'otherHiveName',
    'fromApiaryName',
    'toApiaryName',
    'formerName',
    'deathCause',
    'origin',
    'note',
    'photos',
  ],
  boxChanges: [...DATED, 'supersAdded', 'broodBoxes', 'supers', 'note'],
  varroaCounts: [...DATED, 'finalCount', 'days', 'perDay', 'severity', 'photos'],
  miteWashes: [...DATED, 'washMethod', 'mites', 'bees', 'percent', 'note'],
  honeyLots: [
    'lotNumber',
    'extractedOn',
    'lotKg',
    'variety',
    'waterPercent',
    'bestBeforeOn',
    'framesPerSuper',
    'deletedFrames',
    'deletedKg',
    'note',
  ],
  honeyTakes: [...DATED, 'supersTaken', 'frames', 'lotNumber', 'note'],
  apiaryNotes: ['apiary', 'at', 'note', 'photos'],
  weighings: [...DATED, 'weightKg', 'note'],
  queenPlans: [...DATED, 'leftWith'],
  tasks: [...PLACE, 'title', 'dueAt', 'repeat', 'doneAt', 'note', 'pass'],
  chatMessages: ['at', 'role', 'text'],
  keeper: ['keeperName', 'keeperAddress', 'keeperNumber'],
  readings: ['device', ...DATED, 'minutes', 'weightKg', 'tempC', 'tempF', 'humidityPct'],
} satisfies Record<SheetName, Heading[]>

/** The fields that a sheet shows under another heading, such as a hive's name for its id. */
type ShownOtherwise =
  | 'kind'
  | 'name'
  | 'notes'
  | 'origin'
  | 'apiaryId'
  | 'hiveId'
  | 'queenId'
  | 'motherId'
  | 'lotId'
  | 'deletedHives'
  | 'otherHiveId'
  | 'fromApiaryId'
  | 'toApiaryId'
  | 'photoKey'
  | 'photoKeys'
  | 'morePhotoKeys'

/** The fields that only `journal.json` holds. */
type NotShown =
  | 'createdAt'
  | 'removedPhotoKeys'
  | 'movedToHiveId'
  | 'direction'
  | 'points'
  | 'detectedCount'
  | 'marksInTotal'
  | 'reminderOffsetMin'
  | 'firstDueAt'
  | 'previousTaskId'
  | 'citations'
  | 'basis'
  | 'reading'
  | 'actId'
  | 'importId'
  | 'endActId'
  | 'restockActId'
  | 'flagActId'
  | 'emptyKgActId'
  | 'formerFlag'
  | 'formerFlagNote'
  | 'formerStatus'
  | 'keepsLength'
  | 'takeOutTaskId'
  | 'courseId'
  | 'doneActId'
  | 'planId'
  | 'planStep'

type HeadingOf<T extends RecordType> = (typeof HEADINGS)[(typeof SHEETS_OF)[T][number]][number]
type None<Field extends never> = Field

/** The type check names a new field here until it has a heading, or is in one of the two lists. */
export type ForgottenFields = None<
  {
    [T in RecordType]: Exclude<keyof Fields<T>, HeadingOf<T> | ShownOtherwise | NotShown>
  }[RecordType]
>
