import { planImport, type ImportPlan, type Preview } from '@broodbook/domain/importing'
import { chunk } from 'es-toolkit/array/chunk'
import { withTakeOuts } from '@/core/data'
import { readWholeJournal, type Journal } from '@/core/journal'
import { addRecords, RECORDS_PER_STEP, type ReportProgress } from './addRecords'
import { writeReceipt } from './receipts'

export function sizeOfPlan({ added, fills }: ImportPlan): number {
  return added.length + fills.length
}

/** Imports all the entries or none, and returns how many records it added or filled. */
export function runImport(
  journal: Journal,
  { name, entries, options }: Pick<Preview, 'entries' | 'options'> & { name: string },
  onProgress?: ReportProgress,
): Promise<number> {
  return journal.write(async (writer) => {
    // Planned afresh, since a sync may have brought some of the records since the preview.
    const plan = planImport(entries, await readWholeJournal(writer.db), options)
    const { importId, records, added, fills, edits } = plan
    const size = sizeOfPlan(plan)
    if (size === 0) return 0

    await addRecords(writer, records, async (done) => onProgress?.((done * added.length) / size))
    for (const [step, some] of chunk(fills, RECORDS_PER_STEP).entries()) {
      await onProgress?.((added.length + step * RECORDS_PER_STEP) / size)
      for (const { type, id, fields } of some) await writer.update(type, id, fields)
    }
    await withTakeOuts(writer, async () => {
      for (const { type, record, fields } of edits) await writer.update(type, record.id, fields)
    })
    await writeReceipt(writer.db, { importId, name, fills })
    return size
  })
}
