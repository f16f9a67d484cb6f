import { conventionsOf, LANGUAGES } from '@broodbook/domain/language'
import Languages from 'lucide-react-native/icons/languages'
import type { ReactNode } from 'react'
import { ChoiceField, optionsOf } from '@/core/forms'
import { useAccount, usePreferences } from '@/core/session'
import { SheetRow } from './SheetRow'
import { useText } from './useText'

export function LanguageRow(): ReactNode {
  const t = useText()
  const { locale } = usePreferences()
  const { changePreferences } = useAccount()
  return (
    <SheetRow icon={Languages} title={t('language.title')} detail={conventionsOf(locale).name}>
      <ChoiceField
        label={t('language.label')}
        options={optionsOf(LANGUAGES, (language) => conventionsOf(language).name)}
        value={locale}
        onChange={(chosen) => changePreferences({ locale: chosen })}
      />
    </SheetRow>
  )
}
