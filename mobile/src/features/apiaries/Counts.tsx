import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { HiveView } from '@/core/data'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { space } from '@/core/theme'
import { Card, Row, Text, Touchable } from '@/core/ui'
import { useText } from './useText'

export function Counts({
  hives,
  dueThisWeek,
}: {
  hives: HiveView[]
  dueThisWeek: number
}): ReactNode {
  const t = useText()
  const format = useFormats()
  const needy = hives.filter((hive) => hive.reasons.length > 0).length
  const counts = [
    {
      label: t('counts.attention'),
      count: needy,
      route: routes.hives({ show: 'attention' }),
      urgent: needy > 0,
    },
    { label: t('counts.due'), count: dueThisWeek, route: routes.tasks },
    { label: t('counts.colonies'), count: hives.length, route: routes.hives({ show: 'all' }) },
  ]
  return (
    <Card flush>
      <Row gap="hair" align="stretch" wrap>
        {counts.map(({ label, count, route, urgent }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${count}`}
            onPress={() => router.navigate(route)}
            style={styles.count}
          >
            <Text kind="display" tone={urgent ? 'attention' : 'ink'} centered>
              {format.number(count)}
            </Text>
            <Text kind="caption" tone="inkSoft" centered>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '30%', paddingVertical: space.m, paddingHorizontal: space.hair },
})
