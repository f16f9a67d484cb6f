import type { Raising } from '@broodbook/domain/raising'
import Crown from 'lucide-react-native/icons/crown'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useHive } from '@/core/hives'
import { useFormats, useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { StepList, useAddSightedQueen, useRaisingText } from '@/core/raising'
import { Card, Icon, Notice, Row, Text } from '@/core/ui'

/** Where a colony stands in raising a queen. Nothing for one with no plan. */
export function PlanCard({ hiveId }: { hiveId: string }): ReactNode {
  const hive = useHive(hiveId).data
  return hive?.raising && <Standing hive={hive} raising={hive.raising} />
}

function Standing({ hive, raising }: { hive: HiveView; raising: Raising }): ReactNode {
  const t = useRaisingText()
  const term = useTerms()
  const format = useFormats()
  const addQueen = useAddSightedQueen(hive)
  // Otherwise the attention card makes the same offer.
  const sighting = raising.isOnCourse && hive.sighting
  return (
    <>
      <Card onPress={() => openRecord({ type: 'queenPlan', id: raising.plan.id })}>
        <Row>
          <Icon of={Crown} />
          <Text kind="strong" grow>
            {term('record.queenPlan')}
          </Text>
          <Text kind="small" tone="inkQuiet">
            {t('day', { count: raising.day })}
          </Text>
        </Row>
        <StepList raising={raising} />
      </Card>
      {sighting && (
        <Notice
          message={t(`sighted.${sighting.of}`, { date: format.dayAndMonth(sighting.at) })}
          action={addQueen}
        />
      )}
    </>
  )
}
