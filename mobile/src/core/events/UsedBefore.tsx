import type { HiveEvent } from '@broodbook/domain/records'
import { pickBy } from 'es-toolkit/object/pickBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import type { ReactNode } from 'react'
import { emptyWork, readLastUses, type Work } from '@/core/data'
import { ChoiceField, useConfirmDiscard } from '@/core/forms'
import { useJournalSnapshot } from '@/core/session'
import { useAction } from '@/core/ui'
import { useText } from './useText'

interface Props {
  kind: 'treatment' | 'feeding'
  work: Work
  labelOf(use: HiveEvent): string
  /** What choosing a use fills in. */
  valuesOf(use: HiveEvent): Partial<Work>
  onChoose(values: Partial<Work>, use: HiveEvent): void
}

/** The keeper's own products or feeds, each of which fills the form in with one tap. */
export function UsedBefore({ kind, work, labelOf, valuesOf, onChoose }: Props): ReactNode {
  const t = useText()
  const confirmDiscard = useConfirmDiscard()
  const { data: uses = [] } = useJournalSnapshot([kind], (db) => readLastUses(db, kind))
  const holds = (values: Partial<Work>): boolean => isEqual(work, { ...work, ...values })
  const chosen = uses.find((use) => holds(valuesOf(use)))

  const choose = useAction(async (id: string) => {
    const use = uses.find((one) => one.id === id)
    if (!use) return
    const values = valuesOf(use)
    const blank = pickBy(emptyWork(kind), (_value, name) => name in values)
    if (chosen || holds(blank) || (await confirmDiscard())) onChoose(values, use)
  })

  if (uses.length === 0) return null
  return (
    <ChoiceField
      label={t('usedBefore')}
      options={uses.map((use) => ({ value: use.id, label: labelOf(use) }))}
      value={chosen?.id ?? null}
      onChange={choose.run}
    />
  )
}
