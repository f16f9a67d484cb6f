import { dotted } from '@broodbook/domain/language'
import type { Queen, QueenObservation } from '@broodbook/domain/records'
import Crown from 'lucide-react-native/icons/crown'
import Eye from 'lucide-react-native/icons/eye'
import type { ReactNode } from 'react'
import { QueenMark } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { PhotoStrip } from '@/core/photos'
import { RecordCard } from '@/core/records'
import { useText } from './useText'

interface Props {
  type: 'arrival' | 'end'
  at: string
  queen: Queen
}

export function QueenEntry({ type, at, queen }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const { origin, markNumber, endReason, movedToHiveId } = queen
  const facts = {
    arrival: [
      term(`queenOrigin.${origin}`),
      markNumber && t('queen.number', { number: markNumber }),
    ],
    end: [endReason && term(`endReason.${endReason}`), movedToHiveId && t('queen.moved')],
  }
  return (
    <RecordCard
      record={{ type: 'queen', id: queen.id }}
      icon={Crown}
      title={t(`queen.${type}`)}
      when={at}
      summary={dotted(...facts[type])}
    >
      <QueenMark queen={queen} />
      {type === 'arrival' && <PhotoStrip photoKeys={queen.photoKeys} />}
    </RecordCard>
  )
}

export function ObservationEntry({ observation }: { observation: QueenObservation }): ReactNode {
  const term = useTerms()
  return (
    <RecordCard
      record={{ type: 'queenObservation', id: observation.id }}
      icon={Eye}
      title={term('record.queenObservation')}
      when={observation.date}
      note={observation.text}
    />
  )
}
