import type { Apiary } from '@broodbook/domain/records'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { HiveView } from '@/core/data'
import { routes } from '@/core/navigation'
import { SyncChip } from '@/core/records'
import { corner, size, space } from '@/core/theme'
import { Card, Chip, Column, IconLine, Row, Text, Touchable } from '@/core/ui'
import { RestLine } from './Resting'
import { useText } from './useText'

interface Props {
  apiary: Apiary
  hives: HiveView[]
  children: ReactNode
}

export function ApiaryCard({ apiary, hives, children }: Props): ReactNode {
  const t = useText()
  const flagged = hives.filter((hive) => hive.flag !== 'none').length
  const needy = hives.filter((hive) => hive.reasons.length > 0).length
  return (
    <Card flush>
      {/* The card's button lies behind the rest: a screen reader cannot reach one inside another. */}
      <Touchable
        aria-label={apiary.name}
        onPress={() => router.navigate(routes.apiary(apiary.id))}
        style={StyleSheet.absoluteFill}
      />
      <Row gap="xs" style={styles.head} wrap>
        <View style={styles.name}>
          <Text kind="lead">{apiary.name}</Text>
        </View>
        {flagged > 0 && (
          <Touchable
            onPress={() => router.navigate(routes.hives({ show: 'flagged', apiaryId: apiary.id }))}
            style={styles.flagged}
          >
            <Chip icon={Flag} status="attention" label={t('flagged', { count: flagged })} />
          </Touchable>
        )}
        <View style={styles.count}>
          <Chip label={t('hives', { count: hives.length })} />
        </View>
      </Row>
      <Column gap="xs" align="flex-start" style={styles.lines}>
        {needy > 0 && (
          <IconLine icon={CircleAlert} tone="attention">
            {t('needy', { count: needy })}
          </IconLine>
        )}
        <RestLine apiary={apiary} />
        {children}
        <SyncChip id={apiary.id} />
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  head: { pointerEvents: 'box-none', rowGap: 0, paddingHorizontal: space.l, paddingTop: space.xxs },
  name: {
    pointerEvents: 'none',
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingVertical: space.gap,
    justifyContent: 'center',
  },
  flagged: { minHeight: size.touch, justifyContent: 'center', borderRadius: corner.m },
  count: { pointerEvents: 'none', paddingVertical: space.xs },
  lines: { pointerEvents: 'none', paddingHorizontal: space.l, paddingBottom: space.l },
})
