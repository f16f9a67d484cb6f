import type { Portion } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { routes } from '@/core/navigation'
import { Notice } from '@/core/ui'

export function TakeOutcome({ portion }: { portion?: Portion }): ReactNode {
  const t = useHoneyText()
  const { amountOf, nameOfLot } = useHoneyWording()
  if (!portion) return null
  const { lot } = portion
  return (
    <Notice
      message={dotted(amountOf([portion]), lot && nameOfLot(lot))}
      action={{
        label: t(lot ? 'take.openLot' : 'take.makeLot'),
        onPress: () => router.navigate(lot ? routes.honeyLot(lot.id) : routes.newHoneyLot()),
      }}
    />
  )
}
