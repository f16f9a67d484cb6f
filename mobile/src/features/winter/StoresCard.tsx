import { FRESH_FOR_DAYS } from '@broodbook/domain/figures'
import type { Hemisphere } from '@broodbook/domain/season'
import { isEstimate } from '@broodbook/domain/winter'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Card, Icon, Progress, Row, Text } from '@/core/ui'
import type { WinterStores } from './queries'
import { useText } from './useText'
import { useWording } from './useWording'

interface Props {
  title: ReactNode
  winter: WinterStores
  hemisphere: Hemisphere
}

/** One hive's stores against its target, and what they were worked out from. */
export function StoresCard({ title, winter, hemisphere }: Props): ReactNode {
  const t = useText()
  const say = useWording(hemisphere)
  const { hive, stores, targetKg, shortKg, countsSupers } = winter
  return (
    <Card onPress={() => router.navigate(routes.hiveStores(hive.id))}>
      <Row justify="space-between">
        {title}
        <Icon of={ChevronRight} tone="inkQuiet" />
      </Row>
      {isEstimate(stores) && (
        <>
          <Row>
            <Progress
              role="meter"
              label={say.amount(winter)}
              fraction={shortKg > 0 ? stores.kg / targetKg : 1}
            />
          </Row>
          <Text kind="strong" tone={shortKg > 0 || countsSupers ? 'attention' : 'good'}>
            {shortKg > 0 ? say.shortfall(winter) : t(countsSupers ? 'enoughWithSupers' : 'enough')}
          </Text>
        </>
      )}
      <Text kind="small" tone="inkQuiet">
        {isEstimate(stores)
          ? say.workedFrom(stores, winter)
          : t(`lack.${stores}`, { days: FRESH_FOR_DAYS })}
      </Text>
    </Card>
  )
}
