import type { Work } from '@/core/data'
import type { Binding } from '@/core/forms'

/** An editor over `Work`, or over values that extend it, is one. */
export interface WorkForm {
  values: Work
  setValues(changed: Partial<Work>): void
  bind(name: keyof Work): { error?: string }
}

export interface WorkFieldsProps {
  form: WorkForm
  /** Says that amounts are for each hive. */
  manyHives?: boolean
  /** How many hives share the amounts, where these are totals. */
  sharedBy?: number
  /** For a record that exists: no earlier use and no task is offered. */
  saved?: boolean
  /** Starts with a treatment's legal fields unfolded. */
  unfolded?: boolean
}

export function bindWork<Name extends keyof Work>(form: WorkForm, name: Name): Binding<Work[Name]> {
  return {
    value: form.values[name],
    onChange: (value) => form.setValues({ [name]: value === '' ? null : value }),
    error: form.bind(name).error,
  }
}
