import { sizeOf, type Act } from '@broodbook/domain/acts'
import { NOT_ENDED } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { UndoButton, useActText } from '@/core/acts'
import { findActOf } from '@/core/data'
import { DayField, FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Section } from '@/core/ui'
import { Observations } from './Observations'
import { QueenFields } from './QueenFields'
import { queenSchema, type QueenValues } from './queenValues'
import { findQueen, mayReturn, type QueenInColony } from './queries'
import { ReasonField } from './ReasonField'
import { editQueen } from './saveQueen'
import { useText } from './useText'

export function QueenScreen({ queenId }: { queenId: string }): ReactNode {
  const query = useJournalSnapshot([queenId], async (db) => {
    const found = await findQueen(db, queenId)
    return (
      found && {
        ...found,
        act: await findActOf(db, found.queen),
        canReturn: await mayReturn(db, found),
      }
    )
  })
  return <Loaded query={query}>{(found) => <QueenProfile {...found} />}</Loaded>
}

interface Props extends QueenInColony {
  /** The act that brought her. */
  act: Act | null
  canReturn: boolean
}

function QueenProfile({ queen, hive, act, canReturn }: Props): ReactNode {
  const t = useText()
  const say = useActText()
  const initial: QueenValues = { ...queen, previous: null }
  const editor = useEditor({
    schema: queenSchema,
    initial,
    draftKey: null,
    messages: { before_arrival: t('beforeArrival') },
    write: (writer, fields) => editQueen(writer, queen, fields),
  })
  // Deleting only her would leave the rest of that act behind.
  const cameWithMore = act !== null && sizeOf(act) > 1

  const remove = (): void =>
    editor.remove({ title: t('delete.title'), message: t('delete.message') }, (writer) =>
      writer.remove('queen', queen.id),
    )

  return (
    <FormScreen
      title={t('named', { year: queen.year })}
      subtitle={fullName(hive)}
      editor={editor}
      deletion={cameWithMore ? undefined : { label: t('delete.action'), onPress: remove }}
    >
      <QueenFields form={editor} />
      {queen.endedOn !== null && (
        <Section title={t(queen.movedToHiveId ? 'movedAway' : 'herEnd')}>
          {queen.movedToHiveId === null && <ReasonField {...editor.bind('endReason')} />}
          <DayField
            label={t('endedOn')}
            hint={canReturn ? t('clearIfBack') : undefined}
            notFuture
            {...editor.bind('endedOn')}
            onClear={canReturn ? () => editor.setValues(NOT_ENDED) : undefined}
          />
        </Section>
      )}
      <Observations queenId={queen.id} />
      {cameWithMore && (
        <UndoButton
          act={{ actId: act.id }}
          label={say(`undo.${act.made.event[0]?.change ?? 'requeen'}`)}
          hiveId={hive.id}
          editor={editor}
        />
      )}
    </FormScreen>
  )
}
