import { momentOn } from '@broodbook/domain/dates'
import { isLiving } from '@broodbook/domain/hives'
import type { Queen } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import {
  endQueen,
  NO_PLAN,
  planChoiceSchema,
  startAct,
  startPlan,
  type PlanChoice,
} from '@/core/data'
import { DayField, FormScreen, useEditor } from '@/core/forms'
import { fullName } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { PlanField, useStepWording } from '@/core/raising'
import { useJournalSnapshot } from '@/core/session'
import { useNow, useToday } from '@/core/time'
import { Loaded, Notice } from '@/core/ui'
import { endingSchema } from './queenValues'
import { findColony, type Colony } from './queries'
import { ReasonField } from './ReasonField'
import { useText } from './useText'

const schema = endingSchema.extend({ plan: planChoiceSchema })

type Values = Pick<Queen, 'endReason'> & { endedOn: string; plan: PlanChoice }

/** Ends the current queen with no replacement. */
export function EndQueenScreen({ hiveId }: { hiveId: string }): ReactNode {
  const query = useJournalSnapshot([hiveId], (db) => findColony(db, hiveId))
  return <Loaded query={query}>{(colony) => <EndQueen {...colony} />}</Loaded>
}

function EndQueen({ hive }: Colony): ReactNode {
  const t = useText()
  const wording = useStepWording()
  const now = useNow()
  const initial: Values = { endedOn: useToday(), endReason: null, plan: NO_PLAN }
  const editor = useEditor({
    schema,
    initial,
    draftKey: draftKeyOf('queen', hive.id, 'end'),
    messages: { before_queen: t('beforeArrival'), invalid: t('chooseReason') },
    async write(writer, { plan, ...ending }) {
      const act = startAct(writer)
      const at = momentOn(ending.endedOn, new Date())
      await endQueen(act, hive.id, ending, 'endedOn')
      await startPlan(act, { ...plan, hiveId: hive.id, at }, wording)
    },
  })
  return (
    <FormScreen title={t('end')} subtitle={fullName(hive)} editor={editor}>
      <ReasonField {...editor.bind('endReason')} />
      <DayField label={t('endedOn')} notFuture {...editor.bind('endedOn')} />
      {isLiving(hive.status) && (
        <>
          <Notice message={t('willBeQueenless', { name: hive.name })} />
          <PlanField
            hiveName={hive.name}
            at={momentOn(editor.values.endedOn, now)}
            {...editor.bind('plan')}
          />
        </>
      )}
    </FormScreen>
  )
}
