import {
  isGivenOn,
  lastDayOf,
  restrictsHarvestOn,
  withdrawalEnd,
} from '@broodbook/domain/treatments'
import type { ReactNode } from 'react'
import { readTreatments } from '@/core/data'
import { EVENT_ICONS } from '@/core/events'
import { useFormats } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { Notice } from '@/core/ui'
import { useText } from './useText'

/** Says so while a hive is under treatment or withdrawal. */
export function TreatmentNotice({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const format = useFormats()
  const today = useToday()
  const { data: treatments = [] } = useJournalQuery(['hiveTreatments', hiveId, today], (db) =>
    readTreatments(db, [hiveId], today),
  )
  return treatments
    .filter((treatment) => restrictsHarvestOn(treatment, today))
    .map((treatment) => (
      <Notice
        key={treatment.id}
        icon={EVENT_ICONS.treatment}
        status="info"
        message={t(isGivenOn(treatment, today) ? 'underTreatment' : 'underWithdrawal', {
          product: treatment.product ?? '',
          lastDay: format.dayAndMonth(lastDayOf(treatment)),
          end: format.date(withdrawalEnd(treatment)),
        })}
      />
    ))
}
