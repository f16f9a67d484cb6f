import { photoPath } from '@broodbook/domain/archive'
import { AxiosError, type AxiosAdapter } from 'axios'
import { unzipSync } from 'fflate'
import { afterAll, expect, it } from 'vitest'
import { createApi } from '@/core/api'
import { fetchAllPhotos } from '@/core/photos/fetchPhotos'
import { liveQueriesOn } from '@/core/session/liveQueries'
import { overHttp } from '../faults/adapters'
import { twoPhones, type TwoPhones } from '../faults/phones'
import { startServer } from '../testing/server'
import { exportZip } from './zips'

const server = await startServer()
afterAll(() => server.stop())

const ignore = () => undefined

/** The paths in the zip that the phone at home exports, once it has fetched what it can. */
async function exportedAtHome({ home, keeper }: TwoPhones, adapter = overHttp) {
  const { signal } = new AbortController()
  const signedIn = { token: keeper.token, signal, onUnauthorized: ignore }
  const api = createApi({ url: server.url, adapter }, signedIn)
  const queries = liveQueriesOn(home, ignore)
  await fetchAllPhotos({ api, queries, journal: home, photos: home.photos }, ignore, signal)
  return Object.keys(unzipSync(await exportZip(home, home.photos)))
}

it('exports another phone’s photo that is not among the newest hundred', async () => {
  const world = await twoPhones(server)
  const { yard, home, h1, syncBoth } = world
  const newest = await Promise.all(Array.from({ length: 100 }, home.takePhoto))
  const oldest = await yard.takePhoto()
  await yard.add('inspection', { hiveId: h1.id, photoKeys: [oldest] })
  await syncBoth()
  await home.add('inspection', { hiveId: h1.id, photoKeys: newest })

  expect(await exportedAtHome(world)).toContain(photoPath(oldest))
})

it('fetches the photos behind one that the server cannot read', async () => {
  const world = await twoPhones(server)
  const { yard, h1, syncBoth } = world
  const [broken, sound] = [await yard.takePhoto(), await yard.takePhoto()]
  await yard.add('inspection', { hiveId: h1.id, photoKeys: [broken, sound] })
  await syncBoth()
  const failingOnOne: AxiosAdapter = async (config) => {
    const reply = await overHttp(config)
    if (!config.url?.endsWith(broken)) return reply
    const data = Buffer.from(JSON.stringify({ code: 'internal', message: 'Failed' }))
    throw new AxiosError('Failed', undefined, config, undefined, { ...reply, status: 500, data })
  }

  const paths = await exportedAtHome(world, failingOnOne)

  expect(paths.filter((path) => path.endsWith('.jpg'))).toEqual([photoPath(sound)])
})
