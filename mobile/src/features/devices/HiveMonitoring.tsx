import { keepPreviousData } from '@tanstack/react-query'
import { startOfHour } from 'date-fns/startOfHour'
import { subDays } from 'date-fns/subDays'
import { partition } from 'es-toolkit/array/partition'
import { router } from 'expo-router'
import Link from 'lucide-react-native/icons/link'
import { useState, type ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { useNow } from '@/core/time'
import { Card, Column, Contained, Loaded, MenuRow, Pill, Row, Spinner } from '@/core/ui'
import { ClimateCards } from './ClimateCards'
import { DeviceCard, needsKeeper } from './DeviceCard'
import { readDevicesOn, type StoredDevice } from './deviceList'
import { readMonitoring } from './monitoring'
import { PollNotice } from './PollNotice'
import { usePoll } from './usePoll'
import { useText } from './useText'
import { WeightCard } from './WeightCard'

const PERIODS = [7, 30, 90]

interface Props {
  hiveId: string
  /** What the keeper's own records show. It comes first for a hive with no device. */
  findings: ReactNode
}

export function HiveMonitoring({ hiveId, findings }: Props): ReactNode {
  const query = useJournalQuery(['devices on', hiveId], (db) => readDevicesOn(db, hiveId))
  return (
    <Loaded query={query}>
      {(devices) => <Monitor hiveId={hiveId} findings={findings} devices={devices} />}
    </Loaded>
  )
}

function Monitor({ hiveId, findings, devices }: Props & { devices: StoredDevice[] }): ReactNode {
  const t = useText()
  const now = useNow()
  const { isPending } = usePoll()
  const hasDevices = devices.length > 0
  const [troubled, working] = partition(devices, (device) => needsKeeper(device, now))
  const cardOf = (device: StoredDevice): ReactNode => <DeviceCard key={device.id} device={device} />

  return (
    <Column>
      {hasDevices ? <PollNotice /> : findings}
      {troubled.map(cardOf)}
      <Contained>
        <Charts hiveId={hiveId} hasDevices={hasDevices} />
      </Contained>
      {hasDevices && isPending && <Spinner />}
      {working.map(cardOf)}
      {hasDevices && findings}
      {!hasDevices && (
        <Card flush>
          <MenuRow
            icon={Link}
            title={t('addDevice')}
            detail={t('orWeigh')}
            onPress={() => router.navigate(routes.devices)}
          />
        </Card>
      )}
    </Column>
  )
}

function Charts({ hiveId, hasDevices }: { hiveId: string; hasDevices: boolean }): ReactNode {
  const t = useText()
  const [chosenDays, setDays] = useState<number>()
  // A week holds at most one inspection, which makes no chart.
  const days = chosenDays ?? (hasDevices ? 7 : 90)
  const now = useNow()
  const since = startOfHour(subDays(now, days)).toISOString()
  const query = useJournalQuery(
    ['monitoring', hiveId, since],
    (db) => readMonitoring(db, hiveId, since),
    {
      placeholderData: keepPreviousData,
    },
  )
  return (
    <Loaded query={query}>
      {(monitoring) => {
        const isEmpty =
          monitoring.sources.length === 0 && !monitoring.latest && monitoring.byHand.length === 0
        if (isEmpty && chosenDays === undefined) return null
        return (
          <>
            <Row gap="xs" role="tablist" wrap>
              {PERIODS.map((count) => (
                <Column key={count} style={{ flexGrow: 1 }}>
                  <Pill
                    role="tab"
                    label={t('days', { count })}
                    selected={count === days}
                    onPress={() => setDays(count)}
                  />
                </Column>
              ))}
            </Row>
            <WeightCard {...monitoring} />
            <ClimateCards {...monitoring} />
          </>
        )
      }}
    </Loaded>
  )
}
