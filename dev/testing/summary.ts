import type { Summary } from '@broodbook/domain/assistant'
import type { RecordType } from '@broodbook/domain/records'
import { creation, type Given } from './records'

export interface TestSummary {
  summary: Summary
  apiaryId: string
  h1: string
  h10: string
  /** Returns the record's id. */
  add<T extends RecordType>(type: T, given?: Given<T>): string
}

/** What a phone sends with a question: so far North Field, with the hives H1 and H10. */
export function aSummary(): TestSummary {
  const summary: Summary = { records: [], weights: [], leftOut: null }
  const add: TestSummary['add'] = (type, given) => {
    const record = creation(type, given)
    summary.records.push(record)
    return record.id
  }
  const apiaryId = add('apiary')
  const h1 = add('hive', { apiaryId, name: 'H1' })
  const h10 = add('hive', { apiaryId, name: 'H10' })
  return { summary, apiaryId, h1, h10, add }
}
