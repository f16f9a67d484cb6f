import { lackedPhotos, type BoardPhoto } from '@broodbook/domain/varroa'
import { useConfirm } from '@/core/ui'
import { useText } from './useText'

interface Lacks {
  /** Says which photos the total lacks. Empty when it has them all. */
  describe(photos: BoardPhoto[]): string
  /** Asks before such a total is saved, since the record would show it as the whole board's. */
  confirmSaving(photos: BoardPhoto[]): Promise<boolean>
}

export function useLacks(): Lacks {
  const t = useText()
  const confirm = useConfirm()

  function describe(photos: BoardPhoto[]): string {
    const lacked = lackedPhotos(photos)
    return (['whole', 'part'] as const)
      .filter((kind) => lacked[kind].length > 0)
      .map((kind) =>
        t(`lacks.${kind}`, { count: lacked[kind].length, numbers: lacked[kind].join(', ') }),
      )
      .join(' ')
  }

  async function confirmSaving(photos: BoardPhoto[]): Promise<boolean> {
    const message = describe(photos)
    if (!message) return true
    return confirm({
      title: t('lacks.question'),
      message,
      confirmLabel: t('lacks.save'),
    })
  }

  return { describe, confirmSaving }
}
