import type { Binding } from './Field'

/** Any form whose values include these, so that several forms can share their fields. */
export interface FormPart<Values> {
  values: Values
  setValues(changed: Partial<Values>): void
  bind(name: keyof Values): { error?: string }
}

export function bindPart<Values, Name extends keyof Values>(
  form: FormPart<Values>,
  name: Name,
): Binding<Values[Name]> {
  return {
    value: form.values[name],
    onChange(value) {
      const changed: Partial<Values> = {}
      changed[name] = value
      form.setValues(changed)
    },
    error: form.bind(name).error,
  }
}
