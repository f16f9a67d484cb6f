import { LANGUAGES, type Language } from '@broodbook/domain/language'
import Languages from 'lucide-react-native/icons/languages'
import type { ReactNode } from 'react'
import { ChoiceField, optionsOf } from '@/core/forms'
import { useAccount, usePreferences } from '@/core/session'
import { useText } from './locales'
import { SheetRow } from './SheetRow'

// Each in its own words, so that a keeper finds the way back from a language they cannot read.
const NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
}

export function LanguageRow(): ReactNode {
  const t = useText()
  const { locale } = usePreferences()
  const { changePreferences } = useAccount()
  return (
    <SheetRow icon={Languages} title={t('language.title')} detail={NAMES[locale]}>
      <ChoiceField
        label={t('language.label')}
        options={optionsOf(LANGUAGES, (language) => NAMES[language])}
        value={locale}
        onChange={(chosen) => changePreferences({ locale: chosen })}
      />
    </SheetRow>
  )
}
