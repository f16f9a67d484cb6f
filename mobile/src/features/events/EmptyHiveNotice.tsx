import { isLiving } from '@broodbook/domain/hives'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useHive } from '@/core/hives'
import { routes } from '@/core/navigation'
import { Notice } from '@/core/ui'
import { useText } from './useText'

/** Leads to new bees, once a hive's colony is dead, sold or merged. */
export function EmptyHiveNotice({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const hive = useHive(hiveId).data
  if (!hive || isLiving(hive.status)) return null
  return (
    <Notice
      message={t('restocked.notice')}
      action={{
        label: t('restocked.offer'),
        onPress: () => router.navigate(routes.newEvent(hiveId, 'colonyChange')),
      }}
    />
  )
}
