import { MAX_JOURNAL_MB, UnreadableArchive } from '@broodbook/domain/archive'
import { describeRefusal } from '@broodbook/domain/importing'
import { UnreadableSheet } from '@broodbook/domain/spreadsheet'
import { useFailureText } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useText } from './useText'

/** Puts into words why a file could not be read or added. */
export function useImportFailure(): (error: unknown) => string {
  const t = useText()
  const { locale } = usePreferences()
  const explain = useFailureText()
  return (error) => {
    if (error instanceof UnreadableSheet) return describeRefusal(error, locale)
    if (!(error instanceof UnreadableArchive)) return explain(error)
    return t(`unreadable.${error.reason}`, { megabytes: MAX_JOURNAL_MB })
  }
}
