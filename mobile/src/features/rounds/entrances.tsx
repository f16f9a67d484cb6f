import { dotted } from '@broodbook/domain/language'
import { isFromEarlierDay, timeOfRound } from '@broodbook/domain/rounds'
import { router } from 'expo-router'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { Button, Card, MenuRow } from '@/core/ui'
import { readRoundsUnderWay, type RoundInYard } from './storedRound'
import { useText } from './useText'

const openRound = (apiaryId: string): void => router.navigate(routes.round(apiaryId))

function useRoundsUnderWay(apiaryId?: string): RoundInYard[] {
  const today = useToday()
  const query = useJournalQuery(['rounds', today, apiaryId], (db) =>
    readRoundsUnderWay(db, today, apiaryId),
  )
  return query.data ?? []
}

export function StartRoundButton({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const today = useToday()
  const resumes = useRoundsUnderWay(apiaryId).some(({ round }) => !isFromEarlierDay(round, today))
  const label = t(resumes ? 'resume' : 'start')
  return <Button label={label} icon={Footprints} onPress={() => openRound(apiaryId)} grow />
}

export function ResumeRound(): ReactNode {
  const t = useText()
  const format = useFormats()
  const underWay = useRoundsUnderWay()
  if (underWay.length === 0) return null

  function detailOf({ round, hives }: RoundInYard): string {
    const place = hives.filter(({ id }) => id in round.passed).length
    const position = t('position', { place, total: hives.length })
    return dotted(hives[0]?.apiaryName, position, format.day(timeOfRound(round)))
  }

  return (
    <Card flush>
      {underWay.map((one) => (
        <MenuRow
          key={one.round.apiaryId}
          icon={Footprints}
          title={t('resume')}
          detail={detailOf(one)}
          onPress={() => openRound(one.round.apiaryId)}
        />
      ))}
    </Card>
  )
}
