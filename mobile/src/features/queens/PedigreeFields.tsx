import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { TextField, type Form } from '@/core/forms'
import { Card, Fold, ToggleRow } from '@/core/ui'
import { MotherField } from './MotherField'
import { PEDIGREE_TEXTS, usePedigreeText } from './pedigree'
import type { QueenValues } from './queenValues'

export function PedigreeFields({ form }: { form: Form<QueenValues> }): ReactNode {
  const t = usePedigreeText()
  const { values } = form
  const entered = PEDIGREE_TEXTS.map((name) => values[name])
  return (
    <Fold
      title={t('title')}
      detail={dotted(...entered, values.clipped && t('clipped')) || t('detail')}
      forceOpen={PEDIGREE_TEXTS.some((name) => form.bind(name).error)}
    >
      {(['breeder', 'breedingLine'] as const).map((name) => (
        <TextField
          key={name}
          label={t(name)}
          {...form.bind(name)}
          onChange={(typed) => form.setValues({ [name]: typed || null })}
        />
      ))}
      <MotherField form={form} />
      <Card flush>
        <ToggleRow
          title={t('clipped')}
          value={values.clipped === true}
          onChange={(clipped) => form.setValues({ clipped: clipped || null })}
        />
      </Card>
    </Fold>
  )
}
