import { futureFields, type FieldErrors as Codes } from '@broodbook/domain/records'
import {
  get,
  set,
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form'
import type { z } from 'zod'
import { ServerError } from '@/core/api'
import { InvalidFields } from '@/core/journal'
import type { Binding } from './Field'
import { useFieldMessages } from './useFieldMessages'

export interface FormOptions<Values, Valid> {
  /** Built from the domain's schemas, so that a form takes only what sync will. */
  schema: z.ZodType<Valid>
  initial: Values
  /** Texts for message codes that only this form uses. */
  messages?: Record<string, string>
}

export interface Form<Values extends FieldValues> {
  values: Values
  /** For after an `await`, when `values` may be out of date. */
  latestValues(): Values
  bind<Name extends FieldPath<Values>>(name: Name): Binding<FieldPathValue<Values, Name>>
  setValues(changed: Partial<Values>): void
}

export interface SchemaForm<Values extends FieldValues, Valid> extends Form<Values> {
  hasErrors: boolean
  /** How often `submit` has run. */
  attempts: number
  reset(values: Values): void
  /**
   * Runs `work` if the values are valid. Field errors, from the schema, the journal or the
   * server, are shown inline and give false. Anything else is thrown.
   */
  submit(work: (valid: Valid) => Promise<void>): Promise<boolean>
}

export function useSchemaForm<Values extends FieldValues, Valid>(
  options: FormOptions<Values, Valid>,
): SchemaForm<Values, Valid> {
  const messages = useFieldMessages(options.messages)
  const { control, getValues, setValue, setError, getFieldState, handleSubmit, reset, trigger } =
    useForm<Values, unknown, Valid>({
      defaultValues: options.initial as DefaultValues<Values>,
      resolver(values) {
        const parsed = options.schema.safeParse(values)
        // A date that the record came with must not stop an edit of its other fields.
        const ahead = futureFields(values, new Date()).filter(
          (path) => get(values, path) !== get(options.initial, path),
        )
        if (parsed.success && ahead.length === 0) return { values: parsed.data, errors: {} }

        const errors: FieldErrors<Values> = {}
        for (const path of ahead)
          set(errors, path, { type: 'custom', message: messages.forCode('in_future') })
        for (const issue of parsed.error?.issues ?? []) {
          const path = issue.path.join('.')
          if (!get(errors, path))
            set(errors, path, { type: issue.code, message: messages.forIssue(issue) })
        }
        return { values: {}, errors }
      },
    })
  const values = useWatch({ control }) as Values
  const state = useFormState({ control })
  const { isSubmitted, errors } = state

  const bind: Form<Values>['bind'] = (name) => ({
    value: get(values, name),
    onChange(value) {
      setValue(name, value)
      // A change in one field can mend another, as a first day does a last day.
      if (isSubmitted) void trigger([name, ...(Object.keys(errors) as FieldPath<Values>[])])
    },
    error: getFieldState(name, state).error?.message,
  })

  function showCodes(codes: Codes): void {
    for (const [name, code] of Object.entries(codes)) {
      setError(name as FieldPath<Values>, { message: messages.forCode(code) })
    }
  }

  return {
    values,
    hasErrors: Object.keys(errors).length > 0,
    attempts: state.submitCount,
    reset,
    latestValues: getValues,
    bind,
    setValues(changed) {
      for (const [name, value] of Object.entries(changed)) {
        bind(name as FieldPath<Values>).onChange(value)
      }
    },
    async submit(work) {
      let done = false
      await handleSubmit(async (valid) => {
        try {
          await work(valid)
          done = true
        } catch (error) {
          const isAboutFields = error instanceof InvalidFields || error instanceof ServerError
          if (!isAboutFields || !error.fields) throw error
          showCodes(error.fields)
        }
      })()
      return done
    },
  }
}
