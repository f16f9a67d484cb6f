import { dotted } from '@broodbook/domain/language'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { Button, Card, Column, Progress, Section, Text, useGap } from '@/core/ui'
import { readImports, type EarlierImport } from './readImports'
import { useText } from './useText'
import { useUndoImport } from './useUndoImport'

interface Props {
  onUndone?(): void
}

function ImportCard({ importId, name, at, records, onUndone }: EarlierImport & Props): ReactNode {
  const t = useText()
  const format = useFormats()
  const isWhole = useGap() === null
  const undo = useUndoImport(importId, onUndone)
  return (
    <Card>
      <Column gap="hair">
        <Text kind="strong">{name ?? t('earlier.unnamed')}</Text>
        <Text kind="small" tone="inkQuiet">
          {dotted(format.date(at), format.time(at), t('earlier.records', { count: records }))}
        </Text>
      </Column>
      {undo.busy && undo.fraction > 0 ? (
        <Progress label={t('undo.busy')} fraction={undo.fraction} />
      ) : (
        <Button
          label={t('undo.action')}
          look="secondary"
          icon={Undo2}
          busy={undo.busy}
          disabled={!isWhole}
          onPress={undo.run}
        />
      )}
    </Card>
  )
}

export function EarlierImports({ onUndone }: Props): ReactNode {
  const t = useText()
  const { data: imports = [] } = useJournalQuery(['import', 'earlier'], readImports)
  if (imports.length === 0) return null
  return (
    <Section title={t('earlier.title')}>
      {imports.map((one) => (
        <ImportCard key={one.importId} {...one} onUndone={onUndone} />
      ))}
    </Section>
  )
}
