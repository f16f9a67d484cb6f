import { isLiving } from '@broodbook/domain/hives'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useHive } from '@/core/hives'
import { routes } from '@/core/navigation'
import { Button, Card, Column, Text } from '@/core/ui'
import type { Colony } from './queries'
import { useText } from './useText'

type State = 'unrecorded' | 'gone' | 'sighted' | 'raising' | 'queenless'

function stateOf({ status, sighting, raising }: HiveView, past: Colony['past']): State {
  if (status !== 'queenless') return isLiving(status) || past.length === 0 ? 'unrecorded' : 'gone'
  if (sighting) return 'sighted'
  return raising?.isOnCourse ? 'raising' : 'queenless'
}

export function NoQueen({ hive, past }: Colony): ReactNode {
  const t = useText()
  const view = useHive(hive.id).data
  if (!view) return null
  const state = stateOf(view, past)
  const needsAttention = view.reasons.includes('queenless')
  return (
    <Card attention={needsAttention}>
      <Column gap="m">
        <Column gap="hair">
          <Text kind="lead" tone={needsAttention ? 'attention' : 'ink'}>
            {t(`${state}.title`)}
          </Text>
          <Text kind="small" tone="inkSoft">
            {t(`${state}.message`)}
          </Text>
        </Column>
        <Button
          label={t('add')}
          icon={Plus}
          look="secondary"
          onPress={() => router.navigate(routes.newQueen(hive.id))}
        />
      </Column>
    </Card>
  )
}
