import {
  addWork,
  hivesUnfitForHarvest,
  type ActWriter,
  type Work,
  type WorkedHive,
} from '@/core/data'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { useNameList } from './useNameList'
import { useText } from './useText'

const MAX_NAMES = 30

/** The parts of `useEditor`'s options that every form with feedings, treatments or harvests needs. */
export interface WorkOptions {
  messages: Record<string, string>
  /** Asks before a harvest under treatment or withdrawal, naming the hives. Otherwise true. */
  confirm(hives: WorkedHive[], works: Work[]): Promise<boolean>
  /** Writes each work for each hive, and the tasks that follow from a treatment. */
  write(act: ActWriter, hives: WorkedHive[], works: Work[]): Promise<void>
}

export function useWork(): WorkOptions {
  const t = useText()
  const { journal } = useAccount()
  const { confirm } = useServices()
  const namesOf = useNameList(MAX_NAMES)

  return {
    messages: { before_first_day: t('beforeFirstDay'), before_last_day: t('beforeLastDay') },
    async confirm(hives, works) {
      const unfit = await journal.read((db) => hivesUnfitForHarvest(db, hives, works))
      if (unfit.length === 0) return true
      return confirm({
        title: t('unfit.title'),
        message: t('unfit.message', { count: unfit.length, names: namesOf(unfit) }),
        confirmLabel: t('unfit.save'),
        cancelLabel: t('unfit.back'),
        destructive: true,
      })
    },
    async write(act, hives, works) {
      for (const work of works) {
        const product = work.product?.trim() ?? ''
        await addWork(act, hives, work, {
          takeOut: t('takeOut.title', { product }),
          pass: (pass) => t('series.task', { product, pass, passes: work.passes ?? pass }),
          recount: t('recount.title', { product }),
        })
      }
    },
  }
}
