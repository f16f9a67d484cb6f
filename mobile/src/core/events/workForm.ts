import type { Work } from '@/core/data'
import type { Binding, FormPart } from '@/core/forms'

export type WorkForm = FormPart<Work>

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

/** As `bindPart`, but a text that is emptied becomes null. */
export function bindWork<Name extends keyof Work>(form: WorkForm, name: Name): Binding<Work[Name]> {
  return {
    value: form.values[name],
    onChange: (value) => form.setValues({ [name]: value === '' ? null : value }),
    error: form.bind(name).error,
  }
}
