import { declarationPhrases } from '@broodbook/domain/declarations'
import type { EventKind } from '@broodbook/domain/records'
import { inArray } from 'drizzle-orm'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Landmark from 'lucide-react-native/icons/landmark'
import type { ReactNode } from 'react'
import { hasLotsOrTakes } from '@/core/data'
import { useHoneyWording } from '@/core/honey'
import { events, type Db } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery, usePreferences } from '@/core/session'
import { Card, Fold, MenuRow, Section } from '@/core/ui'
import { useText } from './useText'

/** With more colonies than this, a keeper is likely to sell honey and to have forms to fill in. */
const A_FEW_COLONIES = 5

const REPORTS = ['season', 'register', 'honeyBook', 'declaration'] as const

type Report = (typeof REPORTS)[number]

async function hasEvent(db: Db, kinds: EventKind[]): Promise<boolean> {
  const found = await db
    .select({ id: events.id })
    .from(events)
    .where(inArray(events.kind, kinds))
    .limit(1)
  return found.length > 0
}

/** The reports that the records call for. */
export function Reports({ apiaries, colonies }: { apiaries: number; colonies: number }): ReactNode {
  const t = useText()
  const has = useJournalQuery(['recorded'], async (db) => ({
    feedOrHarvest: await hasEvent(db, ['feeding', 'harvest']),
    treatment: await hasEvent(db, ['treatment']),
    lotOrTake: await hasLotsOrTakes(db),
  })).data
  if (!has) return null
  const hasMany = colonies > A_FEW_COLONIES
  const isWanted: Record<Report, boolean> = {
    season: hasMany || has.feedOrHarvest || has.lotOrTake,
    register: hasMany || has.treatment,
    honeyBook: hasMany || has.lotOrTake,
    declaration: hasMany || apiaries > 1,
  }
  const wanted = REPORTS.filter((report) => isWanted[report])
  if (wanted.length === 0) return null
  return (
    <Section title={t('reports.title')}>
      <Rows reports={wanted} />
    </Section>
  )
}

export function AllReports(): ReactNode {
  const t = useText()
  return (
    <Fold icon={ChartColumn} title={t('reports.title')} detail={t('reports.all')}>
      <Rows reports={REPORTS} />
    </Fold>
  )
}

function Rows({ reports }: { reports: readonly Report[] }): ReactNode {
  const t = useText()
  const { say } = useHoneyWording()
  const { locale } = usePreferences()
  const rows = {
    season: { icon: ChartColumn, title: t('reports.season') },
    register: { icon: ClipboardList, title: t('reports.register') },
    honeyBook: { icon: BookOpen, title: say('book') },
    declaration: { icon: Landmark, title: declarationPhrases[locale]('title') },
  }
  return (
    <Card flush>
      {reports.map((report) => (
        <MenuRow key={report} {...rows[report]} onPress={() => router.navigate(routes[report])} />
      ))}
    </Card>
  )
}
