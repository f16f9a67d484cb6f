import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Button, useWidthForText } from '@/core/ui'
import type { Chosen, Job } from './jobs'
import { JobSheet } from './JobSheet'
import { useText } from './useText'

/** On less, a third button would take another line from the list. */
const WIDTH_FOR_THREE = 350

export function SelectionActions(chosen: Chosen & { hiveIds: string[] }): ReactNode {
  const t = useText()
  const [open, setOpen] = useState(false)
  const hasRoom = useWidthForText() >= WIDTH_FOR_THREE
  const start = (job: Job): void => router.navigate(routes.batch(job, chosen))
  return (
    <>
      <Button label={t('more')} look="secondary" grow onPress={() => setOpen(true)} />
      {hasRoom && (
        <Button
          label={t('job.treatment')}
          look="secondary"
          grow
          onPress={() => start('treatment')}
        />
      )}
      <Button
        label={t('feed', { count: chosen.hiveIds.length })}
        onPress={() => start('feeding')}
        grow
      />
      {open && <JobSheet chosen={chosen} onClose={() => setOpen(false)} />}
    </>
  )
}
