import { omit } from 'es-toolkit/object/omit'
import { queenFields, type Fields, type Queen } from '../records'

const OF_ONE_HIVE = [
  'hiveId',
  'startedOn',
  'endedOn',
  'endReason',
  'movedToHiveId',
  'removedPhotoKeys',
  'actId',
  'importId',
  'endActId',
  'restockActId',
] as const

/** What a queen takes along to another hive. */
export function profileOf(queen: Queen): Omit<Fields<'queen'>, (typeof OF_ONE_HIVE)[number]> {
  return omit(queenFields.parse(queen), OF_ONE_HIVE)
}
