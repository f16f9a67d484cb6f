import { dotted } from '@broodbook/domain/language'
import type { Citation } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { MenuRow } from '@/core/ui'
import type { CitedRecord } from './citedRecords'
import { useText } from './useText'

interface Props {
  citation: Citation
  record: CitedRecord | undefined
}

export function CitationRow({ citation: { recordType, recordId }, record }: Props): ReactNode {
  const t = useText()
  const formats = useFormats()
  const term = useTerms()
  const kind = term(record?.kind ? `eventKind.${record.kind}` : `record.${recordType}`)
  if (!record) return <MenuRow title={t('deleted')} detail={kind} tone="inkQuiet" />
  return (
    <MenuRow
      title={dotted(record.place, record.at && formats.day(record.at))}
      detail={kind}
      onPress={() => openRecord({ type: recordType, id: recordId })}
    />
  )
}
