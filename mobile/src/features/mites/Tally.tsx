import type { ReactNode } from 'react'
import { usePreferences } from '@/core/session'
import { Column, Row, Text } from '@/core/ui'
import { useText } from './useText'
import type { HiveStanding } from './useYardMites'

type Fact = 'counted' | 'treated' | 'tooHigh'

/** How many of an apiary's hives are counted and treated, and how many of the counted are too high. */
export function Tally({ standings }: { standings: HiveStanding[] }): ReactNode {
  const t = useText()
  const { miteLimits } = usePreferences()
  const countOf = (fact: Fact): number => standings.filter((one) => one[fact] !== null).length
  const facts: Fact[] = ['counted', 'treated']
  if (miteLimits && countOf('counted') > 0) facts.push('tooHigh')
  return (
    <Row align="flex-start" wrap>
      {facts.map((fact) => {
        const count = countOf(fact)
        const total = fact === 'tooHigh' ? countOf('counted') : standings.length
        return (
          <Column key={fact} gap="hair" style={{ flexGrow: 1 }}>
            <Text kind="lead" tone={fact === 'tooHigh' && count > 0 ? 'attention' : 'ink'}>
              {t('yard.share', { count, total })}
            </Text>
            <Text kind="caption" tone="inkQuiet">
              {t(`yard.${fact}`)}
            </Text>
          </Column>
        )
      })}
    </Row>
  )
}
