import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Card, Column, Icon, Row, Section } from '@/core/ui'
import { Tally } from './Tally'
import { useText } from './useText'
import { useYardMites } from './useYardMites'

/** Appears on an apiary once one of its hives has lately been counted or treated. */
export function YardMitesCard({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const { data: standings = [] } = useYardMites(apiaryId)
  if (!standings.some(({ counted, treated }) => counted ?? treated)) return null
  return (
    <Section title={t('title')}>
      <Card onPress={() => router.navigate(routes.yardMites(apiaryId))}>
        <Row>
          <Column grow>
            <Tally standings={standings} />
          </Column>
          <Icon of={ChevronRight} tone="inkQuiet" />
        </Row>
      </Card>
    </Section>
  )
}
