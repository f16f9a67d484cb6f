import { dayOf, daysBetween } from '@broodbook/domain/dates'
import type { AttentionReason } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { HiveChips } from '@/core/hives'
import { useFormats, useTerms } from '@/core/i18n'
import { useMiteWording } from '@/core/mites'
import { routes } from '@/core/navigation'
import { useToday } from '@/core/time'
import { Button, Card, Column, Text } from '@/core/ui'
import { useText } from './useText'

/** Why a hive needs the keeper, in words, and chips for whatever else there is to say of it. */
export function AttentionCard({ hive }: { hive: HiveView }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const today = useToday()
  const lastSeen = hive.lastInspectionAt ?? hive.establishedOn
  const swarm = hive.suspectedSwarm
  const say = useMiteWording()
  const mites = hive.tooManyMites

  const sentences: Record<AttentionReason, string | null> = {
    flag: dotted(term(`flag.${hive.flag}`), hive.flagNote),
    queenless: t('reason.queenless'),
    chargedCells: t('reason.chargedCells', {
      date: format.dayAndMonth(hive.chargedCellsAt ?? lastSeen),
    }),
    mayHaveSwarmed:
      swarm &&
      t('reason.mayHaveSwarmed', {
        weight: format.weight(swarm.kg),
        date: format.dayAndMonth(swarm.at),
      }),
    tooManyMites:
      mites &&
      dotted(
        term(`record.${mites.type}`),
        format.dayAndMonth(mites.at),
        say.amount(mites),
        say.remark(mites),
      ),
    overdueTask: t('reason.overdueTask'),
    inspectionDue: t('reason.inspectionDue', { count: daysBetween(dayOf(lastSeen), today) }),
  }
  const flag = hive.reasons.includes('flag') ? 'none' : hive.flag

  return (
    <>
      {hive.reasons.length > 0 && (
        <Card attention>
          <Column gap="hair">
            <Text kind="strong" tone="attention">
              {t('needsAttention')}
            </Text>
            {hive.reasons.map((reason) => (
              <Text key={reason} kind="small" tone="inkSoft">
                {sentences[reason]}
              </Text>
            ))}
          </Column>
          {hive.reasons.includes('tooManyMites') && (
            <Button
              label={t('recordTreatment')}
              look="secondary"
              onPress={() => router.navigate(routes.newEvent(hive.id, 'treatment'))}
            />
          )}
        </Card>
      )}
      <HiveChips hive={{ ...hive, flag, reasons: [] }} />
    </>
  )
}
