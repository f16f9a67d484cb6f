import { router } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Pill, PillBar } from '@/core/ui'
import type { Asking } from './useAsking'
import { useText } from './useText'

interface Props {
  hive: { id: string; name: string }
  asking: Asking
}

/** Shows which hive the questions are about, until the keeper lets go of it. */
export function ChosenHive({ hive: { id, name }, asking }: Props): ReactNode {
  const t = useText()
  const label = t('howIs', { name })
  return (
    <PillBar>
      <Pill
        selected
        icon={X}
        label={t('about', { name })}
        onPress={() => router.setParams({ hiveId: undefined })}
      />
      <Pill
        label={label}
        onPress={() =>
          asking.take({ label, query: { measure: 'overview', operation: 'latest', hiveIds: [id] } })
        }
      />
    </PillBar>
  )
}
