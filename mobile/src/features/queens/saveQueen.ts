import { dayOf, momentOn } from '@broodbook/domain/dates'
import { joinsTwoHives } from '@broodbook/domain/hives'
import type { Fields, Queen } from '@broodbook/domain/records'
import { endQueen, keepingOrder, readAct, redateAct, removePlan, type ActWriter } from '@/core/data'
import type { Writer } from '@/core/journal'
import { previousEndsOn, type Previous } from './queenValues'

interface Requeening {
  previous: Previous | null
  /** Also gives the timeline a "Requeened" entry. */
  asEvent: boolean
}

export function addQueen(
  act: ActWriter,
  queen: Fields<'queen'>,
  { previous, asEvent }: Requeening,
): Promise<void> {
  const { hiveId, startedOn } = queen
  return keepingOrder(act.db, [hiveId], 'startedOn', async () => {
    if (previous) {
      const endedOn = previousEndsOn(previous, startedOn)
      const dayField = endedOn === previous.endedOn ? 'previous.endedOn' : 'startedOn'
      await endQueen(act, hiveId, { ...previous, endedOn }, dayField)
    }
    await act.create('queen', queen)
    if (!asEvent) return
    const at = momentOn(startedOn, new Date())
    await act.create('event', { hiveId, at, kind: 'colonyChange', change: 'requeen' })
  })
}

/** A new day for her arrival or her end moves the act that brought or ended her. */
export function editQueen(writer: Writer, opened: Queen, form: Fields<'queen'>): Promise<void> {
  const { actId, endActId, hiveId } = opened
  if (!actId && !endActId) return writer.edit('queen', opened, form)

  const arrival = { from: opened.startedOn, to: form.startedOn }
  return keepingOrder(
    writer.db,
    [hiveId],
    arrival.from === arrival.to ? 'endedOn' : 'startedOn',
    async () => {
      await writer.edit('queen', opened, form)
      if (actId) await redateAct(writer, actId, arrival, 'startedOn')
      if (endActId && opened.endedOn && form.endedOn)
        await moveEnd(writer, endActId, opened.endedOn, form.endedOn)
      if (endActId && !form.endedOn) await dropPlan(writer, endActId, hiveId)
    },
  )
}

/** A colony whose queen has turned up needs no new one. */
async function dropPlan(writer: Writer, actId: string, hiveId: string): Promise<void> {
  const { made } = await readAct(writer.db, { actId })
  for (const plan of made.queenPlan) if (plan.hiveId === hiveId) await removePlan(writer, plan.id)
}

/** She may have gone some days before a visit or the next queen, so an earlier end moves neither. */
async function moveEnd(writer: Writer, actId: string, endedOn: string, to: string): Promise<void> {
  const { made } = await readAct(writer.db, { actId })
  const from = dayOf(
    made.queen[0]?.startedOn ?? made.event[0]?.at ?? made.inspection[0]?.at ?? endedOn,
  )
  const isRequeening = made.queen.length > 0 && !made.event.some(joinsTwoHives)
  const mayBeLater = isRequeening || made.inspection.length > 0
  const carriesTheAct = to > from || (endedOn === from && !mayBeLater)
  if (to !== endedOn && carriesTheAct) await redateAct(writer, actId, { from, to }, 'endedOn')
}
