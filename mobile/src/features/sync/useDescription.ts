import { describeBoxes } from '@broodbook/domain/boxes'
import { feedAmountText } from '@broodbook/domain/feeding'
import { describeTake } from '@broodbook/domain/honey'
import { describeFindings } from '@broodbook/domain/inspections'
import type { Fields, RecordType } from '@broodbook/domain/records'
import type { LucideIcon } from 'lucide-react-native'
import Bug from 'lucide-react-native/icons/bug'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Crown from 'lucide-react-native/icons/crown'
import Eye from 'lucide-react-native/icons/eye'
import Layers from 'lucide-react-native/icons/layers'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MapPin from 'lucide-react-native/icons/map-pin'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Weight from 'lucide-react-native/icons/weight'
import { EVENT_ICONS } from '@/core/events'
import { useFormats, useTerms } from '@/core/i18n'
import type { Failure } from '@/core/journal'
import { usePreferences } from '@/core/session'
import { HiveIcon } from '@/core/ui'
import { useText } from './useText'

/** Enough for a keeper to recognise a record that no other screen may show. */
export interface Description {
  icon: LucideIcon
  title: string
  when?: string
  summary?: string | null
  note?: string
}

type AnyRecord = { [T in RecordType]: { type: T; fields: Fields<T> } }[RecordType]

export function useDescription(failure: Pick<Failure, 'type' | 'fields'>): Description {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const preferences = usePreferences()
  const { type, fields } = failure as AnyRecord
  const title = term(`record.${type}`)

  switch (type) {
    case 'apiary':
      return { icon: MapPin, title, summary: fields.name, note: fields.notes }
    case 'hive':
      return { icon: HiveIcon, title, summary: fields.name, note: fields.flagNote }
    case 'queen':
      return { icon: Crown, title: `${title} ${fields.year}`, when: fields.startedOn }
    case 'queenObservation':
      return { icon: Eye, title, when: fields.date, note: fields.text }
    case 'inspection': {
      const summary = describeFindings(fields, preferences)
      return { icon: ClipboardCheck, title, when: fields.at, summary, note: fields.note }
    }
    case 'event': {
      const { kind, at, note } = fields
      const honey = fields.honeyKg === null ? null : format.typedWeight(fields.honeyKg)
      const summary =
        kind === 'feeding' ? feedAmountText(fields, format) : (honey ?? fields.product)
      return { icon: EVENT_ICONS[kind], title: term(`eventKind.${kind}`), when: at, summary, note }
    }
    case 'boxChange':
      return {
        icon: Layers,
        title,
        when: fields.at,
        summary: describeBoxes(fields, preferences.locale),
        note: fields.note,
      }
    case 'varroaCount':
      return {
        icon: Bug,
        title,
        when: fields.at,
        summary: t('mites', { count: fields.finalCount }),
      }
    case 'miteWash': {
      const summary = t('mites', { count: fields.mites })
      return { icon: Bug, title, when: fields.at, summary, note: fields.note }
    }
    case 'honeyLot': {
      const { extractedOn, lotNumber, note } = fields
      return { icon: EVENT_ICONS.harvest, title, when: extractedOn, summary: lotNumber, note }
    }
    case 'honeyTake':
      return {
        icon: EVENT_ICONS.harvest,
        title,
        when: fields.at,
        summary: describeTake(fields, preferences.locale),
        note: fields.note,
      }
    case 'apiaryNote':
      return { icon: EVENT_ICONS.note, title, when: fields.at, note: fields.note }
    case 'weighing': {
      const summary = format.typedWeight(fields.weightKg)
      return { icon: Weight, title, when: fields.at, summary, note: fields.note }
    }
    case 'queenPlan':
      return { icon: Crown, title, when: fields.at, summary: term(`leftWith.${fields.leftWith}`) }
    case 'task':
      return {
        icon: ListChecks,
        title,
        when: fields.dueAt,
        summary: fields.title,
        note: fields.note,
      }
    case 'chatMessage':
      return { icon: MessageCircle, title, when: fields.at, note: fields.text }
  }
}
