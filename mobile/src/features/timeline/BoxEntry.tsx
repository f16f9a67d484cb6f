import { BOX_KINDS, changeIn, describeBoxes, type BoxStep } from '@broodbook/domain/boxes'
import type { BoxChange } from '@broodbook/domain/records'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import Layers from 'lucide-react-native/icons/layers'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { RecordCard } from '@/core/records'
import { usePreferences } from '@/core/session'

export function BoxEntry({ change, boxes }: { change: BoxChange; boxes: BoxStep }): ReactNode {
  const term = useTerms()
  const { locale } = usePreferences()
  const cells = BOX_KINDS.filter((kind) => boxes.after[kind] !== null).map((kind) => ({
    label: term(`figure.${kind}`),
    text: String(boxes.after[kind]),
    change: changeIn(boxes, kind),
  }))
  return (
    <RecordCard
      record={{ type: 'boxChange', id: change.id }}
      icon={Layers}
      title={upperFirst(describeBoxes(change, locale)) || term('record.boxChange')}
      when={change.at}
      cells={cells}
      note={change.note}
    />
  )
}
