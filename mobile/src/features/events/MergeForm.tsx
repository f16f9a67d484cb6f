import type { ReactNode } from 'react'
import { startAct } from '@/core/data'
import { ChoiceField, useEditor } from '@/core/forms'
import { FoulbroodCheck, hiveOptions, HivePicker } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { Notice } from '@/core/ui'
import { mergeHive, type Merge } from './colonyChanges'
import { EventForm } from './EventForm'
import { emptyDetails, mergeSchema, type Unanswered } from './eventValues'
import type { Surroundings } from './surroundings'
import { useText } from './useText'

export function MergeForm({ hive, isQueenless, others }: Surroundings): ReactNode {
  const t = useText()
  const initial: Unanswered<Merge, 'otherHiveId'> = {
    ...emptyDetails(),
    otherHiveId: null,
    queenGoes: false,
  }
  const editor = useEditor({
    schema: mergeSchema,
    initial,
    draftKey: draftKeyOf('event', hive.id, 'merge'),
    messages: { needs_profile: t('needsProfile') },
    write: (writer, merge) => mergeHive(startAct(writer), hive.id, merge),
  })
  const other = others.find(({ id }) => id === editor.values.otherHiveId)

  function chooseOther(otherHiveId: string): void {
    const lacksQueen = others.some(({ id, status }) => id === otherHiveId && status === 'queenless')
    editor.setValues({ otherHiveId, queenGoes: lacksQueen })
  }

  return (
    <EventForm title={t('merge.title')} hive={hive} editor={editor}>
      <FoulbroodCheck apiaryIds={[hive.apiaryId, other?.apiaryId]} />
      <HivePicker
        label={t('merge.into')}
        options={hiveOptions(others)}
        {...editor.bind('otherHiveId')}
        onChange={chooseOther}
      />
      {other && !isQueenless && (
        <ChoiceField
          label={t('merge.queen')}
          options={[
            { value: true, label: t('merge.queenOf', { name: hive.name }) },
            {
              value: false,
              label: t(other.status === 'queenless' ? 'merge.noQueen' : 'merge.queenOf', {
                name: other.name,
              }),
            },
          ]}
          {...editor.bind('queenGoes')}
        />
      )}
      <Notice message={t('merge.effect', { name: hive.name })} />
    </EventForm>
  )
}
