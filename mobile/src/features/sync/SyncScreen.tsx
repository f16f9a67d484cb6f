import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { StrandedDraft } from '@/core/journal'
import { useAccount, useJournalQuery } from '@/core/session'
import { failureKey, retryFailures, retryPhotos } from '@/core/sync'
import { Button, List, Loaded, Notice, Pill, Screen, SectionTitle, useAction } from '@/core/ui'
import { FailedPhotoCard } from './FailedPhotoCard'
import { FailedRecordCard } from './FailedRecordCard'
import type { ListedText } from './listedTexts'
import { LostTextCard } from './LostTextCard'
import { readFailed, type Failed, type FailedRecord } from './queries'
import { remedyFor } from './reasons'
import { RefusedDeleteCard } from './RefusedDeleteCard'
import { StandingCard } from './StandingCard'
import { StrandedDraftCard } from './StrandedDraftCard'
import { useText } from './useText'

export function SyncScreen(): ReactNode {
  const t = useText()
  const { sync } = useAccount()
  const running = useStore(sync.status, (status) => status.running)
  const query = useJournalQuery(['syncFailures'], readFailed)
  return (
    <Screen
      title={t('title')}
      footer={
        <Button label={t('syncNow')} icon={RefreshCw} busy={running} onPress={sync.request} grow />
      }
    >
      <Loaded query={query}>{(failed) => <Overview {...failed} />}</Loaded>
    </Screen>
  )
}

/** A string is the key of a photo. */
type Item = FailedRecord | ListedText | StrandedDraft | string

function keyOf(item: Item): string {
  if (typeof item === 'string') return item
  if ('text' in item) return `text ${item.seq}`
  return 'values' in item ? item.key : failureKey(item)
}

function cardFor(item: Item): ReactNode {
  if (typeof item === 'string') return <FailedPhotoCard photoKey={item} />
  // The list reuses its rows, and an open sheet must not pass to another record.
  if ('values' in item) return <StrandedDraftCard key={item.key} draft={item} />
  if ('text' in item) return <LostTextCard key={keyOf(item)} lost={item} />
  if (item.kind === 'deletion') return <RefusedDeleteCard key={keyOf(item)} failure={item} />
  return <FailedRecordCard key={keyOf(item)} failure={item} />
}

function Overview({ records, texts, drafts, photoKeys }: Failed): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const items = [...records, ...texts, ...drafts, ...photoKeys]
  const retriable = records.filter((failure) => remedyFor(failure) === 'retry')
  const retry = useAction(() =>
    journal.write(async (writer) => {
      await retryFailures(writer, retriable)
      await retryPhotos(writer, photoKeys)
    }),
  )
  const hasSeveral = retriable.length + photoKeys.length > 1
  const retryAll = hasSeveral && <Pill label={t('retryAll')} onPress={retry.run} />

  return (
    <List
      syncs
      items={items}
      keyOf={keyOf}
      render={cardFor}
      header={
        <>
          <StandingCard />
          {items.length > 0 && <SectionTitle title={t('needsYou')} action={retryAll} />}
        </>
      }
      empty={<Notice message={t('howItWorks')} />}
    />
  )
}
