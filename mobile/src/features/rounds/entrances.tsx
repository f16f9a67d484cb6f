import { router } from 'expo-router'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { Button, Card, MenuRow } from '@/core/ui'
import { readRoundUnderWay } from './storedRound'
import { useText } from './useText'

const openRound = (apiaryId: string): void => router.navigate(routes.round(apiaryId))

export function StartRoundButton({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const underWay = useJournalQuery(['round'], readRoundUnderWay).data
  const label = t(underWay?.round.apiaryId === apiaryId ? 'resume' : 'start')
  return <Button label={label} icon={Footprints} onPress={() => openRound(apiaryId)} grow />
}

export function ResumeRound(): ReactNode {
  const t = useText()
  const format = useFormats()
  const underWay = useJournalQuery(['round'], readRoundUnderWay).data
  if (!underWay?.hives[0]) return null

  const { round, hives } = underWay
  const place = hives.filter(({ id }) => id in round.passed).length
  const detail = [
    underWay.hives[0].apiaryName,
    t('position', { place, total: hives.length }),
    format.day(round.startedAt),
  ]
  return (
    <Card flush>
      <MenuRow
        icon={Footprints}
        title={t('resume')}
        detail={detail.join(' · ')}
        onPress={() => openRound(round.apiaryId)}
      />
    </Card>
  )
}
