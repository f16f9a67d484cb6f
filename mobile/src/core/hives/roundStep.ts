import type { ReactNode } from 'react'
import type { Writer } from '@/core/journal'

/** The ways out of a hive's form. Each goes on at once if the form is blank. */
export interface Exits {
  /** Saves what was entered, then goes on. */
  saving(then: () => void): void
  /** Asks before it drops what was entered, then goes on. */
  dropping(then: () => void): void
}

/** What a round hands to the inspection form of one hive. */
export interface RoundStep {
  hiveId: string
  /** "4 of 12" */
  position: string
  saveLabel: string
  /** The time that the form starts with, in a round of an earlier day. */
  backDatedTo: string | null
  /** Called when the keeper picks a time. */
  onDate(at: string): void
  skip(exits: Exits): void
  /** Shown beside Save. */
  footerButtons(exits: Exits): ReactNode
  /** Shown at the end of the form. */
  moreButtons(exits: Exits): ReactNode
  /** Runs in the inspection's transaction, so that a round never forgets a saved hive. */
  onWrite(writer: Writer, inspectionId: string): Promise<void>
  onSaved(): void
}
