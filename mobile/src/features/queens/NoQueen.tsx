import { isLiving } from '@broodbook/domain/hives'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Button, Card, Column, Text } from '@/core/ui'
import type { Colony } from './queries'
import { useText } from './useText'

export function NoQueen({ hive, past }: Colony): ReactNode {
  const t = useText()
  const isQueenless = hive.status === 'queenless'
  const otherwise = isLiving(hive.status) || past.length === 0 ? 'unrecorded' : 'gone'
  const state = isQueenless ? 'queenless' : otherwise
  return (
    <Card attention={isQueenless}>
      <Column gap="m">
        <Column gap="hair">
          <Text kind="lead" tone={isQueenless ? 'attention' : 'ink'}>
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
