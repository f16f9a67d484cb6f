import { mapValues } from 'es-toolkit/object/mapValues'
import type { z } from 'zod'
import { apiaryDescription } from './apiary'
import { apiaryNoteDescription } from './apiaryNote'
import { boxChangeDescription } from './boxChange'
import { chatMessageDescription } from './chatMessage'
import type { Description } from './description'
import { eventDescription } from './event'
import type { FieldErrors } from './fieldErrors'
import { kindOf, type FieldKind } from './fieldKinds'
import { hiveDescription } from './hive'
import { honeyLotDescription, honeyTakeDescription } from './honey'
import { inspectionDescription } from './inspection'
import { miteWashDescription } from './miteWash'
import { queenDescription, queenObservationDescription } from './queen'
import { queenPlanDescription } from './queenPlan'
import type { AnyFields, RecordType } from './recordTypes'
import { taskDescription } from './task'
import { varroaCountDescription } from './varroaCount'
import { weighingDescription } from './weighing'

const DESCRIPTIONS = {
  apiary: apiaryDescription,
  hive: hiveDescription,
  queen: queenDescription,
  queenObservation: queenObservationDescription,
  inspection: inspectionDescription,
  event: eventDescription,
  boxChange: boxChangeDescription,
  varroaCount: varroaCountDescription,
  miteWash: miteWashDescription,
  honeyLot: honeyLotDescription,
  honeyTake: honeyTakeDescription,
  apiaryNote: apiaryNoteDescription,
  weighing: weighingDescription,
  queenPlan: queenPlanDescription,
  task: taskDescription,
  chatMessage: chatMessageDescription,
} satisfies Record<RecordType, Description>

export const recordSchemas = mapValues(DESCRIPTIONS, ({ schema }) => schema)

/** Every field of a record. */
export type Fields<T extends RecordType> = z.output<(typeof DESCRIPTIONS)[T]['schema']>

/** The fields of a new record, where the optional ones may be left out. */
export type NewFields<T extends RecordType> = z.input<(typeof DESCRIPTIONS)[T]['schema']>

export type RecordOf<T extends RecordType> = Fields<T> & { id: string }

export type Apiary = RecordOf<'apiary'>
export type Hive = RecordOf<'hive'>
export type Queen = RecordOf<'queen'>
export type QueenObservation = RecordOf<'queenObservation'>
export type Inspection = RecordOf<'inspection'>
export type HiveEvent = RecordOf<'event'>
export type BoxChange = RecordOf<'boxChange'>
export type VarroaCount = RecordOf<'varroaCount'>
export type MiteWash = RecordOf<'miteWash'>
export type HoneyLot = RecordOf<'honeyLot'>
export type HoneyTake = RecordOf<'honeyTake'>
export type ApiaryNote = RecordOf<'apiaryNote'>
export type HiveWeighing = RecordOf<'weighing'>
export type QueenPlan = RecordOf<'queenPlan'>
export type Task = RecordOf<'task'>
export type ChatMessage = RecordOf<'chatMessage'>

export function descriptionOf(type: RecordType): Description {
  return DESCRIPTIONS[type]
}

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type)
}

export function fieldNames(type: RecordType): string[] {
  return Object.keys(recordSchemas[type].shape)
}

export function fieldsOfKind(type: RecordType, kind: FieldKind): string[] {
  const fields = Object.entries(descriptionOf(type).schema.shape)
  return fields.filter(([, schema]) => kindOf(schema) === kind).map(([name]) => name)
}

export function dateOf(type: RecordType, fields: AnyFields): string {
  return String(fields[descriptionOf(type).dateField])
}

export function inconsistencies(type: RecordType, fields: AnyFields): FieldErrors | null {
  return descriptionOf(type).inconsistencies?.(fields) ?? null
}
