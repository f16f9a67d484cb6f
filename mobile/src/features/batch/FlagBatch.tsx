import { dotted } from '@broodbook/domain/language'
import { groupBy } from 'es-toolkit/array/groupBy'
import type { ReactNode } from 'react'
import { flagHive, flagSchema, type HiveSummary } from '@/core/data'
import { useNameList } from '@/core/events'
import { FlagFields, type FlagValues } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { useBatch, type Yard } from './useBatch'
import { useText } from './useText'

const MAX_NAMES = 30

export function FlagBatch({ yard }: { yard: Yard }): ReactNode {
  const t = useText()
  const initial: FlagValues = { flag: null, flagNote: '' }
  const batch = useBatch('flag', yard, {
    schema: flagSchema,
    initial,
    messages: { invalid: t('chooseFlag') },
    async write(act, flag, chosen) {
      for (const { id } of chosen) await flagHive(act, id, flag)
    },
  })
  const { flag, flagNote } = batch.values
  const losing = batch.choice.chosen.filter(
    (hive) => hive.flag !== 'none' && (hive.flag !== flag || hive.flagNote !== flagNote),
  )
  return (
    <BatchForm batch={batch}>
      <FlagFields
        value={batch.values}
        onChange={batch.setValues}
        error={batch.bind('flag').error}
      />
      {losing.length > 0 && <Replaced hives={losing} />}
    </BatchForm>
  )
}

function Replaced({ hives }: { hives: HiveSummary[] }): ReactNode {
  const t = useText()
  const term = useTerms()
  const namesOf = useNameList(MAX_NAMES)
  const byFlag = groupBy(hives, ({ flag, flagNote }) => dotted(term(`flag.${flag}`), flagNote))
  const lines = Object.entries(byFlag).map(([flag, flagged]) => `${namesOf(flagged)}: ${flag}`)
  return (
    <Notice
      status="attention"
      message={[t('replacesFlags', { count: hives.length }), ...lines].join('\n')}
    />
  )
}
