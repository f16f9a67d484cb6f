import { field, photoKeysOf, type AnyFields } from '@broodbook/domain/records'
import { understood } from '@broodbook/domain/sync'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { useTerms } from '@/core/i18n'
import type { StrandedDraft } from '@/core/journal'
import { storedFields } from '@/core/storedFields'
import { RecordSummary } from './RecordSummary'
import { useDescription, type Description } from './useDescription'
import { useText } from './useText'

const heldByMostForms = storedFields(z.object({ at: field.instant, note: field.note }))

interface Props {
  draft: StrandedDraft
}

/** A draft that would make a record is described as one. Any other shows its date and note. */
export function DraftSummary({ draft }: Props): ReactNode {
  const term = useTerms()
  const { fields } = understood({ type: draft.type, fields: draft.values })
  if (fields) return <AsRecord draft={draft} fields={fields} />
  const { at, note } = heldByMostForms.parse(draft.values)
  return <Summary draft={draft} title={term(`record.${draft.type}`)} when={at} note={note} />
}

function AsRecord({ draft, fields }: Props & { fields: AnyFields }): ReactNode {
  return <Summary draft={draft} {...useDescription({ type: draft.type, fields })} />
}

function Summary({ draft, title, ...description }: Props & Omit<Description, 'icon'>): ReactNode {
  const t = useText()
  return (
    <RecordSummary
      {...description}
      icon={Pencil}
      title={t('draft.title', { title })}
      place={draft.place.name}
      photos={photoKeysOf(draft.values).length}
    />
  )
}
