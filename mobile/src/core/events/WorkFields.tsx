import type { ReactNode } from 'react'
import { FeedingFields } from './FeedingFields'
import { HarvestFields } from './HarvestFields'
import { TreatmentFields } from './TreatmentFields'
import type { WorkFieldsProps } from './workForm'

const FIELDS = { feeding: FeedingFields, treatment: TreatmentFields, harvest: HarvestFields }

/** The fields of the form's kind of work. Its time and note are left to the form. */
export function WorkFields(props: WorkFieldsProps): ReactNode {
  const Fields = FIELDS[props.form.values.kind]
  return <Fields {...props} />
}
