import { levelOf } from '@broodbook/domain/mites'
import { miteWashFields } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { useUndoToast } from '@/core/acts'
import { startAct, type HiveSummary } from '@/core/data'
import { CountField, FormScreen, TextField, useEditor } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { draftKeyOf } from '@/core/journal'
import { LevelChips, useMiteSetting } from '@/core/mites'
import { goBack } from '@/core/navigation'
import { Column, Section, Text } from '@/core/ui'
import { SamplingFields, type SamplingValues } from './SamplingFields'
import { useText } from './useText'
import { MITES_FOUND, sampleSchema, samplingSchema, type Sampling } from './washes'

const schema = samplingSchema.extend({
  mitesByHive: z.record(z.string(), miteWashFields.shape.mites.nullable()),
})

type Values = SamplingValues & Pick<z.output<typeof schema>, 'mitesByHive'>

interface Props {
  apiaryId: string
  hives: HiveSummary[]
  sampling: Sampling
}

/** One list for an apiary, saved as one act. A hive that is left empty was not sampled. */
export function YardWashForm({ apiaryId, hives, sampling }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const offerUndo = useUndoToast()

  const sampledIn = ({ mitesByHive }: Values): { hiveId: string; mites: number }[] =>
    hives.flatMap(({ id }) => {
      const mites = mitesByHive[id] ?? null
      return mites === null ? [] : { hiveId: id, mites }
    })

  const initial: Values = { ...sampling, mitesByHive: {} }
  const editor = useEditor({
    schema,
    initial,
    draftKey: draftKeyOf('miteWash', apiaryId, 'yard'),
    async write(writer, valid) {
      const act = startAct(writer)
      const shared = samplingSchema.parse(valid)
      await act.createMany(
        'miteWash',
        sampledIn(valid).map((own) => ({ fields: { ...shared, ...own } })),
      )
      return act.actId
    },
  })
  const { at, bees, mitesByHive } = editor.values
  // A wash is judged only by its month and hemisphere, which an apiary's hives share.
  const setting = useMiteSetting(hives[0]?.id ?? '', at)
  const count = sampledIn(editor.values).length

  function leave(actId: string): void {
    goBack()
    offerUndo(t('list.saved', { count }), actId)
  }

  return (
    <FormScreen
      title={t('list.title')}
      subtitle={hives[0]?.apiaryName}
      editor={{ ...editor, save: () => editor.save(leave) }}
      saveLabel={t('list.save', { count })}
      nothingToSave={count === 0}
    >
      <SamplingFields
        at={editor.bind('at')}
        washMethod={editor.bind('washMethod')}
        bees={editor.bind('bees')}
      />
      <Section title={t('wash.mites')}>
        <Text kind="small" tone="inkQuiet">
          {t('list.hint')}
        </Text>
        {hives.map(({ id, name }) => {
          const mites = mitesByHive[id] ?? null
          const entered = sampleSchema.safeParse({ mites, bees }).data
          const level = entered && setting && levelOf({ id: '', at, ...entered }, setting)
          return (
            <Column key={id} gap="xs">
              <CountField
                label={name}
                {...MITES_FOUND}
                value={mites}
                onChange={(found) =>
                  editor.setValues({ mitesByHive: { ...mitesByHive, [id]: found } })
                }
                error={editor.bind(`mitesByHive.${id}`).error}
              />
              {level && <LevelChips level={level} />}
            </Column>
          )
        })}
      </Section>
      <TextField label={common('note')} multiline {...editor.bind('note')} />
    </FormScreen>
  )
}
