import { isOld } from '@broodbook/domain/devices'
import Thermometer from 'lucide-react-native/icons/thermometer'
import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { useFormats } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { useNow } from '@/core/time'
import { Chip, Row, Text } from '@/core/ui'
import { readLatest } from './latest'
import { useText } from './useText'

/** The end of a hive's row. All rows share one query. */
export function HiveReadings({ hive }: { hive: HiveView }): ReactNode {
  const t = useText()
  const formats = useFormats()
  const now = useNow()
  const { data } = useJournalQuery(['latest readings'], readLatest, {
    select: ({ weights, temperatures, emptyScales }) => ({
      isScaleEmpty: emptyScales.has(hive.id),
      weight: weights.get(hive.id),
      temperature: temperatures.get(hive.id),
    }),
  })
  const { weight, temperature, isScaleEmpty } = data ?? {}

  // The row says already how old its last inspection is.
  const aged = (text: string, at: string): string =>
    isOld(at, now) && at !== hive.lastInspectionAt ? `${text} · ${formats.ago(at, now)}` : text

  return (
    <Row wrap>
      {temperature && (
        <Chip
          icon={Thermometer}
          label={aged(formats.temperature(temperature.value), temperature.at)}
        />
      )}
      {isScaleEmpty && <Chip status="attention" label={t('empty.mark')} />}
      {weight && !isScaleEmpty && (
        <Text kind="small" tone="inkSoft">
          {aged(formats.weight(weight.value), weight.at)}
        </Text>
      )}
    </Row>
  )
}
