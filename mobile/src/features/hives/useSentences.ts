import { dayOf, daysBetween } from '@broodbook/domain/dates'
import type { AttentionReason } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import type { HiveView } from '@/core/data'
import { useFormats, useTerms } from '@/core/i18n'
import { useMiteWording } from '@/core/mites'
import { useRaisingText } from '@/core/raising'
import { useToday } from '@/core/time'
import { useOverdueTask } from './useOverdueTask'
import { useText } from './useText'

/** Each reason in words, with the record that it comes from. */
export function useSentences(hive: HiveView): Record<AttentionReason, string | null> {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const today = useToday()
  const say = useMiteWording()
  const raisingText = useRaisingText()
  const task = useOverdueTask(hive)
  const { foulbrood, lowStores, noEggs, raising, sighting } = hive
  const { suspectedSwarm: swarm, tooManyMites: mites } = hive
  const lastSeen = hive.lastInspectionAt ?? hive.establishedOn
  const on = (when: string): { date: string } => ({ date: format.dayAndMonth(when) })
  const maySwarm = (hive.cellPurpose ?? 'swarming') === 'swarming'

  return {
    foulbrood: foulbrood && t('reason.foulbrood', { date: format.date(foulbrood.at) }),
    flag: dotted(term(`flag.${hive.flag}`), hive.flagNote),
    planOverdue:
      raising &&
      t(raising.next?.name === 'readTestFrame' ? 'reason.readTestFrame' : 'reason.planOverdue', {
        ...on(raising.plan.at),
        days: raising.day,
      }),
    queenless: sighting
      ? raisingText(`sighted.${sighting.of}`, on(sighting.at))
      : t(raising ? 'reason.noQueenYet' : 'reason.queenless'),
    chargedCells: t(
      hive.cellStage && maySwarm ? `reason.cells.${hive.cellStage}` : 'reason.chargedCells',
      on(hive.chargedCellsAt ?? lastSeen),
    ),
    mayHaveSwarmed:
      swarm &&
      t('reason.mayHaveSwarmed', { ...on(swarm.at), weight: format.roughWeight(swarm.kg) }),
    lowStores:
      lowStores &&
      dotted(
        t('reason.lowStores', { ...on(lowStores.at), count: lowStores.frames }),
        lowStores.hadUnknownFeed && t('reason.unknownFeed'),
      ),
    noEggs: noEggs && t('reason.noEggs', { ...on(noEggs.at), first: on(noEggs.firstAt).date }),
    tooManyMites:
      mites &&
      t(`reason.tooManyMites.${mites.type}`, {
        ...on(mites.at),
        value: say.figure(mites),
        limit: say.limit(mites),
      }),
    overdueTask: dotted(t('reason.overdueTask'), task?.title),
    inspectionDue: t('reason.inspectionDue', { count: daysBetween(dayOf(lastSeen), today) }),
  }
}
