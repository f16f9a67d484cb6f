import { RECORD_TYPES, type NewFields, type RecordType } from '@broodbook/domain/records'
import { chunk } from 'es-toolkit/array/chunk'
import type { Writer } from '@/core/journal'

export const RECORDS_PER_STEP = 400

export type ReportProgress = (fraction: number) => Promise<void>

type NewRecord = NewFields<RecordType> & { id: string }

export async function addRecords(
  writer: Writer,
  records: Partial<Record<RecordType, NewRecord[]>>,
  onProgress?: ReportProgress,
): Promise<void> {
  const steps = RECORD_TYPES.flatMap((type) =>
    chunk(records[type] ?? [], RECORDS_PER_STEP).map((some) => ({ type, some })),
  )
  for (const [index, { type, some }] of steps.entries()) {
    await writer.createMany(
      type,
      some.map((fields) => ({ id: fields.id, fields })),
    )
    await onProgress?.((index + 1) / steps.length)
  }
}
