import { twinsOf, type Act } from '@broodbook/domain/acts'
import { boxesAfter } from '@broodbook/domain/boxes'
import type { BoxChange } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { batchIdOf, ScopeField, UndoBatchButton, useScope } from '@/core/acts'
import {
  BoxChangeFields,
  boxChangeOf,
  boxSchema,
  boxValuesOf,
  emptyBoxValues,
  useBoxesFound,
  useBoxText,
} from '@/core/boxes'
import { editInAct, type PlacedHive } from '@/core/data'
import { FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { Notice } from '@/core/ui'

interface Props {
  hive: PlacedHive
  saved?: BoxChange
  act?: Act | null
}

export function BoxChangeForm({ hive, saved, act = null }: Props): ReactNode {
  const t = useBoxText()
  const twins = saved ? twinsOf(act, 'boxChange', saved) : []
  const scope = useScope(twins.length + 1)
  const editor = useEditor({
    schema: boxSchema,
    initial: saved ? boxValuesOf(saved) : emptyBoxValues(),
    draftKey: saved ? null : draftKeyOf('boxChange', hive.id),
    async write(writer, values) {
      const fields = boxChangeOf(values)
      if (saved) await editInAct(writer, 'boxChange', saved, fields, scope.value)
      else await writer.create('boxChange', { ...fields, hiveId: hive.id })
    },
  })
  const change = boxChangeOf(editor.values)
  const found = useBoxesFound(hive.id, change.at, saved)
  const supers = found && change.supersAdded !== null ? boxesAfter(found, change).supers : null
  const batchId = batchIdOf(scope, saved)

  const remove = ({ id }: BoxChange): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('boxChange', id),
    )

  return (
    <FormScreen
      title={t('title')}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={
        saved && !batchId ? { label: t('delete.action'), onPress: () => remove(saved) } : undefined
      }
    >
      <ScopeField {...scope} />
      <BoxChangeFields
        form={editor}
        outcome={supers !== null && <Notice message={t('comesTo', { count: supers })} />}
      />
      <UndoBatchButton batchId={batchId} count={scope.count} editor={editor} />
    </FormScreen>
  )
}
