import { z } from 'zod'
import { readLocal, writeLocal } from '@/core/journal'
import { useAccount } from '@/core/session'
import { useConfirm } from '@/core/ui'
import { useText } from './useText'

const CONSENT = 'assistant.consent'

/** Says what a typed question sends, until the keeper has agreed once. */
export function useConsent(): () => Promise<boolean> {
  const t = useText()
  const { journal } = useAccount()
  const confirm = useConfirm()

  return async () => {
    if (await journal.read((db) => readLocal(db, CONSENT, z.boolean()))) return true
    const agreed = await confirm({
      title: t('consent.title'),
      message: t('consent.message'),
      confirmLabel: t('send'),
    })
    if (agreed) await journal.write(({ db }) => writeLocal(db, CONSENT, true))
    return agreed
  }
}
