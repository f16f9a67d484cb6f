import { dayOf } from '@broodbook/domain/dates'
import { router } from 'expo-router'
import Bug from 'lucide-react-native/icons/bug'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import { CHANGE_ICONS } from '@/core/events'
import { Field } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useToday } from '@/core/time'
import { Button, Row } from '@/core/ui'
import { useText } from './useText'

/** Each opens its own form on top of the inspection, which waits as it is. */
export function WhileOpen({ hiveId, at }: { hiveId: string; at: string }): ReactNode {
  const t = useText()
  const term = useTerms()
  const backDatedTo = dayOf(at) < useToday() ? at : undefined
  const jobs = [
    {
      icon: CHANGE_ICONS.split,
      label: term('colonyChange.split'),
      route: routes.split(hiveId, backDatedTo),
    },
    { icon: ListChecks, label: term('record.task'), route: routes.newTask({ hiveId }) },
    { icon: Bug, label: term('record.varroaCount'), route: routes.newVarroaCount(hiveId) },
    { icon: FlaskConical, label: term('record.miteWash'), route: routes.newMiteWash(hiveId) },
  ]
  return (
    <Field label={t('addMore')}>
      <Row gap="xs" wrap>
        {jobs.map(({ route, ...job }) => (
          <Button
            key={job.label}
            {...job}
            spoken={`${t('addMore')}: ${job.label}`}
            look="secondary"
            onPress={() => router.navigate(route)}
            grow
          />
        ))}
      </Row>
    </Field>
  )
}
