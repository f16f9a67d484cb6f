import type { Preferences } from '@broodbook/domain/accounts'
import { pickBy } from 'es-toolkit/object/pickBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useAccount } from '@/core/session'
import { useConfirmDiscard } from './useLeaveGuard'
import { useSchemaForm, type Form, type FormOptions } from './useSchemaForm'

interface PreferencesForm<Values extends FieldValues> extends Form<Values> {
  save(): void
  /** For the `Sheet` that holds the form, so that it asks before it drops an edit. */
  sheet: { dismissible: boolean; onClose(): void }
}

/** It saves only what was changed, so that it undoes no other phone's choice. */
export function usePreferencesForm<Values extends FieldValues>(
  options: FormOptions<Values, Partial<Preferences>>,
  onClose: () => void,
): PreferencesForm<Values> {
  const confirmDiscard = useConfirmDiscard()
  const { changePreferences } = useAccount()
  const [initial] = useState(options.initial)
  const form = useSchemaForm({ ...options, initial })
  const edited = !isEqual(form.values, initial)

  async function save(valid: Partial<Preferences>): Promise<void> {
    changePreferences(pickBy(valid, (value, name) => value !== initial[name]))
    onClose()
  }

  async function close(): Promise<void> {
    if (!edited || (await confirmDiscard())) onClose()
  }

  return {
    ...form,
    save: () => void form.submit(save),
    sheet: { dismissible: !edited, onClose: () => void close() },
  }
}
