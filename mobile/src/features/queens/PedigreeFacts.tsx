import type { Queen } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { Fact } from '@/core/ui'
import { PEDIGREE_TEXTS, usePedigreeText } from './pedigree'

export function PedigreeFacts({ queen }: { queen: Queen }): ReactNode {
  const t = usePedigreeText()
  const common = useCommonText()
  return (
    <>
      {PEDIGREE_TEXTS.map((name) =>
        queen[name] ? <Fact key={name} label={t(name)} value={queen[name]} /> : null,
      )}
      {queen.clipped && <Fact label={t('clipped')} value={common('yes')} />}
    </>
  )
}
