import { randomUUID } from 'node:crypto'
import type { DevicesReply } from '@broodbook/domain/devices'
import type { Change } from '@broodbook/domain/sync'
import { deletionOf } from '../changes'
import { newKeeper, type Keeper } from '../keeper'
import { creation } from '../records'
import type { TestServer } from '../server'
import { picture, upload } from './photos'

/** A record of every type. All of them, and their photo, have the one id. */
export function oneOfEach(id: string, words: string): Change[] {
  return [
    creation('apiary', { id, name: words, lat: 52.09071, lon: 5.12142 }),
    creation('hive', { id, apiaryId: id, name: words }),
    creation('queen', { id, hiveId: id }),
    creation('queenObservation', { id, queenId: id, text: words }),
    creation('inspection', { id, hiveId: id, note: words, photoKeys: [id] }),
    creation('event', { id, hiveId: id, note: words }),
    creation('boxChange', { id, hiveId: id, note: words }),
    creation('varroaCount', { id, hiveId: id }),
    creation('miteWash', { id, hiveId: id, note: words }),
    creation('honeyLot', { id, note: words }),
    creation('honeyTake', { id, hiveId: id, lotId: id, note: words }),
    creation('apiaryNote', { id, apiaryId: id, note: words }),
    creation('weighing', { id, hiveId: id, note: words }),
    creation('queenPlan', { id, hiveId: id }),
    creation('task', { id, hiveId: id, title: words }),
    creation('chatMessage', { id, text: words }),
  ]
}

/** An account with records of every type, a deleted one, a photo, and a scale with readings. */
export async function busyKeeper(
  server: TestServer,
  words = 'North Field',
): Promise<Keeper & { recordId: string; deviceId: string }> {
  const keeper = await newKeeper(server)
  const { email, password, http } = keeper
  const recordId = randomUUID()
  const dropped = creation('apiary')
  await keeper.sync([...oneOfEach(recordId, words), dropped])
  await http.post('/sync', { sender: randomUUID(), changes: [deletionOf(dropped)] })
  await upload(keeper, picture(), recordId)

  const linked = await http.post<DevicesReply>('/devices/link', { email, password })
  const deviceId = linked.data.devices[0]?.id ?? ''
  await http.put(`/devices/${deviceId}/hive`, { hiveId: recordId })
  await http.get(`/devices/${deviceId}/readings`)
  return { ...keeper, recordId, deviceId }
}
