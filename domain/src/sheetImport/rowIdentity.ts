import { addressKey, contentOf } from '../importing'
import type { Column, SheetKind } from '../spreadsheet'
import type { Values } from './reading'

/**
 * The values by which an imported row is known again. They are part of ids that keepers hold, so
 * these lists never change, whatever columns the app comes to read.
 */
export const KNOWN_BY: Record<SheetKind, Column[]> = {
  inspections: [
    'queenSeen',
    'eggsSeen',
    'broodPattern',
    'framesOfBees',
    'framesOfStores',
    'temperament',
    'swarmSigns',
    'healthSigns',
    'weightKg',
    'note',
  ],
  treatments: [
    'product',
    'dose',
    'method',
    'quantity',
    'batchNumber',
    'supplierName',
    'supplierAddress',
    'purchasedOn',
    'vet',
    'note',
  ],
  feedings: ['feedType', 'amountKg', 'note'],
  harvests: ['honeyKg', 'frames', 'note'],
  hives: ['type', 'origin', 'establishedOn', 'status', 'flag', 'flagNote'],
  varroaCounts: ['finalCount', 'days'],
  miteWashes: ['washMethod', 'mites', 'bees', 'note'],
  weighings: ['weightKg', 'note'],
  honeyTakes: ['supersTaken', 'frames', 'note'],
  honeyLots: ['lotNumber'],
  apiaryNotes: ['note'],
  notes: ['note'],
  boxChanges: ['supersAdded', 'broodBoxes', 'supers', 'note'],
  colonyChanges: ['change', 'note'],
  tasks: ['title', 'note'],
  queens: ['year', 'markColor', 'markNumber', 'startedOn'],
  queenObservations: ['note'],
  apiaries: [],
}

export function identityOf(kind: SheetKind, row: Values): string {
  // Release 1.0 made inspections of these rows, and they must not come in a second time.
  if (kind === 'weighings') return identityOf('inspections', row)
  return [kind, addressKey(row), row.at, contentOf(KNOWN_BY[kind], row)].join('\t')
}
