import { countRecords } from '@broodbook/domain/archive'
import { RECORD_TYPES } from '@broodbook/domain/records'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { usePartialText } from '@/core/i18n'
import { readSyncState } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount, useJournalQuery, useJournalSnapshot } from '@/core/session'
import { Loaded, Notice, Page, Section } from '@/core/ui'
import type { Archive } from './openArchive'
import { PreviewScreen, type PreviewProps } from './PreviewScreen'
import { previewRestore, restoreArchive } from './restoreArchive'
import { Tally } from './Tally'
import { useText } from './useText'

export function ArchivePreview({
  archive,
  ...frame
}: PreviewProps & { archive: Archive }): ReactNode {
  const t = useText()
  const partial = usePartialText()
  const { journal, photos } = useAccount()
  const { newId } = useServices()
  const restoring = { archive, photos, newId }
  const plan = useJournalSnapshot(['restore'], (db) => previewRestore(db, restoring))
  const neverSynced =
    useJournalQuery(['restore', 'sync'], readSyncState).data?.lastSyncedAt === null
  const missing = plan.data ? countRecords(plan.data.records) : 0
  const ready = missing > 0 || Boolean(plan.data?.photoKeys.length)

  return (
    <PreviewScreen
      {...frame}
      label={t('restore')}
      ready={ready}
      add={(onProgress) => restoreArchive(journal, restoring, onProgress)}
    >
      <Page>
        {archive.isPartial && (
          <Notice status="attention" icon={TriangleAlert} message={partial('archive')} />
        )}
        {neverSynced && <Notice status="attention" icon={CloudOff} message={t('neverSynced')} />}
        <Loaded query={plan}>
          {({ records, photoKeys }) => (
            <Section title={t(ready ? 'willAdd' : 'nothingNew')}>
              <Tally
                lines={[
                  ...RECORD_TYPES.map((type) => ({
                    title: t(`type.${type}`),
                    count: records[type].length,
                  })),
                  { title: t('photos'), count: photoKeys.length },
                  {
                    title: t('alreadyThere.title'),
                    detail: t('alreadyThere.detail'),
                    count: countRecords(archive.journal) - missing,
                    tone: 'inkQuiet',
                  },
                ]}
              />
            </Section>
          )}
        </Loaded>
      </Page>
    </PreviewScreen>
  )
}
