import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { SearchSheet } from '@/core/forms'
import { HiveIcon } from '@/core/ui'
import { searchTargets, type Target } from './targets'
import { useText } from './useText'

interface Props {
  title: string
  targets: Target[]
  onChoose(target: Target): void
  onClose(): void
}

/** Chooses a hive or an apiary. */
export function TargetSheet({ targets, ...sheet }: Props): ReactNode {
  const t = useText()
  return (
    <SearchSheet
      {...sheet}
      items={targets}
      rowOf={({ hiveName, apiaryName }) =>
        hiveName
          ? { icon: HiveIcon, title: hiveName, detail: apiaryName }
          : { icon: MapPin, title: apiaryName, detail: t('target.wholeApiary') }
      }
      find={searchTargets}
      noMatch={t('target.noMatch')}
    />
  )
}
