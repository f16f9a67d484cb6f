import type { ReactNode } from 'react'
import { DayField, FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Section } from '@/core/ui'
import { Observations } from './Observations'
import { QueenFields } from './QueenFields'
import { queenSchema, type QueenValues } from './queenValues'
import { findQueen, type QueenInColony } from './queries'
import { ReasonField } from './ReasonField'
import { useText } from './useText'

const NOT_ENDED = { endedOn: null, endReason: null, movedToHiveId: null }

export function QueenScreen({ queenId }: { queenId: string }): ReactNode {
  const query = useJournalSnapshot([queenId], (db) => findQueen(db, queenId))
  return <Loaded query={query}>{(found) => <QueenProfile {...found} />}</Loaded>
}

function QueenProfile({ queen, hive, current }: QueenInColony): ReactNode {
  const t = useText()
  const initial: QueenValues = { ...queen, previous: null }
  const editor = useEditor({
    schema: queenSchema,
    initial,
    messages: { before_queen: t('beforeArrival') },
    write: (writer, fields) => writer.edit('queen', queen, fields),
  })
  // A queen given up for lost is sometimes found again.
  const mayReturn = current === null && queen.movedToHiveId === null

  const remove = (): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('queen', queen.id),
    )

  return (
    <FormScreen
      title={t('named', { year: queen.year })}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={{ label: t('delete.action'), onPress: remove }}
    >
      <QueenFields form={editor} />
      {queen.endedOn !== null && (
        <Section title={t(queen.movedToHiveId ? 'movedAway' : 'herEnd')}>
          {queen.movedToHiveId === null && <ReasonField {...editor.bind('endReason')} />}
          <DayField
            label={t('endedOn')}
            hint={mayReturn ? t('clearIfBack') : undefined}
            notFuture
            {...editor.bind('endedOn')}
            onClear={mayReturn ? () => editor.setValues(NOT_ENDED) : undefined}
          />
        </Section>
      )}
      <Observations queenId={queen.id} />
    </FormScreen>
  )
}
