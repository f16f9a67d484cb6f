import { isSameMonth } from 'date-fns/isSameMonth'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import { useState, type ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useJournalQuery, usePreferences } from '@/core/session'
import { Button, EmptyPrompt, List, Loaded, Row, SectionTitle, Spinner } from '@/core/ui'
import { readEntries } from './entries'
import { EntryCard } from './EntryCard'
import { FilterPill } from './FilterPill'
import type { Entry, Filter } from './page'
import { useText } from './useText'

const PAGE = 30

type Item = Entry | { type: 'month'; id: string; at: string }

function withMonths(entries: Entry[]): Item[] {
  return entries.flatMap((entry, index): Item[] => {
    const above = entries[index - 1]
    return above && isSameMonth(above.at, entry.at)
      ? [entry]
      : [{ type: 'month', id: entry.at, at: entry.at }, entry]
  })
}

interface Props {
  hiveId: string
  header: ReactNode
  /** Stands beside the filter. */
  ask: ReactNode
}

export function Timeline({ hiveId, header, ask }: Props): ReactNode {
  const t = useText()
  const format = useFormats()
  const [filter, setFilter] = useState<Filter>('all')
  const [limit, setLimit] = useState(PAGE)
  const { miteLimits } = usePreferences()
  const query = useJournalQuery<Entry[]>(
    ['timeline', hiveId, filter, limit, miteLimits],
    // One more than is shown, which tells whether there is another page.
    (db) => readEntries(db, { hiveId, filter, limit: limit + 1, miteLimits }),
    // The list stays while its next page loads, but is never shown under another filter.
    { placeholderData: (shown, last) => (last?.queryKey.includes(filter) ? shown : last && []) },
  )
  const hasMore = (query.data?.length ?? 0) > limit
  const showMore = (): void => setLimit(limit + PAGE)

  function show(chosen: Filter): void {
    setFilter(chosen)
    setLimit(PAGE)
  }

  const state = filter === 'all' ? 'empty' : 'none'
  const showAll = {
    label: t('none.action'),
    look: 'secondary',
    onPress: () => show('all'),
  } as const
  const nothing = (
    <EmptyPrompt
      icon={ClipboardCheck}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={state === 'none' ? showAll : undefined}
    />
  )

  return (
    <Loaded query={query}>
      {(entries) => (
        <List
          syncs
          items={withMonths(entries.slice(0, limit))}
          keyOf={({ type, id }) => `${type} ${id}`}
          getItemType={({ type }) => type}
          render={(row) =>
            row.type === 'month' ? (
              <SectionTitle title={format.month(row.at)} />
            ) : (
              <EntryCard entry={row} />
            )
          }
          header={
            <>
              {header}
              {entries.length > 0 && (
                <Row gap="xs" justify="space-between" wrap>
                  {ask}
                  <FilterPill value={filter} onChange={show} />
                </Row>
              )}
            </>
          }
          empty={query.isPlaceholderData ? <Spinner /> : nothing}
          footer={hasMore && <Button label={t('older')} look="plain" onPress={showMore} />}
          onEndReached={hasMore ? showMore : undefined}
        />
      )}
    </Loaded>
  )
}
