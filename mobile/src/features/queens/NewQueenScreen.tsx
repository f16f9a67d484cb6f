import type { Queen } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { startAct } from '@/core/data'
import { DayField, FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Loaded, Section, SectionTitle } from '@/core/ui'
import { QueenFields } from './QueenFields'
import { newQueen, previousEndsOn, queenSchema } from './queenValues'
import { findColony, likelyOrigin, type Colony } from './queries'
import { ReasonField } from './ReasonField'
import { addQueen } from './saveQueen'
import { useText } from './useText'

interface Props {
  /** Also records a requeening, for a keeper who came by way of Add event. */
  asEvent: boolean
}

/** Adds a queen, in place of the current one if the hive has one. */
export function NewQueenScreen({ hiveId, asEvent }: Props & { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], async (db) => {
    const colony = await findColony(db, hiveId)
    return colony && { ...colony, origin: await likelyOrigin(db, colony) }
  })
  return <Loaded query={query}>{(found) => <NewQueen {...found} asEvent={asEvent} />}</Loaded>
}

function NewQueen({
  hive,
  current,
  origin,
  asEvent,
}: Props & Colony & Pick<Queen, 'origin'>): ReactNode {
  const t = useText()
  const editor = useEditor({
    schema: queenSchema,
    initial: { ...newQueen(hive.id, useToday(), current !== null), origin },
    draftKey: draftKeyOf('queen', hive.id, current ? 'replace' : 'add'),
    write: (writer, { previous, ...queen }) =>
      addQueen(startAct(writer), queen, { previous, asEvent }),
  })
  const { previous, startedOn } = editor.values
  return (
    <FormScreen title={t(current ? 'replace' : 'add')} subtitle={fullName(hive)} editor={editor}>
      {current && previous && (
        <>
          <Section title={t('leaving', { year: current.year })}>
            <ReasonField {...editor.bind('previous.endReason')} />
            <DayField
              label={t('endedOn')}
              notFuture
              {...editor.bind('previous.endedOn')}
              value={previousEndsOn(previous, startedOn)}
            />
          </Section>
          <SectionTitle title={t('arriving')} />
        </>
      )}
      <QueenFields form={editor} />
    </FormScreen>
  )
}
