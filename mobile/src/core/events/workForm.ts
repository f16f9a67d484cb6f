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
  /** For a record that exists: no earlier use and no task is offered. */
  saved?: boolean
  /** Starts with a treatment's legal fields unfolded. */
  unfolded?: boolean
  /** The key of the form's draft, if it keeps one. */
  draftKey?: string
}

export function bindWork<Name extends keyof Work>(form: WorkForm, name: Name): Binding<Work[Name]> {
  return {
    value: form.values[name],
    onChange: (value) => form.setValues({ [name]: value === '' ? null : value }),
    error: form.bind(name).error,
  }
}
