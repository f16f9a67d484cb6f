import type { Raising, Step } from '@broodbook/domain/raising'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { Column, Icon, Row, Text } from '@/core/ui'
import { useRaisingText } from './useRaisingText'

const ICONS = { done: CircleCheck, past: CircleMinus, due: CircleDot, ahead: Circle }

/** A plan's steps with their days. The one that it stands at is in bold. */
export function StepList({ raising }: { raising: Raising }): ReactNode {
  return (
    <Column gap="s">
      {raising.steps.map((step) => (
        <StepRow key={step.name} step={step} raising={raising} />
      ))}
    </Column>
  )
}

function StepRow({ step, raising }: { step: Step; raising: Raising }): ReactNode {
  const t = useRaisingText()
  const term = useTerms()
  const format = useFormats()
  const { name, on, state } = step
  const isNext = step === raising.next
  const tone = state === 'done' || state === 'past' ? 'inkQuiet' : 'ink'
  const [title, when] =
    name === 'leaveShut'
      ? [
          t(raising.plan.leftWith === 'cagedQueen' ? 'whileSheSettles' : 'whileSheMates'),
          t('to', { date: format.dayAndMonth(on) }),
        ]
      : [term(`planStep.${name}`), format.day(on)]
  return (
    <Row accessible aria-label={`${title}, ${when}${state === 'done' ? `, ${t('done')}` : ''}`}>
      <Icon of={isNext ? CircleDot : ICONS[state]} tone={tone} />
      <Row gap="hair" justify="space-between" grow wrap>
        <Text kind={isNext ? 'strong' : 'body'} tone={tone}>
          {title}
        </Text>
        <Text kind="small" tone="inkQuiet">
          {when}
        </Text>
      </Row>
    </Row>
  )
}
