import { expect, it } from 'vitest'
import { previewFile } from '../testing/imports'
import { read } from './read'

/** Each of the note's characters stands for the byte of its number. */
function fileWith(note: string): Buffer {
  return Buffer.from(`Hive,Date,Notes\nH1,2026-05-14,${note}`, 'latin1')
}

it('preselects Cyrillic for Russian notes', async () => {
  const note = 'Ìàòêà íà ìåñòå, ðàñïëîä õîðîøèé, ïîñòàâèëè âòîðîé êîðïóñ. '

  const { rows } = await read(fileWith(note.repeat(3)))

  expect(rows[0]?.note).toContain('Матка на месте')
})

it('preselects Western European for Spanish notes', async () => {
  expect((await read(fileWith('Cría pequeña'))).rows).toMatchObject([{ note: 'Cría pequeña' }])
})

it.each([
  ['windows-1251', 'Ëèïà', 'Липа'],
  ['windows-1250', 's³aba', 'słaba'],
  ['windows-1253', 'ìÝëé', 'μέλι'],
  ['windows-1254', 'þurup', 'şurup'],
])('asks about a word in %s, and reads it as answered', async (page, bytes, note) => {
  const asked = await read(fileWith(bytes))
  const answered = await read(fileWith(bytes), { 'code page': page })

  expect(asked.toCheck).toHaveProperty(['code page'])
  expect(answered.rows).toMatchObject([{ note }])
})

it('spells the file’s own words in each choice', async () => {
  const { guesses } = await previewFile(null, fileWith('near the Ëèïà tree'))

  expect(guesses[0]?.options).toContainEqual({ value: 'windows-1251', label: 'Липа (Cyrillic)' })
})

it.each([
  ['signs that every code page shares', fileWith('20 °C')],
  ['UTF-8', 'Hive,Date,Notes\nH1,2026-05-14,Липа'],
])('does not ask about %s', async (_form, content) => {
  expect((await read(content)).toCheck).not.toHaveProperty(['code page'])
})
