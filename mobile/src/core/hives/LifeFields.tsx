import { DEATH_CAUSES, HIVE_ORIGINS, type Hive, type HiveEvent } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { optionsOf, PickerField, type Binding } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { useText } from './useText'

export function DeathCauseField({ value, onChange }: Binding<HiveEvent['deathCause']>): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <PickerField
      label={t('deathCause')}
      options={optionsOf(['unknown', ...DEATH_CAUSES] as const, (cause) =>
        cause === 'unknown' ? t('unknownCause') : term(`deathCause.${cause}`),
      )}
      value={value ?? 'unknown'}
      onChange={(cause) => onChange(cause === 'unknown' ? null : cause)}
    />
  )
}

export function NewBeesField(origin: Binding<Hive['origin'] | null, Hive['origin']>): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <PickerField
      label={t('newBeesOrigin')}
      options={optionsOf(HIVE_ORIGINS, (one) => term(`hiveOrigin.${one}`))}
      {...origin}
    />
  )
}
