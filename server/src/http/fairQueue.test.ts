import { setImmediate as settle } from 'node:timers/promises'
import { expect, it, vi } from 'vitest'
import { fairQueue } from './fairQueue'

const endless = () => new Promise<never>(() => {})

it('runs only as many jobs at once as it may', async () => {
  const enqueue = fairQueue({ running: 2, perAccount: 9, total: 9 })
  const job = vi.fn(endless)

  for (const owner of ['ana', 'ben', 'cleo']) enqueue(owner, job)
  await settle()

  expect(job).toHaveBeenCalledTimes(2)
})

it("lets one keeper's photo pass another's pile", async () => {
  const enqueue = fairQueue({ running: 1, perAccount: 9, total: 9 })
  const served: string[] = []

  await Promise.all(
    ['ana', 'ana', 'ana', 'ben'].map((owner) => enqueue(owner, async () => served.push(owner))),
  )

  expect(served).toEqual(['ana', 'ben', 'ana', 'ana'])
})

it('answers 429 to an account with too many jobs waiting', async () => {
  const enqueue = fairQueue({ running: 1, perAccount: 1, total: 9 })
  enqueue('ana', endless)

  await expect(enqueue('ana', endless)).rejects.toMatchObject({ status: 429 })
})

it('answers 503 when the whole queue is full', async () => {
  const enqueue = fairQueue({ running: 1, perAccount: 9, total: 1 })
  enqueue('ana', endless)

  await expect(enqueue('ben', endless)).rejects.toMatchObject({ status: 503, code: 'busy' })
})

it('frees the place of a job that failed', async () => {
  const enqueue = fairQueue({ running: 1, perAccount: 1, total: 1 })
  await expect(enqueue('ana', () => Promise.reject(new Error('torn')))).rejects.toThrow('torn')

  expect(await enqueue('ana', async () => 'counted')).toBe('counted')
})
