import { fromCelsius } from '@broodbook/domain/units'
import { endOfHour } from 'date-fns/endOfHour'
import { Fragment, type ReactNode } from 'react'
import { TimeChart, type TimePoint } from '@/core/charts'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useNow } from '@/core/time'
import { Text } from '@/core/ui'
import { ChartCard } from './ChartCard'
import type { Monitoring } from './monitoring'
import { converted, pointsOf } from './points'
import { useText } from './useText'

/** Each device has charts of its own, since one may hang in the brood nest and another outside. */
export function ClimateCards({ since, sources }: Monitoring): ReactNode {
  const t = useText()
  const formats = useFormats()
  const { unitTemp } = usePreferences()

  return sources.map(({ device, readings }) => (
    <Fragment key={device.id}>
      <SensorCard
        title={t('tempC')}
        deviceName={device.name}
        since={since}
        points={converted(pointsOf(readings, 'tempC'), (celsius) => fromCelsius(celsius, unitTemp))}
        formatValue={(degrees) => `${formats.number(degrees)} °${unitTemp}`}
      />
      <SensorCard
        title={t('humidityPct')}
        deviceName={device.name}
        since={since}
        points={pointsOf(readings, 'humidityPct')}
        formatValue={formats.percent}
      />
    </Fragment>
  ))
}

interface Props {
  title: string
  deviceName: string
  since: string
  points: TimePoint[]
  formatValue(value: number): string
}

function SensorCard({ title, deviceName, since, points, formatValue }: Props): ReactNode {
  const now = useNow()
  const last = points.at(-1)
  if (!last) return null
  return (
    <ChartCard
      title={title}
      badge={
        <Text kind="caption" tone="inkQuiet">
          {deviceName}
        </Text>
      }
      latest={{ text: formatValue(last.value), at: last.at }}
    >
      <TimeChart
        title={title}
        from={new Date(since)}
        to={endOfHour(now)}
        series={[{ label: deviceName, look: 'line', points }]}
        formatValue={formatValue}
      />
    </ChartCard>
  )
}
