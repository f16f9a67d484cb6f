import type { Preferences } from '@broodbook/domain/accounts'
import { pickBy } from 'es-toolkit/object/pickBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useAccount } from '@/core/session'
import { useSheetGuard, type SheetGuard } from './useLeaveGuard'
import { useSchemaForm, type Form, type FormOptions } from './useSchemaForm'

interface PreferencesForm<Values extends FieldValues> extends Form<Values> {
  save(): void
  sheet: SheetGuard
}

/** It saves only what was changed, so that it undoes no other phone's choice. */
export function usePreferencesForm<Values extends FieldValues>(
  options: FormOptions<Values, Partial<Preferences>>,
  onClose: () => void,
): PreferencesForm<Values> {
  const { changePreferences } = useAccount()
  const [initial] = useState(options.initial)
  const form = useSchemaForm({ ...options, initial })
  const sheet = useSheetGuard(!isEqual(form.values, initial), onClose)

  async function save(valid: Partial<Preferences>): Promise<void> {
    changePreferences(pickBy(valid, (value, name) => value !== initial[name]))
    onClose()
  }

  return { ...form, save: () => void form.submit(save), sheet }
}
