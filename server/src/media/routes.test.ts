import { randomUUID } from 'node:crypto'
import { picture, upload } from '@broodbook/dev/testing/api/photos'
import { bucketIfNamed } from '@broodbook/dev/testing/bucket'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import sharp, { type Sharp } from 'sharp'
import { afterAll, expect, it } from 'vitest'

const server = await startServer(await bucketIfNamed())
afterAll(server.stop)
const keeper = await newKeeper(server)

async function keptAs(photo: Sharp) {
  const { key } = (await upload(keeper, photo)).data
  const { data } = await keeper.http.get(`/media/${key}`, { responseType: 'arraybuffer' })
  return sharp(data).metadata()
}

it('shrinks a photo to 2,000 pixels on its longer side', async () => {
  expect(await keptAs(picture(4000, 3000))).toMatchObject({ width: 2000, height: 1500 })
})

it('keeps a small PNG at its size, as a JPEG', async () => {
  expect(await keptAs(picture(64, 48).png())).toMatchObject({ format: 'jpeg', width: 64 })
})

it('turns a photo upright', async () => {
  const onItsSide = picture(64, 48).withMetadata({ orientation: 6 })

  expect(await keptAs(onItsSide)).toMatchObject({ width: 48, height: 64 })
})

it('strips a photo’s position', async () => {
  const located = picture().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 5/1 26/1' },
  })

  expect((await keptAs(located)).exif).toBeUndefined()
})

it('makes no copy when an upload is repeated', async () => {
  const repeater = await newKeeper(server)
  const key = randomUUID()

  await Promise.all([
    upload(repeater, picture(), key),
    upload(repeater, picture(), key.toUpperCase()),
  ])

  const { query } = server.services.database
  expect(await query('select key from photos where owner_id = $1', [repeater.id])).toEqual([
    { key },
  ])
})

it('takes one key in two accounts for two photos', async () => {
  const { key } = (await upload(keeper, picture(64, 48))).data

  await upload(await newKeeper(server), picture(10, 10), key)

  const { data } = await keeper.http.get(`/media/${key}`, { responseType: 'arraybuffer' })
  expect((await sharp(data).metadata()).width).toBe(64)
})

it('answers 404 for a photo that has not arrived', async () => {
  expect((await keeper.http.get(`/media/${randomUUID()}`)).status).toBe(404)
})

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('Queen seen')],
  [
    'a drawing in SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['half a JPEG', (await picture(800, 600).toBuffer()).subarray(0, 1500)],
])('refuses %s', async (_what, file) => {
  const { status, data } = await upload(keeper, file)

  expect([status, data.fields]).toEqual([422, { file: 'not_a_photo' }])
})

it('refuses a key that is a path', async () => {
  expect((await upload(keeper, picture(), '../beside')).data.fields).toEqual({ key: 'invalid' })
})

it.each([
  ['no form', 'application/json', '{}'],
  ['a form with no boundary', 'multipart/form-data', 'key'],
  [
    'a form that breaks off',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf',
  ],
])('refuses %s', async (_what, type, body) => {
  const { status } = await keeper.http.post('/media', body, { headers: { 'content-type': type } })

  expect(status).toBe(422)
})

it.each([
  ['15 MiB', Buffer.alloc(15 * 1024 * 1024 + 1)],
  ['50 megapixels', picture(10_000, 5001)],
])('refuses a photo above %s as too large', async (_limit, file) => {
  const { status, data } = await upload(keeper, file)

  expect([status, data.code]).toEqual([413, 'too_large'])
})

it('tells a phone’s HTTP cache not to keep a photo', async () => {
  const { key } = (await upload(keeper, picture())).data

  expect((await keeper.http.get(`/media/${key}`)).headers['cache-control']).toBe('no-store')
})

it('decodes one photo at a time, however many arrive together', async () => {
  const keepers = [keeper, keeper, await newKeeper(server), await newKeeper(server)]
  const photo = await picture(3000, 2000).jpeg({ progressive: true }).toBuffer()
  const atOnce: number[] = []
  sharp.queue.on('change', () => {
    const { queue, process } = sharp.counters()
    atOnce.push(queue + process)
  })

  await Promise.all(keepers.map((uploader) => upload(uploader, photo)))

  expect(Math.max(...atOnce)).toBe(1)
})
