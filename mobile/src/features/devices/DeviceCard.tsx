import { isSilent } from '@broodbook/domain/devices'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Thermometer from 'lucide-react-native/icons/thermometer'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Weight from 'lucide-react-native/icons/weight'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useNow } from '@/core/time'
import { Card, Chip, Column, Icon, IconTile, Row, Text } from '@/core/ui'
import { readsEmpty, type StoredDevice } from './deviceList'
import { useText } from './useText'

const BADGES = {
  calibrated: { status: 'good', icon: Check },
  needed: { status: 'attention', icon: TriangleAlert },
  unknown: {},
} as const

export function needsKeeper(device: StoredDevice, now: Date): boolean {
  return device.calibration === 'needed' || readsEmpty(device) || isSilent(device, now)
}

export function DeviceCard({
  device,
  children,
}: {
  device: StoredDevice
  children?: ReactNode
}): ReactNode {
  const t = useText()
  const formats = useFormats()
  const now = useNow()
  const { id, name, kind, calibration, lastReadingAt } = device
  const isScale = kind === 'scale'
  const silent = isSilent(device, now)

  return (
    <Card attention={needsKeeper(device, now)} onPress={() => router.navigate(routes.device(id))}>
      <Row gap="m">
        <Row gap="m" align="flex-start" grow>
          <IconTile icon={isScale ? Weight : Thermometer} />
          <Column gap="xs" grow>
            <Column gap="hair">
              <Text kind="strong">{name}</Text>
              <Text kind="small" tone="inkQuiet">
                {lastReadingAt
                  ? t('lastReading', { age: formats.ago(lastReadingAt, now) })
                  : t('noReading')}
              </Text>
            </Column>
            {children}
            {(isScale || silent) && (
              <Row gap="xs" wrap>
                {isScale && (
                  <Chip {...BADGES[calibration]} label={t(`calibration.${calibration}`)} />
                )}
                {readsEmpty(device) && (
                  <Chip status="attention" icon={TriangleAlert} label={t('empty.mark')} />
                )}
                {silent && <Chip status="attention" icon={WifiOff} label={t('silent')} />}
              </Row>
            )}
          </Column>
        </Row>
        <Icon of={ChevronRight} tone="inkQuiet" />
      </Row>
    </Card>
  )
}
