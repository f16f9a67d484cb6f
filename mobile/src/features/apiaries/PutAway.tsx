import { isPutAway } from '@broodbook/domain/apiaries'
import { isLiving } from '@broodbook/domain/hives'
import type { Apiary } from '@broodbook/domain/records'
import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import type { ReactNode } from 'react'
import type { Binding } from '@/core/forms'
import { useHives } from '@/core/hives'
import { defineText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useAccount } from '@/core/session'
import { Card, Fold, MenuRow, Notice, ToggleRow, useAction } from '@/core/ui'

const useText = defineText('putAway')

function useLivingCount(apiaryId: string): number | undefined {
  return useHives(apiaryId).data?.filter(({ status }) => isLiving(status)).length
}

/** It is offered only while no colony lives there. */
export function PutAwayRow({
  apiaryId,
  value,
  onChange,
}: { apiaryId: string } & Binding<boolean | null>): ReactNode {
  const t = useText()
  if (useLivingCount(apiaryId) !== 0) return null
  return (
    <Card flush>
      <ToggleRow
        icon={Archive}
        title={t('title')}
        detail={t('detail')}
        value={value === true}
        onChange={(isOn) => onChange(isOn || null)}
      />
    </Card>
  )
}

/** An apiary that is put away says so, in place of what prepares a visit. */
export function UnlessPutAway({
  apiary,
  children,
}: {
  apiary: Apiary
  children: ReactNode
}): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const bringBack = useAction(() =>
    journal.write((writer) => writer.update('apiary', apiary.id, { putAway: null })),
  )
  const living = useLivingCount(apiary.id)
  if (living === undefined || !isPutAway(apiary, living)) return children
  return (
    <Notice
      icon={Archive}
      message={t('notice')}
      action={{ label: t('bringBack'), onPress: bringBack.run }}
    />
  )
}

export function PutAwayList({ apiaries }: { apiaries: Apiary[] }): ReactNode {
  const t = useText()
  if (apiaries.length === 0) return null
  return (
    <Fold icon={Archive} title={t('some', { count: apiaries.length })}>
      <Card flush>
        {apiaries.map(({ id, name }) => (
          <MenuRow key={id} title={name} onPress={() => router.navigate(routes.apiary(id))} />
        ))}
      </Card>
    </Fold>
  )
}
