import SunMoon from 'lucide-react-native/icons/sun-moon'
import type { ReactNode } from 'react'
import { ChoiceField, optionsOf } from '@/core/forms'
import { useSession, useSetting } from '@/core/session'
import { APPEARANCES } from '@/core/settings'
import { SheetRow } from './SheetRow'
import { useText } from './useText'

export function ThemeRow(): ReactNode {
  const t = useText()
  const { settings } = useSession()
  const appearance = useSetting('appearance')
  return (
    <SheetRow icon={SunMoon} title={t('theme.title')} detail={t(`theme.${appearance}`)}>
      <ChoiceField
        label={t('theme.label')}
        options={optionsOf(APPEARANCES, (one) => t(`theme.${one}`))}
        value={appearance}
        onChange={(chosen) => settings.setState({ appearance: chosen })}
      />
    </SheetRow>
  )
}
