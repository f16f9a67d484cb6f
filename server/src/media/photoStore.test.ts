import { randomUUID } from 'node:crypto'
import { bucketIfNamed } from '@broodbook/dev/testing/bucket'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { range } from 'es-toolkit'
import pLimit from 'p-limit'
import { afterAll, expect, it } from 'vitest'

const server = await startServer(await bucketIfNamed())
afterAll(server.stop)
const { photoStore } = server.services

it('removes all of one owner’s photos and none of another’s', async () => {
  const [leaving, staying, key] = [randomUUID(), randomUUID(), randomUUID()]
  for (const owner of [leaving, staying]) await photoStore.put(owner, key, Buffer.from(owner))

  await photoStore.removeAll(leaving)

  expect(await photoStore.get(leaving, key)).toBeNull()
  expect(await photoStore.get(staying, key)).toEqual(Buffer.from(staying))
})

it('takes the removal of a photo that is gone already', async () => {
  await expect(photoStore.remove(randomUUID(), randomUUID())).resolves.toBeUndefined()
})

it('has removed an account’s 1,001 photos, more than one listing holds, when its deletion answers', async () => {
  const { id, http } = await newKeeper(server)
  const keys = range(1001).map(() => randomUUID())
  const someAtOnce = pLimit(20)
  await Promise.all(keys.map((key) => someAtOnce(photoStore.put, id, key, Buffer.from(key))))

  expect((await http.delete('/account')).status).toBe(204)

  const left = await Promise.all(keys.map((key) => someAtOnce(photoStore.get, id, key)))
  expect(left.filter(Boolean)).toEqual([])
})
