import { useEffect, useEffectEvent } from 'react'
import { z } from 'zod'
import { readLocal, writeLocal } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount, useJournalQuery } from '@/core/session'
import { keptPhoto, type KeptPhoto } from './keepPhotos'
import { recoveredKey } from './recovery'

/** As release 1.0 noted a recovered photo. */
const bareKey = z.string().transform((key): KeptPhoto => ({ key, pieces: [] }))

interface Props {
  draftKey: string
  onAdd(photos: KeptPhoto[]): void
}

/** Hands a draft the photos that were recovered for it, once. */
export function RecoveredPhotos({ draftKey, onAdd }: Props): null {
  const { journal } = useAccount()
  const { reportError } = useServices()
  const key = recoveredKey(draftKey)
  const { data: recovered } = useJournalQuery([key], (db) =>
    readLocal(db, key, z.array(keptPhoto.or(bareKey))),
  )
  const add = useEffectEvent(onAdd)

  useEffect(() => {
    if (!recovered) return
    journal
      .write(({ db }) => writeLocal(db, key, null))
      .then(() => add(recovered))
      .catch((error: unknown) => reportError('photos', error))
  }, [journal, reportError, key, recovered])

  return null
}
