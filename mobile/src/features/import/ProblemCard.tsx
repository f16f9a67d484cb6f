import { describeOrigin, describeProblem, type Problem } from '@broodbook/domain/importing'
import type { ReactNode } from 'react'
import { usePreferences } from '@/core/session'
import { Card, Column, SectionTitle, Text } from '@/core/ui'
import { useText } from './useText'

/** The first problem of each outcome has that as its title. */
export function ProblemCard({
  problem,
  isFirst,
}: {
  problem: Problem
  isFirst: boolean
}): ReactNode {
  const t = useText()
  const { locale } = usePreferences()
  const { outcome } = problem
  return (
    <Column>
      {isFirst && <SectionTitle title={t(`outcome.${outcome}`)} />}
      <Card>
        <Text kind="label" tone={outcome === 'leftOut' ? 'attention' : 'inkQuiet'}>
          {describeOrigin(problem, locale)}
        </Text>
        <Text>{describeProblem(problem, locale)}</Text>
      </Card>
    </Column>
  )
}
