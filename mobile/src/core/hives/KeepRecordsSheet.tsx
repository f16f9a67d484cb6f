import type { ReactNode } from 'react'
import { defineText } from '@/core/i18n'
import { Button, Sheet, Text } from '@/core/ui'

const useText = defineText('hives')

interface Props {
  treatments: number
  onMark(status: 'dead' | 'sold'): void
  onDelete(): void
  onClose(): void
}

/** Offers to retire a hive instead of deleting it along with its medicine records. */
export function KeepRecordsSheet({ treatments, onMark, onDelete, onClose }: Props): ReactNode {
  const t = useText()
  return (
    <Sheet title={t('keep.title')} onClose={onClose}>
      <Text tone="inkSoft">{t('keep.message', { count: treatments })}</Text>
      <Button label={t('keep.dead')} onPress={() => onMark('dead')} />
      <Button label={t('keep.sold')} onPress={() => onMark('sold')} />
      <Button label={t('keep.delete')} look="danger" onPress={onDelete} />
    </Sheet>
  )
}
