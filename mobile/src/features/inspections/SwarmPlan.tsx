import type { ReactNode } from 'react'
import type { Form } from '@/core/forms'
import { useHive } from '@/core/hives'
import { PlanField } from '@/core/raising'
import { Notice } from '@/core/ui'
import type { InspectionValues } from './inspectionValues'
import { useText } from './useText'

export function SwarmPlan({ form }: { form: Form<InspectionValues> }): ReactNode {
  const t = useText()
  const { hiveId, at, plan } = form.values
  const hive = useHive(hiveId).data
  if (!hive) return null
  return (
    <>
      <PlanField hiveName={hive.name} at={at} {...form.bind('plan')} />
      {plan.leftWith && hive.queen && (
        <Notice message={t('queenSwarmed', { year: hive.queen.year })} />
      )}
    </>
  )
}
