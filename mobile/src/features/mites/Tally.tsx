import type { ReactNode } from 'react'
import { usePreferences } from '@/core/session'
import { Column, Row, Text } from '@/core/ui'
import { useText } from './useText'
import type { HiveStanding } from './useYardMites'

const FACTS = ['counted', 'treated', 'tooHigh'] as const

/** How many of an apiary's hives are counted, treated and too high. */
export function Tally({ standings }: { standings: HiveStanding[] }): ReactNode {
  const t = useText()
  const { miteLimits } = usePreferences()
  return (
    <Row align="flex-start" wrap>
      {FACTS.filter((fact) => miteLimits || fact !== 'tooHigh').map((fact) => {
        const count = standings.filter((standing) => standing[fact] !== null).length
        return (
          <Column key={fact} gap="hair" style={{ flexGrow: 1 }}>
            <Text kind="lead" tone={fact === 'tooHigh' && count > 0 ? 'attention' : 'ink'}>
              {t('yard.share', { count, total: standings.length })}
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
