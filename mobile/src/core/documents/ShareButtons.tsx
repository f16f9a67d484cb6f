import type { Preferences } from '@broodbook/domain/accounts'
import { REGISTER_PAPER } from '@broodbook/domain/register'
import { strToU8 } from 'fflate'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { defineText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { usePreferences } from '@/core/session'
import { Button, useAction, useCaveat } from '@/core/ui'

const useText = defineText('register')

type Write = (options: Preferences & { caveat: string }) => string

interface Props {
  /** The files are named after it. */
  title: string
  html: Write
  csv: Write
  disabled?: boolean
}

/** Shares a document as a CSV file or a PDF. Both say so if the journal is not whole. */
export function ShareButtons({ title, html, csv, disabled }: Props): ReactNode {
  const t = useText()
  const preferences = usePreferences()
  const { files, printer } = useServices()
  const readCaveat = useCaveat()
  const name = title.replace(/[ /]/g, '-')

  const sharePdf = useAction(async () => {
    const { sentence, fileSuffix } = await readCaveat()
    const pages = { ...REGISTER_PAPER, html: html({ ...preferences, caveat: sentence }) }
    await printer.sharePdf(pages, `${name}${fileSuffix}.pdf`)
  })
  const shareCsv = useAction(async () => {
    const { sentence, fileSuffix } = await readCaveat()
    const file = files.create(`${name}${fileSuffix}.csv`, 'text/csv')
    file.append(strToU8(csv({ ...preferences, caveat: sentence })))
    await file.share()
  })

  return (
    <>
      <Button
        label={t('csv')}
        look="secondary"
        disabled={disabled}
        busy={shareCsv.busy}
        onPress={shareCsv.run}
      />
      <Button
        label={t('pdf')}
        icon={Share}
        disabled={disabled}
        busy={sharePdf.busy}
        onPress={sharePdf.run}
        grow
      />
    </>
  )
}
