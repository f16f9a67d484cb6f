import type { RecordOf, RecordType } from '@broodbook/domain/records'
import type { Writer } from '@/core/journal'
import type { View } from './view'

/** What a deed is done with. Picking from nothing undoes the deed. */
export interface Hands {
  writer: Writer
  view: View
  choose<T>(options: T[]): T
  pick<T extends RecordType>(type: T): RecordOf<T>
  newId(): string
  /** A number that has not been used before. */
  number(): number
  /** A text that has not been used before. */
  text(): string
}
