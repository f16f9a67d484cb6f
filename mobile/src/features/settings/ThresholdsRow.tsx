import Bug from 'lucide-react-native/icons/bug'
import { useState, type ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { MenuRow } from '@/core/ui'
import { ThresholdsSheet } from './ThresholdsSheet'
import { useText } from './useText'

export function ThresholdsRow(): ReactNode {
  const t = useText()
  const format = useFormats()
  const { varroaModerateFrom, varroaHighAbove } = usePreferences()
  const [open, setOpen] = useState(false)
  const detail = t('thresholds.detail', {
    moderate: format.number(varroaModerateFrom, { max: 3 }),
    high: format.number(varroaHighAbove, { max: 3 }),
  })
  return (
    <>
      <MenuRow
        icon={Bug}
        title={t('thresholds.title')}
        detail={detail}
        onPress={() => setOpen(true)}
      />
      {open && <ThresholdsSheet onClose={() => setOpen(false)} />}
    </>
  )
}
