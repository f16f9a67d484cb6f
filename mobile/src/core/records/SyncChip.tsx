import { count } from 'drizzle-orm'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { outbox, photoUploads, type Db } from '@/core/journal'
import { useJournalQuery } from '@/core/session'
import { Chip } from '@/core/ui'

export type SyncMark = 'pending' | 'failed'

async function readMarks(db: Db): Promise<Map<string, SyncMark>> {
  const records = await db
    .select({ id: outbox.id, refusal: count(outbox.refusal) })
    .from(outbox)
    .groupBy(outbox.id)
  const photos = await db
    .select({ id: photoUploads.key, refusal: photoUploads.refusal })
    .from(photoUploads)
  return new Map(
    [...records, ...photos].map(({ id, refusal }) => [id, refusal ? 'failed' : 'pending']),
  )
}

/** Takes a record's id or a photo's key. Null once the server has it. All rows share one query. */
export function useSyncMark(id: string): SyncMark | null {
  const select = (marks: Map<string, SyncMark>): SyncMark | null => marks.get(id) ?? null
  return useJournalQuery(['syncMarks'], readMarks, { select }).data ?? null
}

export function SyncChip({ id }: { id: string }): ReactNode {
  const t = useCommonText()
  const mark = useSyncMark(id)
  if (mark === 'failed') return <Chip icon={CloudAlert} status="danger" label={t('syncFailed')} />
  return mark && <Chip icon={CloudUpload} label={t('pendingSync')} />
}
