import { dayOf } from '@broodbook/domain/dates'
import { emergesBy, standingOf } from '@broodbook/domain/raising'
import { LEFT_WITH, type LeftWith } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import type { PlanChoice } from '@/core/data'
import { ChoiceField, optionsOf, type Binding } from '@/core/forms'
import { useFormats, useTerms } from '@/core/i18n'
import { space } from '@/core/theme'
import { useToday } from '@/core/time'
import { Card, Column, Revealed, Text, ToggleRow } from '@/core/ui'
import { StepList } from './StepList'
import { useRaisingText } from './useRaisingText'

interface Props extends Binding<PlanChoice> {
  hiveName: string
  /** When the colony was left so. */
  at: string
  /** Does not offer "No plan". */
  required?: boolean
}

/** Asks what a colony with no laying queen is left with, and shows the steps that follow. */
export function PlanField({ hiveName, at, required, value, onChange, error }: Props): ReactNode {
  const t = useRaisingText()
  const term = useTerms()
  const plans = optionsOf(LEFT_WITH, (one) => term(`leftWith.${one}`))
  return (
    <>
      <ChoiceField<LeftWith | null>
        label={t('leftWith', { name: hiveName })}
        options={required ? plans : [...plans, { value: null, label: t('noPlan') }]}
        inRow={2}
        value={value.leftWith}
        onChange={(leftWith) => onChange({ ...value, leftWith })}
        error={error}
      />
      {value.leftWith && (
        <Revealed>
          <Card flush>
            <ToggleRow
              title={t('remind')}
              value={value.reminders}
              onChange={(reminders) => onChange({ ...value, reminders })}
            />
            <Preview at={at} leftWith={value.leftWith} />
          </Card>
        </Revealed>
      )}
    </>
  )
}

function Preview({ at, leftWith }: { at: string; leftWith: LeftWith }): ReactNode {
  const t = useRaisingText()
  const format = useFormats()
  const moment = { today: useToday(), lastInspectionAt: null }
  const raising = standingOf({ id: '', at, leftWith, tasks: [] }, moment)
  const emergence = emergesBy(leftWith, dayOf(at))
  return (
    <Column style={{ padding: space.l, paddingTop: 0 }}>
      <StepList raising={{ ...raising, next: null }} />
      {leftWith !== 'cagedQueen' && (
        <Text kind="small" tone="inkQuiet">
          {emergence && `${t('emerges', { date: format.dayAndMonth(emergence) })} `}
          {t('weather')}
        </Text>
      )}
    </Column>
  )
}
