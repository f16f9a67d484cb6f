import { isLiving } from '@broodbook/domain/hives'
import type { Queen } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { endQueen, startAct } from '@/core/data'
import { DayField, FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { useJournalSnapshot } from '@/core/session'
import { useToday } from '@/core/time'
import { Loaded, Notice } from '@/core/ui'
import { endingSchema } from './queenValues'
import { findColony, type Colony } from './queries'
import { ReasonField } from './ReasonField'
import { useText } from './useText'

/** Ends the current queen with no replacement. */
export function EndQueenScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findColony(db, hiveId))
  return <Loaded query={query}>{(colony) => <EndQueen {...colony} />}</Loaded>
}

function EndQueen({ hive }: Colony): ReactNode {
  const t = useText()
  const initial: Pick<Queen, 'endedOn' | 'endReason'> = { endedOn: useToday(), endReason: null }
  const editor = useEditor({
    schema: endingSchema,
    initial,
    draftKey: null,
    messages: { before_queen: t('beforeArrival'), invalid: t('chooseReason') },
    write: (writer, ending) => endQueen(startAct(writer), hive.id, ending, 'endedOn'),
  })
  return (
    <FormScreen title={t('end')} subtitle={fullName(hive)} editor={editor}>
      <ReasonField {...editor.bind('endReason')} />
      <DayField label={t('endedOn')} notFuture {...editor.bind('endedOn')} />
      {isLiving(hive.status) && <Notice message={t('willBeQueenless', { name: hive.name })} />}
    </FormScreen>
  )
}
