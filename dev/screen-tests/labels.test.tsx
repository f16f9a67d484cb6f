import { randomUUID } from 'node:crypto'
import { idIn, lineageOf } from '@broodbook/domain/archive'
import { labelCode } from '@/features/labels/labelCode'
import { expectShown, launch, phoneWithHive, phoneWithYard, tap } from './support'

async function print(name, paper) {
  const { phone, apiary } = await phoneWithYard([name])
  await launch(phone, `/apiary/${apiary.id}/labels`)
  await tap(`Paper: ${paper}`)
  await tap('Print 1 label')
  return phone.printer.printed[0]
}

async function scan(phone, code) {
  await launch(phone)
  await tap('Scan a label')
  await phone.scanner.show(code)
}

it('prints on Letter paper when asked', async () => {
  expect(await print('H1', 'Letter')).toMatchObject({ width: 612, height: 792 })
})

it('prints a hive’s name as it was typed', async () => {
  expect((await print('<b>Bee & Co', 'A4')).html).toContain('&lt;b&gt;Bee &amp; Co')
})

it.each([
  [false, [12, 1]],
  [true, [12, 0, 1]],
])('leaves the backs blank if the printer uses both sides: %s', async (printsBothSides, counts) => {
  const { phone, apiary } = await phoneWithYard(Array.from({ length: 13 }, (_, n) => `H${n}`))
  phone.printer.printsBothSides = printsBothSides
  await launch(phone, `/apiary/${apiary.id}/labels`)

  await tap('Print 13 labels')

  const pages = phone.printer.printed[0].html.split('<section>').slice(1)
  expect(pages.map((page) => page.split('<svg').length - 1)).toEqual(counts)
})

it('opens the hive whose label is scanned', async () => {
  const { phone, hive } = await phoneWithHive()

  await scan(phone, labelCode(hive.id))

  await expectShown('North Field · Dadant')
})

it('opens a hive restored from an archive by its old label', async () => {
  const { phone, apiary } = await phoneWithHive()
  const oldId = randomUUID()
  await phone.add('hive', {
    id: idIn(lineageOf(oldId), randomUUID()),
    apiaryId: apiary.id,
    name: 'Restored',
  })

  await scan(phone, labelCode(oldId))

  await expectShown('Restored')
})

it.each([
  ['https://example.org', 'This is not a Broodbook label.'],
  [labelCode('00000000-0000-4000-8000-000000000001'), /^This label’s hive is not in your journal/],
])('says why %s opens nothing', async (code, message) => {
  await scan((await phoneWithHive()).phone, code)

  await expectShown(message)
})

it('explains a denied camera', async () => {
  const { phone } = await phoneWithHive()
  phone.scanner.allowed = false
  await launch(phone)

  await tap('Scan a label')

  await expectShown(/^The camera is not allowed/)
})
