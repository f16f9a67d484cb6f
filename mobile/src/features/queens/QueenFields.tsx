import { MARK_COLORS, QUEEN_ORIGINS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { DayField, NumberField, optionsOf, PickerField, TextField, type Form } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { PhotosField } from '@/core/photos'
import { PedigreeFields } from './PedigreeFields'
import { arrivingOn, suggestedColor, type QueenValues } from './queenValues'
import { useText } from './useText'

export function QueenFields({ form }: { form: Form<QueenValues> }): ReactNode {
  const t = useText()
  const term = useTerms()
  const { year, markColor } = form.values
  const suggested = suggestedColor(year)
  return (
    <>
      <NumberField label={t('year')} whole {...form.bind('year')} />
      <PickerField
        label={t('origin')}
        options={optionsOf(QUEEN_ORIGINS, (origin) => term(`queenOrigin.${origin}`))}
        {...form.bind('origin')}
      />
      <PickerField
        label={t('markColor')}
        hint={suggested ? t('suggested', { color: term(`color.${suggested}`) }) : undefined}
        options={optionsOf(MARK_COLORS, (color) => term(`color.${color}`))}
        {...form.bind('markColor')}
        value={markColor ?? suggested}
      />
      <TextField
        label={t('markNumber')}
        autoCorrect={false}
        {...form.bind('markNumber')}
        onChange={(typed) => form.setValues({ markNumber: typed || null })}
      />
      <DayField
        label={t('startedOn')}
        notFuture
        {...form.bind('startedOn')}
        onChange={(day) => form.setValues(arrivingOn(form.values, day))}
      />
      <PedigreeFields form={form} />
      <PhotosField {...form.bind('photoKeys')} />
    </>
  )
}
