import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useHoneyText } from '@/core/honey'
import { routes } from '@/core/navigation'
import { Button } from '@/core/ui'

/** Swaps a new harvest's form for that of a take. */
export function WeighLaterButton({ hiveId }: { hiveId: string }): ReactNode {
  const t = useHoneyText()
  return (
    <Button
      label={t('take.weighLater')}
      look="plain"
      onPress={() => router.replace(routes.newHoneyTake(hiveId))}
    />
  )
}
