import type { Ending } from '../ending'
import { actsWithTwoDates, endedByUndoneAct } from './acts'
import { differing, hivesWithTwoQueens } from './agreement'
import { notAddingUp, undoneEdits, wonByEarlierWrite } from './edits'
import { deletedUnseen, overwrittenUnseen, returned } from './losses'
import { repeatedTwice, repeatedWrongly } from './series'

/** Each gives the ids of the records for which the promise was broken. */
export const PROMISES: Record<string, (ending: Ending) => string[]> = {
  'all copies end alike': differing,
  'a delete takes only what its keeper saw': deletedUnseen,
  'nothing deleted returns, even with a backup': returned,
  'no edit undoes a field that it did not touch': undoneEdits,
  'a withdrawal’s end and a count’s rate follow from their figures': notAddingUp,
  'the latest write to each field wins': wonByEarlierWrite,
  'no text or photo is dropped unseen': overwrittenUnseen,
  'no task repeats twice': repeatedTwice,
  'a next task follows the task before it': repeatedWrongly,
  'no hive shows two current queens': hivesWithTwoQueens,
  'the entries of an act keep one date': actsWithTwoDates,
  'no queen stays ended by an act that was undone': endedByUndoneAct,
}

export interface Broken {
  promise: string
  ids: string[]
}

export function brokenIn(ending: Ending): Broken[] {
  return Object.entries(PROMISES)
    .map(([promise, brokenFor]) => ({ promise, ids: brokenFor(ending) }))
    .filter(({ ids }) => ids.length > 0)
}
