import { shiftDay } from '@broodbook/domain/dates'
import { likelyMembers, nextLotNumber, type Gathered } from '@broodbook/domain/honey'
import type { ReactNode } from 'react'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Loaded } from '@/core/ui'
import { LotForm } from './LotForm'
import { readLots, readOffered } from './queries'
import { lotValues } from './saveLot'

const idsOf = (members: Gathered[]): string[] => members.map(({ id }) => id)
const aYearBefore = (day: string): string => shiftDay(day, -365)

/** It offers the harvests of the last year, or of the year before `since` and all later ones. */
export function NewLotScreen({ since }: { since?: string }): ReactNode {
  const today = useToday()
  const query = useJournalSnapshot([since], async (db) => {
    const offered = await readOffered(db, aYearBefore(since ?? today))
    const initial = lotValues.parse({
      lotNumber: nextLotNumber(await readLots(db), today),
      extractedOn: today,
      memberIds: idsOf(likelyMembers(offered)),
    })
    return { offered, initial }
  })
  return <Loaded query={query}>{(found) => <LotForm {...found} />}</Loaded>
}

export function EditLotScreen({ lotId }: { lotId: string }): ReactNode {
  const query = useJournalSnapshot([lotId], async (db) => {
    const lot = await findRecord(db, 'honeyLot', lotId)
    if (!lot) return null
    const offered = await readOffered(db, aYearBefore(lot.extractedOn), lotId)
    const memberIds = idsOf(offered.filter((one) => one.lotId === lotId))
    return { lot, offered, initial: lotValues.parse({ ...lot, memberIds }) }
  })
  return <Loaded query={query}>{(found) => <LotForm {...found} />}</Loaded>
}
