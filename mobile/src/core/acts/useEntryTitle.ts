import type { Member } from '@broodbook/domain/acts'
import { useTerms } from '@/core/i18n'

export function useEntryTitle(): (member: Member) => string {
  const term = useTerms()
  return ({ type, record }) => {
    if (type !== 'event') return term(`record.${type}`)
    return term(record.change ? `colonyChange.${record.change}` : `eventKind.${record.kind}`)
  }
}
