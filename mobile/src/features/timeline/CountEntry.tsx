import type { MiteLevel } from '@broodbook/domain/mites'
import Bug from 'lucide-react-native/icons/bug'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { useLevelChips } from '@/core/mites'
import { RecordCard } from '@/core/records'
import type { Count } from './page'
import { useText } from './useText'

interface Props {
  count: Count
  level: MiteLevel
  ofEarlierColony: boolean
}

export function CountEntry({ count, level, ofEarlierColony }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const card = {
    record: { type: level.type, id: count.id },
    when: count.at,
    chips: [...useLevelChips(level), ...(ofEarlierColony ? [{ label: t('earlierColony') }] : [])],
  }
  return 'bees' in count ? (
    <RecordCard
      {...card}
      icon={FlaskConical}
      title={term(count.washMethod ? `washMethod.${count.washMethod}` : 'record.miteWash')}
      summary={t('wash', { mites: t('mites', { count: count.mites }), count: count.bees })}
      note={count.note}
    />
  ) : (
    <RecordCard
      {...card}
      icon={Bug}
      title={term('record.varroaCount')}
      summary={t('drop', { mites: t('mites', { count: count.finalCount }), count: count.days })}
    />
  )
}
