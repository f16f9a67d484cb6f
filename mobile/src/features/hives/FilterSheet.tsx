import { ATTENTION_REASONS } from '@broodbook/domain/hives'
import { FLAGS, HIVE_STATUSES } from '@broodbook/domain/records'
import { without } from 'es-toolkit/array/without'
import type { ReactNode } from 'react'
import { readApiaries } from '@/core/data'
import { CountField, optionsOf, PickerField, TicksField } from '@/core/forms'
import { apiaryOptions } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { Button, Card, Row, Sheet, ToggleRow } from '@/core/ui'
import { NO_FILTERS, type Filters } from './filters'
import { useText } from './useText'

const ALL = 'all'
const MOST_DAYS = 90

/** The other three have filters of their own. */
const REASONS = without(ATTENTION_REASONS, 'flag', 'overdueTask', 'queenless')

interface Props {
  filters: Filters
  matches: number
  onChange(changed: Partial<Filters>): void
  onClose(): void
}

export function FilterSheet({ filters, matches, onChange, onClose }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const apiaries = useJournalQuery(['apiaries'], readApiaries).data ?? []
  return (
    <Sheet title={t('filter.title')} onClose={onClose}>
      <PickerField
        label={term('record.apiary')}
        options={[{ value: ALL, label: t('filter.allApiaries') }, ...apiaryOptions(apiaries)]}
        value={filters.apiaryId ?? ALL}
        onChange={(id) => onChange({ apiaryId: id === ALL ? null : id })}
      />
      <TicksField
        label={t('filter.flag')}
        options={optionsOf(FLAGS, (flag) => term(`color.${flag}`))}
        value={filters.flags}
        onChange={(flags) => onChange({ flags })}
      />
      <TicksField
        label={t('form.status')}
        options={optionsOf(HIVE_STATUSES, (status) => term(`hiveStatus.${status}`))}
        value={filters.statuses}
        onChange={(statuses) => onChange({ statuses })}
      />
      <CountField
        label={t('filter.notInspected')}
        max={MOST_DAYS}
        value={filters.notInspectedDays}
        onChange={(notInspectedDays) => onChange({ notInspectedDays })}
      />
      <Card flush>
        <ToggleRow
          title={t('filter.overdueTask')}
          value={filters.overdueTask}
          onChange={(overdueTask) => onChange({ overdueTask })}
        />
        <ToggleRow
          title={term('hiveStatus.queenless')}
          value={filters.queenless}
          onChange={(queenless) => onChange({ queenless })}
        />
      </Card>
      <TicksField
        label={t('needsAttention')}
        options={optionsOf(REASONS, (reason) => term(`attention.${reason}`))}
        value={filters.reasons}
        onChange={(reasons) => onChange({ reasons })}
      />
      <Row wrap>
        <Button label={t('filter.clear')} look="secondary" onPress={() => onChange(NO_FILTERS)} />
        <Button label={t('filter.show', { count: matches })} onPress={onClose} grow />
      </Row>
    </Sheet>
  )
}
