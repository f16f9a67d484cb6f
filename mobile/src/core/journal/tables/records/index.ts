import type { RecordOf, RecordType } from '@broodbook/domain/records'
import { apiaries } from './apiaries'
import { apiaryNotes } from './apiaryNotes'
import { boxChanges } from './boxChanges'
import { chatMessages } from './chatMessages'
import { events, latestEndOfWithdrawal, productOrFeed } from './events'
import { hives } from './hives'
import { honeyLots } from './honeyLots'
import { honeyTakes } from './honeyTakes'
import { inspections, suspectsFoulbrood } from './inspections'
import { miteWashes } from './miteWashes'
import { queenObservations } from './queenObservations'
import { queenPlans } from './queenPlans'
import { queens } from './queens'
import { tasks } from './tasks'
import { varroaCounts } from './varroaCounts'
import { weighings } from './weighings'

export {
  apiaries,
  apiaryNotes,
  boxChanges,
  chatMessages,
  events,
  hives,
  honeyLots,
  honeyTakes,
  inspections,
  latestEndOfWithdrawal,
  miteWashes,
  productOrFeed,
  queenObservations,
  queenPlans,
  queens,
  suspectsFoulbrood,
  tasks,
  varroaCounts,
  weighings,
}

/** They have no foreign keys, because sync can bring a child before its parent. */
export const recordTables = {
  apiary: apiaries,
  hive: hives,
  queen: queens,
  queenObservation: queenObservations,
  inspection: inspections,
  event: events,
  boxChange: boxChanges,
  varroaCount: varroaCounts,
  miteWash: miteWashes,
  honeyLot: honeyLots,
  honeyTake: honeyTakes,
  apiaryNote: apiaryNotes,
  weighing: weighings,
  queenPlan: queenPlans,
  task: tasks,
  chatMessage: chatMessages,
} satisfies { [T in RecordType]: { $inferSelect: RecordOf<T> } }
