import { honeyBookCsv, honeyBookHtml } from '@broodbook/domain/honey'
import type { Season } from '@broodbook/domain/season'
import { useState, type ReactNode } from 'react'
import { ShareButtons } from '@/core/documents'
import { useHoneyWording } from '@/core/honey'
import { useJournalQuery } from '@/core/session'
import { List, Loaded, Pill, PillBar, Screen } from '@/core/ui'
import { BookTotal } from './BookTotal'
import { LotCard } from './LotCard'
import { readHoneyBook } from './queries'

interface Props {
  newest: Season
  earlier: Season[]
  /** Shown for a season with no honey. */
  nothing: ReactNode
}

export function SeasonBook({ newest, earlier, nothing }: Props): ReactNode {
  const { say } = useHoneyWording()
  const [year, setYear] = useState<number>()
  const season = earlier.find((one) => one.year === year) ?? newest
  const query = useJournalQuery(['honeyBook', season], (db) => readHoneyBook(db, season))
  const book = query.data

  return (
    <Screen
      title={say('book')}
      subtitle={book && say('lots', { count: book.lots.length })}
      footer={
        book && (
          <ShareButtons
            title={`${say('book')} ${season.name}`}
            html={(options) => honeyBookHtml(book, options)}
            csv={(options) => honeyBookCsv(book, options)}
            disabled={book.lots.length + book.loose.length === 0}
          />
        )
      }
    >
      <PillBar>
        {[newest, ...earlier].map((one) => (
          <Pill
            key={one.year}
            label={one.name}
            selected={one === season}
            onPress={() => setYear(one.year)}
          />
        ))}
      </PillBar>
      <Loaded query={query}>
        {(loaded) => (
          <List
            syncs
            header={
              loaded.total.records > 0 ? (
                <BookTotal {...loaded} />
              ) : (
                loaded.lots.length === 0 && nothing
              )
            }
            items={[...loaded.lots].reverse()}
            keyOf={({ lot }) => lot.id}
            render={(booked) => <LotCard booked={booked} season={season} />}
          />
        )}
      </Loaded>
    </Screen>
  )
}
