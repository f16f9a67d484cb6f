import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { withMarks, withoutPhoto, withTypedTotal } from '@broodbook/domain/varroa'
import { range } from 'es-toolkit'
import { afterAll, expect, it } from 'vitest'
import { countFields, countValues } from '@/features/varroa/countValues'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

const marksOf = (mites) => range(mites).map((mite) => ({ x: mite / mites, y: 0.5 }))
const photoBy = async (phone, mites) => ({ key: await phone.takePhoto(), marks: marksOf(mites) })

/** A week's board that both phones hold. */
async function shareCount(marked, total) {
  const world = await twoPhones(server)
  const { home, h1 } = world
  const tally = withTypedTotal(marked ? [await photoBy(home, marked)] : [], total)
  const values = { ...countValues(h1.id), ...tally, days: 7 }
  const count = await home.add('varroaCount', countFields(values, DEFAULT_PREFERENCES))
  await world.syncBoth()

  function edit(phone, change) {
    const form = countValues(h1.id, count)
    const edited = { ...form, ...change(form, form.photos[0]) }
    return phone.write((writer) =>
      writer.edit('varroaCount', count, countFields(edited, DEFAULT_PREFERENCES, count)),
    )
  }
  async function addPhoto(phone, mites) {
    const photo = await photoBy(phone, mites)
    await edit(phone, (form) => withMarks(form, [...form.photos, photo]))
  }
  return { ...world, id: count.id, count, edit, addPhoto }
}

it.each([
  ['10 marks', 10, 10, 22],
  ['42 typed over 22 marks', 22, 42, 54],
])(
  'totals %s after two phones add photos of 5 and 7 mites',
  async (_case, marked, typed, total) => {
    const { yard, home, id, addPhoto, syncBoth } = await shareCount(marked, typed)
    await addPhoto(home, 5)
    await addPhoto(yard, 7)

    await syncBoth()

    const expected = { finalCount: total, perDay: total / 7, severity: 'moderate' }
    expect(await home.find('varroaCount', id)).toMatchObject(expected)
    expect(await yard.find('varroaCount', id)).toMatchObject(expected)
  },
)

it.each([
  ['4 of 10 marks', (form, photo) => withMarks(form, [{ ...photo, marks: marksOf(6) }]), 13],
  [
    'the photo, which leaves its 10 in the total',
    (form, photo) => withoutPhoto(form, photo, true),
    17,
  ],
])('totals a photo of 7 mites after another phone removed %s', async (_case, change, total) => {
  const { yard, home, id, edit, addPhoto, syncBoth } = await shareCount(10, 10)
  await edit(home, change)
  await addPhoto(yard, 7)

  await syncBoth()

  expect((await home.find('varroaCount', id)).finalCount).toBe(total)
})

it('counts once a photo that arrives while the form is open', async () => {
  const { yard, home, id, addPhoto, syncBoth } = await shareCount(10, 10)
  await addPhoto(home, 5)
  await syncBoth()

  await addPhoto(yard, 7)
  await syncBoth()

  expect((await home.find('varroaCount', id)).finalCount).toBe(22)
})

it('adds nothing to the total that release 1.0 sends with its marks', async () => {
  const { keeper, home, id, count } = await shareCount(10, 10)
  const photos = { photoKey: count.photoKey, morePhotoKeys: [], detectedCount: null }
  const figures = { finalCount: 14, days: 7, perDay: 2, severity: 'low' }
  const fields = { ...photos, points: marksOf(14), ...figures }

  await keeper.sync([{ type: 'varroaCount', id, updatedAt: new Date().toISOString(), fields }])
  await home.sync()

  expect((await home.find('varroaCount', id)).finalCount).toBe(14)
})
