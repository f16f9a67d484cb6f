import { randomUUID } from 'node:crypto'
import { bucketIfNamed } from '@broodbook/dev/testing/bucket'
import { startServer } from '@broodbook/dev/testing/server'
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
