import {
  REGISTER_PAPER,
  registerCsv,
  registerHtml,
  type RegisterPart,
} from '@broodbook/domain/register'
import { strToU8 } from 'fflate'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useServices } from '@/core/services'
import { usePreferences } from '@/core/session'
import { Button, useAction, useCaveat } from '@/core/ui'
import { useRegisterWords, useText } from './useText'

export function ShareButtons({ year, parts }: { year: number; parts: RegisterPart[] }): ReactNode {
  const t = useText()
  const say = useRegisterWords()
  const preferences = usePreferences()
  const { files, printer } = useServices()
  const readCaveat = useCaveat()
  const name = `${say('title')} ${year}`.replace(/ /g, '-')
  const disabled = parts.length === 0

  const pdf = useAction(async () => {
    const { sentence, fileSuffix } = await readCaveat()
    const html = registerHtml(year, parts, { ...preferences, caveat: sentence })
    await printer.sharePdf({ html, ...REGISTER_PAPER }, `${name}${fileSuffix}.pdf`)
  })
  const csv = useAction(async () => {
    const { sentence, fileSuffix } = await readCaveat()
    const file = files.create(`${name}${fileSuffix}.csv`, 'text/csv')
    file.append(strToU8(registerCsv(parts, { ...preferences, caveat: sentence })))
    await file.share()
  })

  return (
    <>
      <Button
        label={t('csv')}
        look="secondary"
        disabled={disabled}
        busy={csv.busy}
        onPress={csv.run}
      />
      <Button
        label={t('pdf')}
        icon={Share}
        disabled={disabled}
        busy={pdf.busy}
        onPress={pdf.run}
        grow
      />
    </>
  )
}
