import type { ReactNode } from 'react'
import type { Writer } from '@/core/journal'

/** What a round hands to the inspection form of one hive. */
export interface RoundStep {
  hiveId: string
  /** "4 of 12" */
  position: string
  saveLabel: string
  /** Shown beside Save. */
  footerButtons: ReactNode
  /** Shown at the end of the form. */
  moreButtons: ReactNode
  /** Runs in the inspection's transaction, so that a round never forgets a saved hive. */
  onWrite(writer: Writer, inspectionId: string): Promise<void>
  onSaved(): void
}
