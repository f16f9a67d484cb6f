import type { HiveEvent } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { ChoiceField } from '@/core/forms'
import { useJournalSnapshot } from '@/core/session'
import { useText } from './locales'
import { readLastUses } from './queries'

interface Props {
  kind: 'treatment' | 'feeding'
  labelOf(use: HiveEvent): string
  isChosen(use: HiveEvent): boolean
  onChoose(use: HiveEvent): void
}

/** The keeper's own products or feeds, each of which fills the form in with one tap. */
export function UsedBefore({ kind, labelOf, isChosen, onChoose }: Props): ReactNode {
  const t = useText()
  const { data: uses = [] } = useJournalSnapshot([kind], (db) => readLastUses(db, kind))

  function choose(id: string): void {
    const use = uses.find((one) => one.id === id)
    if (use) onChoose(use)
  }

  if (uses.length === 0) return null
  return (
    <ChoiceField
      label={t('usedBefore')}
      options={uses.map((use) => ({ value: use.id, label: labelOf(use) }))}
      value={uses.find(isChosen)?.id ?? null}
      onChange={choose}
    />
  )
}
