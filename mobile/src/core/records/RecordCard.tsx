import type { RecordRef } from '@broodbook/domain/records'
import type { LucideIcon } from 'lucide-react-native'
import { createContext, use, type ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import {
  Card,
  Cells,
  Chip,
  Column,
  IconTile,
  Row,
  Text,
  useHasRoomForIcons,
  type Cell,
  type ChipProps,
} from '@/core/ui'
import { SyncChip, useSyncMark } from './SyncChip'

interface Props {
  record: RecordRef
  icon: LucideIcon
  title: string
  /** An instant or a day. */
  when: string
  summary?: string
  cells?: Cell[]
  note?: string
  chips?: ChipProps[]
  /** Drawn between the note and the chips. */
  children?: ReactNode
}

/** Around the cards of a preview. They cannot be opened, so they show more of their note. */
export const NotYetSaved = createContext(false)

/** A record in a list. A tap opens it. */
export function RecordCard({
  record,
  icon,
  title,
  when,
  summary,
  cells = [],
  note,
  chips = [],
  children,
}: Props): ReactNode {
  const format = useFormats()
  const isPreview = use(NotYetSaved)
  const hasRoom = useHasRoomForIcons()
  const unsent = useSyncMark(record.id)
  return (
    <Card onPress={isPreview ? undefined : () => openRecord(record)}>
      <Row gap="m">
        {hasRoom && <IconTile icon={icon} />}
        <Column gap="hair" grow>
          <Row justify="space-between" gap="hair" wrap>
            <Text kind="strong">{title}</Text>
            <Text kind="small" tone="inkQuiet">
              {format.day(when)}
            </Text>
          </Row>
          {summary ? (
            <Text kind="small" tone="inkSoft">
              {summary}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Cells cells={cells} />
      {note ? (
        <Text kind="small" numberOfLines={isPreview ? 10 : 3}>
          {note}
        </Text>
      ) : null}
      {children}
      {(chips.length > 0 || unsent) && (
        <Row gap="xs" wrap>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
          <SyncChip id={record.id} />
        </Row>
      )}
    </Card>
  )
}
