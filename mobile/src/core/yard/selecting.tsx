import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { TickHelpers } from '@/core/hives'
import { IconButton } from '@/core/ui'
import { useText } from './useText'
import { stopTicking } from './useTicking'
import type { Yard } from './useYard'

/** The buttons for what can be done to some hives. */
export type ActionsFor = (hiveIds: string[]) => ReactNode

export function StopSelecting(): ReactNode {
  const t = useText()
  return <IconButton icon={X} label={t('stop')} onPress={stopTicking} />
}

/** With nothing ticked, the actions take every hive in the list. */
export function SelectionFooter({
  yard,
  actionsFor,
}: {
  yard: Yard
  actionsFor: ActionsFor
}): ReactNode {
  const { hives, ticking } = yard
  const hiveIds = ticking.value.length > 0 ? ticking.value : hives.map(({ id }) => id)
  if (hiveIds.length === 0) return null
  return (
    <>
      <TickHelpers hives={hives} value={ticking.value} onChange={ticking.onChange} />
      {actionsFor(hiveIds)}
    </>
  )
}
