import { chunk } from 'es-toolkit/array/chunk'
import { xor } from 'es-toolkit/array/xor'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { z } from 'zod'
import { useUndoToast } from '@/core/acts'
import { startAct, type ActWriter, type HiveSummary } from '@/core/data'
import { useEditor, type Editor, type FormOptions } from '@/core/forms'
import type { HiveChoice } from '@/core/hives'
import { draftKeyOf } from '@/core/journal'
import { goBack } from '@/core/navigation'
import { stopTicking } from '@/core/yard'
import { JOB_DETAILS, type Job } from './jobs'
import { useText } from './useText'

const choiceSchema = z.object({ hiveIds: z.array(z.string()) })

export type WithHives<Values> = Values & z.output<typeof choiceSchema>

/** The living hives that a job can be for. */
export interface Yard {
  /** Left out when they are those of every apiary. */
  apiaryId?: string
  hives: HiveSummary[]
  /** Those that the keeper selected before the form. Without them, it starts with all. */
  selectedIds?: string[]
}

interface BatchOptions<Values, Valid> extends FormOptions<Values, Valid> {
  /** Makes each hive's part an act of its own, to be corrected as if it was entered alone. */
  actForEach?: boolean
  confirm?(valid: Valid, chosen: HiveSummary[]): Promise<boolean>
  write(act: ActWriter, valid: Valid, chosen: HiveSummary[]): Promise<void>
}

export interface Batch<Values extends FieldValues> extends Editor<WithHives<Values>, string[]> {
  job: Job
  choice: HiveChoice
  /** Set while a draft's hives stand in place of the selected ones. */
  restoreSelection?: () => void
}

/** An editor that saves for all of its chosen hives or for none. */
export function useBatch<Values extends FieldValues, Valid>(
  job: Job,
  { apiaryId = 'everywhere', hives, selectedIds }: Yard,
  options: BatchOptions<Values, Valid>,
): Batch<Values> {
  const t = useText()
  const [hasChosen, setHasChosen] = useState(false)
  const offerUndo = useUndoToast()

  function hivesWith(hiveIds: string[]): HiveSummary[] {
    const ids = new Set(hiveIds)
    return hives.filter(({ id }) => ids.has(id))
  }

  const editor = useEditor<WithHives<Values>, WithHives<Valid>, string[]>({
    schema: options.schema.and(choiceSchema),
    initial: { ...options.initial, hiveIds: selectedIds ?? hives.map(({ id }) => id) },
    draftKey: draftKeyOf(JOB_DETAILS[job].type, apiaryId, `batch-${job}`),
    messages: options.messages,
    confirm: async ({ hiveIds, ...valid }) =>
      options.confirm?.(valid as Valid, hivesWith(hiveIds)) ?? true,
    async write(writer, { hiveIds, ...valid }) {
      const all = hivesWith(hiveIds)
      const actIds: string[] = []
      for (const some of options.actForEach ? chunk(all, 1) : [all]) {
        const act = startAct(writer)
        await options.write(act, valid as Valid, some)
        actIds.push(act.actId)
      }
      return actIds
    },
  })
  const chosen = hivesWith(editor.values.hiveIds)
  const isOverruled =
    !hasChosen && selectedIds && xor(selectedIds, editor.values.hiveIds).length > 0

  function choose(hiveIds: string[]): void {
    setHasChosen(true)
    editor.setValues({ hiveIds } as Partial<WithHives<Values>>)
  }

  function leave(actIds: string[]): void {
    stopTicking()
    goBack()
    offerUndo(t('saved', { count: chosen.length }), ...actIds)
  }

  return {
    ...editor,
    job,
    save: () => editor.save(leave),
    choice: {
      hives,
      chosen,
      value: chosen.map(({ id }) => id),
      onChange: choose,
    },
    restoreSelection: isOverruled ? () => choose(selectedIds) : undefined,
  }
}
