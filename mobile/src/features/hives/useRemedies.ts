import type { AttentionReason } from '@broodbook/domain/hives'
import { router, type Href } from 'expo-router'
import { clearFoulbrood, type HiveView } from '@/core/data'
import { routes } from '@/core/navigation'
import { useAddSightedQueen } from '@/core/raising'
import { useAccount } from '@/core/session'
import { useToday } from '@/core/time'
import { useAction, useConfirm, type ButtonProps } from '@/core/ui'
import { useOverdueTask } from './useOverdueTask'
import { useText } from './useText'

function link(label: string, route: Href): ButtonProps {
  return { label, onPress: () => router.navigate(route) }
}

/** The button that deals with each reason. */
export function useRemedies(
  hive: HiveView,
  onFlag: () => void,
): Record<AttentionReason, ButtonProps> {
  const t = useText()
  const today = useToday()
  const { journal } = useAccount()
  const confirm = useConfirm()
  const task = useOverdueTask(hive)
  const addQueen = useAddSightedQueen(hive)

  const clear = useAction(async () => {
    const isSure = await confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('remedy.clear'),
    })
    if (isSure) await journal.write((writer) => clearFoulbrood(writer, hive.id, today))
  })

  const inspect = link(t('remedy.inspect'), routes.newInspection(hive.id))
  const plan = link(t('remedy.plan'), routes.newQueenPlan(hive.id))
  const forCells = {
    swarming: link(t('remedy.split'), routes.split(hive.id)),
    supersedure: plan,
    emergency: hive.queen ? link(plan.label, routes.endQueen(hive.id)) : plan,
  }
  // No new queen is offered before a test frame has settled that there is none.
  const awaitsTest = hive.raising && hive.raising.next?.name !== 'readTestFrame'
  const forNoQueen = awaitsTest ? inspect : plan

  return {
    foulbrood: { label: t('remedy.clear'), onPress: () => clear.run() },
    flag: { label: t('remedy.flag'), onPress: onFlag },
    planOverdue: inspect,
    queenless: hive.sighting ? addQueen : forNoQueen,
    chargedCells: hive.status === 'queenless' ? plan : forCells[hive.cellPurpose ?? 'swarming'],
    mayHaveSwarmed: inspect,
    lowStores: link(t('remedy.feed'), routes.newEvent(hive.id, 'feeding')),
    noEggs: link(
      t('remedy.testFrame'),
      routes.newTask({ hiveId: hive.id, title: t('giveTestFrame') }),
    ),
    tooManyMites: link(t('recordTreatment'), routes.newEvent(hive.id, 'treatment')),
    overdueTask: link(t('remedy.task'), task ? routes.task(task.id) : routes.tasks),
    inspectionDue: inspect,
  }
}
