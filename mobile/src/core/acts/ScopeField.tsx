import type { ReactNode } from 'react'
import type { Scope } from '@/core/data'
import { ChoiceField } from '@/core/forms'
import type { ScopeChoice } from './useScope'
import { useText } from './useText'

export function ScopeField({ count, ...scope }: ScopeChoice): ReactNode {
  const t = useText()
  if (count < 2) return null
  return (
    <ChoiceField<Scope>
      label={t('scope.label')}
      options={[
        { value: 'one', label: t('scope.thisHive') },
        { value: 'all', label: t('scope.all', { count }) },
      ]}
      {...scope}
    />
  )
}
