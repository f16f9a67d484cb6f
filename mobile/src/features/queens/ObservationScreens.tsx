import { queenObservationFields, type QueenObservation } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { DayField, FormScreen, TextField, useEditor } from '@/core/forms'
import { useCommonText, useTerms } from '@/core/i18n'
import { draftKeyOf, findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Loaded } from '@/core/ui'
import { findQueen, type QueenInColony } from './queries'
import { useText } from './useText'

export function NewObservationScreen({ queenId }: { queenId: string }): ReactNode {
  const query = useJournalSnapshot([queenId], (db) => findQueen(db, queenId))
  return <Loaded query={query}>{(found) => <ObservationForm {...found} />}</Loaded>
}

export function ObservationScreen({ observationId }: { observationId: string }): ReactNode {
  const query = useJournalSnapshot([observationId], async (db) => {
    const observation = await findRecord(db, 'queenObservation', observationId)
    const found = observation && (await findQueen(db, observation.queenId))
    return found && { ...found, observation }
  })
  return <Loaded query={query}>{(found) => <ObservationForm {...found} />}</Loaded>
}

type Props = QueenInColony & { observation?: QueenObservation }

function ObservationForm({ hive, queen, observation }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  const today = useToday()
  const editor = useEditor({
    schema: queenObservationFields,
    initial: observation ?? { queenId: queen.id, date: today, text: '' },
    draftKey: observation ? null : draftKeyOf('queenObservation', queen.id),
    async write(writer, fields) {
      if (observation) await writer.edit('queenObservation', observation, fields)
      else await writer.create('queenObservation', fields)
    },
  })

  const remove = (id: string): void =>
    editor.remove({ title: t('observation.deleteTitle') }, (writer) =>
      writer.remove('queenObservation', id),
    )

  return (
    <FormScreen
      title={term('record.queenObservation')}
      subtitle={`${hive.name} · ${t('named', { year: queen.year })}`}
      editor={editor}
      deletion={
        observation && { label: t('observation.delete'), onPress: () => remove(observation.id) }
      }
    >
      <TextField
        label={t('observation.text')}
        multiline
        autoFocus={!observation}
        {...editor.bind('text')}
      />
      <DayField label={common('date')} notFuture {...editor.bind('date')} />
    </FormScreen>
  )
}
