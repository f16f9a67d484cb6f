import { describeProblem, importPhrases, type Problem } from '@broodbook/domain/importing'
import { dotted } from '@broodbook/domain/language'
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
  const { outcome, sheet, line } = problem
  return (
    <Column>
      {isFirst && <SectionTitle title={t(`outcome.${outcome}`)} />}
      <Card>
        <Text kind="label" tone={outcome === 'leftOut' ? 'attention' : 'inkQuiet'}>
          {dotted(sheet, importPhrases[locale]('line', { line }))}
        </Text>
        <Text>{describeProblem(problem, locale)}</Text>
      </Card>
    </Column>
  )
}
