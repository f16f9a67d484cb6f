import {
  countRecords,
  filledDetails,
  NAMESAKE_WAYS,
  type NamesakeWay,
} from '@broodbook/domain/archive'
import { RECORD_TYPES } from '@broodbook/domain/records'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { ChoiceField } from '@/core/forms'
import { usePartialText } from '@/core/i18n'
import { readSyncState } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount, useJournalQuery, useJournalSnapshot, usePreferences } from '@/core/session'
import { Loaded, Notice, Page, Section, Text } from '@/core/ui'
import type { ReportProgress } from './addRecords'
import type { Added } from './copyPhotos'
import type { Archive } from './openArchive'
import { PreviewScreen, type PreviewProps } from './PreviewScreen'
import { previewRestore, restoreArchive } from './restoreArchive'
import { someNames } from './someNames'
import { Tally } from './Tally'
import { useText } from './useText'

export function ArchivePreview({
  archive,
  ...frame
}: PreviewProps & { archive: Archive }): ReactNode {
  const t = useText()
  const partial = usePartialText()
  const { journal, photos, changePreferences } = useAccount()
  const details = filledDetails(archive.keeper, usePreferences())
  const detailCount = Object.keys(details).length
  const { newId } = useServices()
  const [answer, setAnswer] = useState<NamesakeWay | null>(null)
  const restoring = { archive, photos, newId, way: answer ?? 'same' }
  const plan = useJournalSnapshot(['restore', restoring.way], (db) => previewRestore(db, restoring))
  const neverSynced =
    useJournalQuery(['restore', 'sync'], readSyncState).data?.lastSyncedAt === null
  const missing = plan.data ? countRecords(plan.data.records) : 0
  const addsSome = missing + detailCount > 0 || Boolean(plan.data?.photoKeys.length)
  const asks = missing > 0 && Boolean(plan.data?.namesakes.length)

  async function restore(onProgress: ReportProgress): Promise<Added> {
    const added = await restoreArchive(journal, restoring, onProgress)
    if (detailCount > 0) changePreferences(details)
    return added
  }

  return (
    <PreviewScreen
      {...frame}
      label={asks && !answer ? t('check.open', { count: 1 }) : t('restore')}
      ready={addsSome && (!asks || answer !== null)}
      add={restore}
    >
      <Page>
        {archive.isPartial && (
          <Notice status="attention" icon={TriangleAlert} message={partial('archive')} />
        )}
        {neverSynced && <Notice status="attention" icon={CloudOff} message={t('neverSynced')} />}
        <Loaded query={plan}>
          {({ records, photoKeys, namesakes }) => (
            <>
              {asks && (
                <ChoiceField
                  label={t('namesakes.ask', { names: someNames(namesakes) })}
                  options={NAMESAKE_WAYS.map((value) => ({
                    value,
                    label: t(`namesakes.${value}`),
                  }))}
                  value={answer}
                  onChange={setAnswer}
                />
              )}
              {asks && answer && <Text tone="inkSoft">{t(`namesakes.means.${answer}`)}</Text>}
              <Section title={t(addsSome ? 'willAdd' : 'nothingNew')}>
                <Tally
                  lines={[
                    ...RECORD_TYPES.map((type) => ({
                      title: t(`type.${type}`),
                      count: records[type].length,
                    })),
                    { title: t('photos'), count: photoKeys.length },
                    { title: t('keeperDetails'), count: detailCount },
                    {
                      title: t('alreadyThere.title'),
                      detail: t('alreadyThere.detail'),
                      count: countRecords(archive.journal) - missing,
                      tone: 'inkQuiet',
                    },
                  ]}
                />
              </Section>
            </>
          )}
        </Loaded>
      </Page>
    </PreviewScreen>
  )
}
