import { dayOf } from '@broodbook/domain/dates'
import { tasksOfPlan, type StepWording } from '@broodbook/domain/raising'
import { LEFT_WITH, type Fields, type QueenPlan } from '@broodbook/domain/records'
import { and, eq, isNull } from 'drizzle-orm'
import { z } from 'zod'
import { tasks, type Writer } from '@/core/journal'
import type { ActWriter } from './acts'
import { redateAct } from './editAct'
import { isOpenTask } from './openTasks'
import { removeTask } from './taskChanges'

/** What a form asks. With `leftWith` empty there is no plan. */
export const planChoiceSchema = z.object({
  leftWith: z.enum(LEFT_WITH).nullable(),
  reminders: z.boolean(),
})

export type PlanChoice = z.output<typeof planChoiceSchema>

export const NO_PLAN: PlanChoice = { leftWith: null, reminders: true }

export type PlanValues = Pick<QueenPlan, 'at' | 'leftWith'> & Pick<PlanChoice, 'reminders'>

/** The plan and its tasks join the act, so they follow its date and go with its undo. */
export async function startPlan(
  act: ActWriter,
  { hiveId, at, leftWith, reminders }: Pick<QueenPlan, 'hiveId' | 'at'> & PlanChoice,
  wording: StepWording,
): Promise<void> {
  if (leftWith === null) return
  const plan = { hiveId, at, leftWith, actId: act.actId }
  const id = await act.create('queenPlan', plan)
  if (reminders) await addTasks(act, { ...plan, id }, wording)
}

/** For each step that has none. */
async function addTasks(
  writer: Writer,
  plan: Omit<QueenPlan, 'importId'>,
  wording: StepWording,
): Promise<void> {
  const kept = await writer.db.select().from(tasks).where(eq(tasks.planId, plan.id))
  for (const task of tasksOfPlan(plan, wording, dayOf(new Date()))) {
    if (kept.some(({ planStep }) => planStep === task.planStep)) continue
    await writer.create('task', { ...task, actId: plan.actId })
  }
}

async function removeOpenTasks(writer: Writer, planId: string): Promise<void> {
  const open = await writer.db
    .select()
    .from(tasks)
    .where(and(eq(tasks.planId, planId), isNull(tasks.doneAt)))
  for (const { id } of open) await removeTask(writer, id)
}

export async function editPlan(
  writer: Writer,
  { reminders: hadReminders, ...opened }: QueenPlan & PlanValues,
  { reminders, at, leftWith }: PlanValues,
  wording: StepWording,
): Promise<void> {
  if (opened.actId) await redateAct(writer, opened.actId, { from: opened.at, to: at }, 'at')
  await writer.edit('queenPlan', opened, { at, leftWith })
  if (leftWith === opened.leftWith && reminders === hadReminders) return
  await removeOpenTasks(writer, opened.id)
  if (reminders) await addTasks(writer, { ...opened, at, leftWith }, wording)
}

/** The steps that have been done stay. */
export async function removePlan(writer: Writer, planId: string): Promise<void> {
  await removeOpenTasks(writer, planId)
  await writer.remove('queenPlan', planId)
}

/** A visit that looked for eggs has done that step, if it was due. */
export async function tickEggCheck(
  act: ActWriter,
  { hiveId, at, eggsSeen }: Fields<'inspection'>,
): Promise<void> {
  if (eggsSeen === null) return
  const open = await act.db
    .select()
    .from(tasks)
    .where(and(eq(tasks.hiveId, hiveId), eq(tasks.planStep, 'lookForEggs'), isOpenTask))
  for (const { id } of open.filter(({ dueAt }) => dayOf(dueAt) <= dayOf(at))) {
    await act.update('task', id, { doneAt: at, doneActId: act.actId })
  }
}
