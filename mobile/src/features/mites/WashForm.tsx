import { levelOf } from '@broodbook/domain/mites'
import type { MiteWash } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { batchIdOf, ScopeField, UndoBatchButton, useScope } from '@/core/acts'
import type { PlacedHive } from '@/core/data'
import { CountField, FormScreen, TextField, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useCommonText, useTerms } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { useMiteSetting } from '@/core/mites'
import { Card } from '@/core/ui'
import { Headline } from './Headline'
import { SamplingFields, type SamplingValues } from './SamplingFields'
import { useText } from './useText'
import { editWash, MITES_FOUND, sampleSchema, samplingSchema, type Sampling } from './washes'

const schema = samplingSchema.extend(sampleSchema.shape)

interface Props {
  hive: PlacedHive
  sampling: Sampling
  /** The wash being edited. */
  wash?: MiteWash
  /** How many hives were in the list that it was entered with. */
  hivesInList?: number
}

export function WashForm({ hive, sampling, wash, hivesInList = 1 }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const scope = useScope(hivesInList)
  const batchId = batchIdOf(scope, wash)
  const initial: SamplingValues & { mites: number | null } = {
    ...sampling,
    mites: wash?.mites ?? null,
  }
  const editor = useEditor({
    schema,
    initial,
    draftKey: wash ? null : draftKeyOf('miteWash', hive.id),
    async write(writer, valid) {
      if (wash) await editWash(writer, wash, valid, scope.value)
      else await writer.create('miteWash', { ...valid, hiveId: hive.id })
    },
  })
  const { at } = editor.values
  const setting = useMiteSetting(hive.id, at)
  const entered = sampleSchema.safeParse(editor.values).data
  const level = entered && setting && levelOf({ id: '', at, ...entered }, setting)

  const remove = ({ id }: MiteWash): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('miteWash', id),
    )

  return (
    <FormScreen
      title={term('record.miteWash')}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={
        wash && !batchId ? { label: t('delete.action'), onPress: () => remove(wash) } : undefined
      }
    >
      <CountField label={t('wash.mites')} {...MITES_FOUND} {...editor.bind('mites')} />
      {level && (
        <Card>
          <Headline level={level} />
        </Card>
      )}
      <ScopeField {...scope} />
      <SamplingFields
        at={editor.bind('at')}
        washMethod={editor.bind('washMethod')}
        bees={editor.bind('bees')}
      />
      <TextField label={common('note')} multiline {...editor.bind('note')} />
      <UndoBatchButton batchId={batchId} count={scope.count} editor={editor} />
    </FormScreen>
  )
}
