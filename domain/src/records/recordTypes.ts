/**
 * Goes up in each release that adds a type, a field or a choice, or widens a range. An older app
 * then asks to be updated, and does not call the archive damaged.
 */
export const ARCHIVE_VERSION = 2

/** Parents come before their children. */
export const RECORD_TYPES = [
  'apiary',
  'hive',
  'queen',
  'queenObservation',
  'inspection',
  'event',
  'boxChange',
  'varroaCount',
  'miteWash',
  'honeyLot',
  'honeyTake',
  'apiaryNote',
  'weighing',
  'queenPlan',
  'task',
  'chatMessage',
] as const

export type RecordType = (typeof RECORD_TYPES)[number]

export interface RecordRef {
  type: RecordType
  id: string
}

/** The fields of a record of any type, as sync carries them. */
export type AnyFields = Record<string, unknown>
