import { hivesWaiting, honeyTotal, type HoneyBook } from '@broodbook/domain/honey'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Button, Card, Fact, Notice, Text } from '@/core/ui'

export function BookTotal({ season, loose, total }: HoneyBook): ReactNode {
  const t = useHoneyText()
  const format = useFormats()
  const { say } = useHoneyWording()
  const looseKg = honeyTotal(loose).kg
  const waiting = hivesWaiting(loose)
  return (
    <>
      <Card>
        <Text kind="display">{format.weight(total.kg)}</Text>
        {looseKg > 0 && (
          <>
            <Fact label={t('book.inLots')} value={format.weight(Math.max(0, total.kg - looseKg))} />
            <Fact label={say('inNoLot')} value={format.weight(looseKg)} />
          </>
        )}
      </Card>
      {waiting > 0 && <Notice status="attention" message={t('book.waiting', { count: waiting })} />}
      {loose.length > 0 && (
        <Button
          label={t('book.newLot')}
          icon={Plus}
          look={waiting > 0 ? undefined : 'secondary'}
          onPress={() => router.navigate(routes.newHoneyLot(season.from))}
        />
      )}
    </>
  )
}
