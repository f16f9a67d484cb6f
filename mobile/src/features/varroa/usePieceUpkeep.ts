import type { BoardPhoto } from '@broodbook/domain/varroa'
import { noop } from 'es-toolkit/function/noop'
import { useEffect, useState } from 'react'
import { releasePhotos } from '@/core/photos'
import { useAccount } from '@/core/session'

/** Removes every piece that the form has had when it closes. The sweep gets any that this misses. */
export function usePieceUpkeep(photos: BoardPhoto[]): void {
  const account = useAccount()
  const [keys] = useState(() => new Set<string>())

  useEffect(() => {
    for (const { key } of photos.flatMap(({ pieces = [] }) => pieces)) keys.add(key)
  }, [keys, photos])

  useEffect(
    () => () => void releasePhotos(account.journal, account.photos, [...keys]).catch(noop),
    [account, keys],
  )
}
