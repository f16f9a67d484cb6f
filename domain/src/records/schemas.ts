import type { z } from 'zod'
import { apiaryFields } from './apiary'
import { chatMessageFields } from './chatMessage'
import { eventFields } from './event'
import { hiveFields } from './hive'
import { inspectionFields } from './inspection'
import { queenFields, queenObservationFields } from './queen'
import type { RecordType } from './recordTypes'
import { taskFields } from './task'
import { varroaCountFields } from './varroaCount'

export const recordSchemas = {
  apiary: apiaryFields,
  hive: hiveFields,
  queen: queenFields,
  queenObservation: queenObservationFields,
  inspection: inspectionFields,
  event: eventFields,
  varroaCount: varroaCountFields,
  task: taskFields,
  chatMessage: chatMessageFields,
} satisfies Record<RecordType, z.ZodObject>

/** Every field of a record. */
export type Fields<T extends RecordType> = z.output<(typeof recordSchemas)[T]>

/** The fields of a new record, where the optional ones may be left out. */
export type NewFields<T extends RecordType> = z.input<(typeof recordSchemas)[T]>

export type RecordOf<T extends RecordType> = Fields<T> & { id: string }

export type Apiary = RecordOf<'apiary'>
export type Hive = RecordOf<'hive'>
export type Queen = RecordOf<'queen'>
export type QueenObservation = RecordOf<'queenObservation'>
export type Inspection = RecordOf<'inspection'>
export type HiveEvent = RecordOf<'event'>
export type VarroaCount = RecordOf<'varroaCount'>
export type Task = RecordOf<'task'>
export type ChatMessage = RecordOf<'chatMessage'>

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type)
}

export function fieldNames(type: RecordType): string[] {
  return Object.keys(recordSchemas[type].shape)
}
