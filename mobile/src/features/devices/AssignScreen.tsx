import { stayBefore, TAKE_OFF, type Move } from '@broodbook/domain/devices'
import { isLiving, sortByName } from '@broodbook/domain/hives'
import { field } from '@broodbook/domain/records'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { asyncNoop } from 'es-toolkit/function/asyncNoop'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'
import { ServerError } from '@/core/api'
import { readHiveSummaries, type HiveSummary } from '@/core/data'
import { FormScreen, PickerField, useLeaveGuard, useSchemaForm, type Option } from '@/core/forms'
import { HivePicker } from '@/core/hives'
import { useTerms } from '@/core/i18n'
import { InvalidFields } from '@/core/journal'
import { goBack } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount, useJournalSnapshot } from '@/core/session'
import { Button, Card, Loaded, Text, ToggleRow, useAction } from '@/core/ui'
import { assign } from './actions'
import { findDevice, readStays, type PlacedDevice, type Stay } from './deviceList'
import { useText } from './useText'

const schema = z.object({ hiveId: field.id })

export function AssignScreen({ deviceId }: { deviceId: string }): ReactNode {
  const query = useJournalSnapshot([deviceId], async (db) => {
    const device = await findDevice(db, deviceId)
    const hives = await readHiveSummaries(db)
    return (
      device && {
        device,
        stays: await readStays(db, deviceId),
        hives: hives.filter(({ id, status }) => isLiving(status) || id === device.hiveId),
      }
    )
  })
  return <Loaded query={query}>{(loaded) => <AssignForm {...loaded} />}</Loaded>
}

function toOptions(named: { id: string; name: string }[]): Option<string>[] {
  return sortByName(uniqBy(named, ({ id }) => id)).map(({ id, name }) => ({
    value: id,
    label: name,
  }))
}

interface Props {
  device: PlacedDevice
  stays: Stay[]
  hives: HiveSummary[]
}

function AssignForm({ device, stays, hives }: Props): ReactNode {
  const t = useText()
  const terms = useTerms()
  const account = useAccount()
  const { haptic } = useServices()
  const apiaries = toOptions(hives.map((hive) => ({ id: hive.apiaryId, name: hive.apiaryName })))
  const initial = {
    apiaryId: device.apiary?.id ?? apiaries[0]?.value ?? null,
    hiveId: device.hive?.id ?? null,
  }
  const form = useSchemaForm({ schema, initial, messages: { not_synced: t('assign.notSynced') } })
  const left = form.values.hiveId ? stayBefore(stays, form.values.hiveId) : undefined
  const [mistaken, setMistaken] = useState<Stay>()
  const takeReadingsFrom = left && left === mistaken ? left.hiveId : null
  const isEdited = form.values.hiveId !== initial.hiveId || takeReadingsFrom !== null
  const liftGuard = useLeaveGuard(isEdited, asyncNoop)

  async function move(to: Move): Promise<void> {
    await assign(account, device.id, to)
    haptic()
    liftGuard()
    goBack()
  }
  function explainUnknownHive(error: unknown): never {
    if (!(error instanceof ServerError && error.status === 404)) throw error
    account.sync.request()
    throw new InvalidFields({ hiveId: 'not_synced' })
  }
  const save = useAction(() =>
    form.submit(({ hiveId }) => move({ hiveId, takeReadingsFrom }).catch(explainUnknownHive)),
  )
  const takeOff = useAction(() => move(TAKE_OFF))

  return (
    <FormScreen
      title={device.name}
      subtitle={t(`kind.${device.kind}`)}
      editor={{ saving: save.busy, save: save.run }}
    >
      {apiaries.length > 1 && (
        <PickerField
          label={terms('record.apiary')}
          options={apiaries}
          value={form.values.apiaryId}
          onChange={(apiaryId) => form.setValues({ apiaryId, hiveId: null })}
        />
      )}
      <HivePicker
        label={terms('record.hive')}
        options={toOptions(hives.filter(({ apiaryId }) => apiaryId === form.values.apiaryId))}
        {...form.bind('hiveId')}
      />
      <Text kind="small" tone="inkQuiet">
        {t(hives.length > 0 ? 'assign.rule' : 'assign.noHives')}
      </Text>
      {left && (
        <Card flush>
          <ToggleRow
            title={t('assign.takeAlong')}
            detail={
              left.hiveName ? t('assign.neverOn', { hive: left.hiveName }) : t('assign.fromDeleted')
            }
            value={takeReadingsFrom !== null}
            onChange={(isOn) => setMistaken(isOn ? left : undefined)}
          />
        </Card>
      )}
      {device.hive && (
        <Button
          label={t('assign.takeOff', { hive: device.hive.name })}
          look="secondary"
          busy={takeOff.busy}
          onPress={takeOff.run}
        />
      )}
    </FormScreen>
  )
}
