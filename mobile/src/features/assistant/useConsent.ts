import { z } from 'zod'
import { useCommonText } from '@/core/i18n'
import { readLocal, writeLocal } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { useText } from './useText'

const CONSENT = 'assistant.consent'

/** Says what a typed question sends, until the keeper has agreed once. */
export function useConsent(): () => Promise<boolean> {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const { confirm } = useServices()

  return async () => {
    if (await journal.read((db) => readLocal(db, CONSENT, z.boolean()))) return true
    const agreed = await confirm({
      title: t('consent.title'),
      message: t('consent.message'),
      confirmLabel: t('send'),
      cancelLabel: common('cancel'),
    })
    if (agreed) await journal.write(({ db }) => writeLocal(db, CONSENT, true))
    return agreed
  }
}
