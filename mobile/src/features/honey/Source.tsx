import { dotted } from '@broodbook/domain/language'
import { router } from 'expo-router'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useHoneyWording } from '@/core/honey'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Card, Chip, MenuRow, Row, Text } from '@/core/ui'
import { countHives } from './countHives'
import type { SourceRow } from './useSourceRows'

/** An apiary or a hive that a lot came from. A tap leads there. */
export function Source({ haul, portion }: Pick<SourceRow, 'haul' | 'portion'>): ReactNode {
  const format = useFormats()
  const { say, amountOf, takenIn } = useHoneyWording()
  if (!portion) {
    return (
      <MenuRow
        icon={MapPin}
        title={haul.place.name}
        detail={dotted(
          format.date(haul.day),
          say('hives', { count: countHives(haul.portions) }),
          amountOf(haul.portions),
        )}
        onPress={() => router.navigate(routes.apiaryTimeline(haul.place.id))}
      />
    )
  }
  return (
    <Card onPress={() => router.navigate(routes.hive(portion.hiveId))}>
      <Row wrap>
        <Text kind="strong">{portion.hiveName}</Text>
        <Text kind="small" tone="inkQuiet" style={{ flexGrow: 1 }}>
          {takenIn(portion)}
        </Text>
        <Text kind="strong">{amountOf([portion])}</Text>
      </Row>
      {portion.underTreatment && (
        <Row wrap>
          <Chip status="danger" label={say('warning.withdrawal')} />
        </Row>
      )}
    </Card>
  )
}
