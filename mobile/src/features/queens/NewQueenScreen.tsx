import { startOf } from '@broodbook/domain/dates'
import type { ReactNode } from 'react'
import { endQueen } from '@/core/data'
import { DayField, FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Loaded, Section, SectionTitle } from '@/core/ui'
import { QueenFields } from './QueenFields'
import { newQueen, queenSchema } from './queenValues'
import { findColony, type Colony } from './queries'
import { ReasonField } from './ReasonField'
import { useText } from './useText'

interface Props {
  /** Also records a requeening, for a keeper who came by way of Add event. */
  asEvent: boolean
}

/** Adds a queen, in place of the current one if the hive has one. */
export function NewQueenScreen({ hiveId, asEvent }: Props & { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findColony(db, hiveId))
  return <Loaded query={query}>{(colony) => <NewQueen {...colony} asEvent={asEvent} />}</Loaded>
}

function NewQueen({ hive, current, asEvent }: Props & Colony): ReactNode {
  const t = useText()
  const today = useToday()
  const editor = useEditor({
    schema: queenSchema,
    initial: newQueen(hive.id, today, current !== null),
    messages: { before_queen: t('beforeArrival') },
    async write(writer, { previous, ...queen }) {
      if (previous) await endQueen(writer, hive.id, previous, 'previous.endedOn')
      await writer.create('queen', queen)
      if (!asEvent) return
      const at = (queen.startedOn === today ? new Date() : startOf(queen.startedOn)).toISOString()
      await writer.create('event', { hiveId: hive.id, at, kind: 'colonyChange', change: 'requeen' })
    },
  })
  return (
    <FormScreen title={t(current ? 'replace' : 'add')} subtitle={fullName(hive)} editor={editor}>
      {current && (
        <>
          <Section title={t('leaving', { year: current.year })}>
            <ReasonField {...editor.bind('previous.endReason')} />
            <DayField label={t('endedOn')} notFuture {...editor.bind('previous.endedOn')} />
          </Section>
          <SectionTitle title={t('arriving')} />
        </>
      )}
      <QueenFields form={editor} />
    </FormScreen>
  )
}
