import {
  addWork,
  hivesUnfitForHarvest,
  hivesWithSupersOn,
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
  /** Asks before a harvest under treatment or withdrawal, and a treatment with supers on. */
  confirm(hives: (WorkedHive & { supers?: number | null })[], works: Work[]): Promise<boolean>
  /** Writes each work for each hive, and the tasks that follow from a treatment. */
  write(act: ActWriter, hives: WorkedHive[], works: Work[]): Promise<void>
}

export function useWork(): WorkOptions {
  const t = useText()
  const { journal } = useAccount()
  const { confirm } = useServices()
  const namesOf = useNameList(MAX_NAMES)

  async function askAbout(matter: 'unfit' | 'supersOn', hives: WorkedHive[]): Promise<boolean> {
    if (hives.length === 0) return true
    return confirm({
      title: t(`${matter}.title`),
      message: t(`${matter}.message`, { count: hives.length, names: namesOf(hives) }),
      confirmLabel: t('unfit.save'),
      cancelLabel: t('unfit.back'),
      destructive: true,
    })
  }

  return {
    messages: { before_first_day: t('beforeFirstDay'), before_last_day: t('beforeLastDay') },
    async confirm(hives, works) {
      const at = works.find(({ kind }) => kind === 'treatment')?.at
      const supered = at ? await journal.read((db) => hivesWithSupersOn(db, hives, at)) : []
      const unfit = await journal.read((db) => hivesUnfitForHarvest(db, hives, works))
      return (await askAbout('supersOn', supered)) && askAbout('unfit', unfit)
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
