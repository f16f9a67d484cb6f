import { LIMITS, RECORD_TYPES, type NewFields, type RecordType } from '@broodbook/domain/records'
import { chunk } from 'es-toolkit/array/chunk'
import type { Writer } from '@/core/journal'

const RECORDS_PER_STEP = 400

export type ReportProgress = (fraction: number) => Promise<void>

type NewRecord = NewFields<RecordType> & { id: string; photoKeys?: string[] | null }

/** A record can hold more photos, from two phones, than one change may carry. Edits add the rest. */
async function addSome(writer: Writer, type: RecordType, records: NewRecord[]): Promise<void> {
  const most = LIMITS.photosPerRecord
  await writer.createMany(
    type,
    records.map((record) => ({
      id: record.id,
      fields: record.photoKeys ? { ...record, photoKeys: record.photoKeys.slice(0, most) } : record,
    })),
  )
  for (const { id, photoKeys } of records) {
    for (let saved = most; photoKeys && saved < photoKeys.length; saved += most) {
      await writer.update(type, id, { photoKeys: photoKeys.slice(0, saved + most) })
    }
  }
}

export async function addRecords(
  writer: Writer,
  records: Partial<Record<RecordType, NewRecord[]>>,
  onProgress?: ReportProgress,
): Promise<void> {
  const steps = RECORD_TYPES.flatMap((type) =>
    chunk(records[type] ?? [], RECORDS_PER_STEP).map((some) => ({ type, some })),
  )
  for (const [index, { type, some }] of steps.entries()) {
    await addSome(writer, type, some)
    await onProgress?.((index + 1) / steps.length)
  }
}
