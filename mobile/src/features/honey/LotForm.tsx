import type { Traced } from '@broodbook/domain/honey'
import type { HoneyLot } from '@broodbook/domain/records'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { FormScreen, useEditor } from '@/core/forms'
import { useHoneyText } from '@/core/honey'
import { draftKeyOf } from '@/core/journal'
import { goBack, routes } from '@/core/navigation'
import { LotFields } from './LotFields'
import { lotSchema, saveLot, type LotValues } from './saveLot'

interface Props {
  lot?: HoneyLot
  offered: Traced[]
  initial: LotValues
}

export function LotForm({ lot, offered, initial }: Props): ReactNode {
  const t = useHoneyText()
  const editor = useEditor({
    schema: lotSchema,
    initial,
    draftKey: lot ? null : draftKeyOf('honeyLot', 'new'),
    messages: {
      no_honey: t('lot.chooseHoney'),
      number_taken: t('lot.numberTaken'),
      before_take: t('lot.beforeTake'),
      before_extraction: t('lot.beforeExtraction'),
    },
    write: (writer, values) => saveLot(writer, { lot, offered }, values),
  })
  const save = (): void =>
    editor.save((id) => (lot ? goBack() : router.replace(routes.honeyLot(id))))

  const remove = ({ id, lotNumber }: HoneyLot): void =>
    editor.remove(
      { title: t('lot.delete.title', { number: lotNumber }), message: t('lot.delete.message') },
      (writer) => writer.remove('honeyLot', id),
      () => router.dismissTo(routes.honeyBook),
    )

  return (
    <FormScreen
      title={t(lot ? 'lot.edit' : 'book.newLot')}
      editor={{ ...editor, save }}
      deletion={lot && { label: t('lot.delete.action'), onPress: () => remove(lot) }}
    >
      <LotFields form={editor} offered={offered} />
    </FormScreen>
  )
}
