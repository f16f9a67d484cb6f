import { randomUUID } from 'node:crypto'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { journalOf } from '@broodbook/domain/archive'
import { previewImport, type Answers, type Preview, type Source } from '@broodbook/domain/importing'
import { readWholeJournal, type Journal } from '@/core/journal'
import { openFile } from '@/features/import/openFile'
import { runImport } from '@/features/import/runImport'
import { pickedFile } from '../archives/pickedFile'

type Content = string | Uint8Array

interface Given {
  name?: string
  answers?: Answers
}

const NAME = 'bees.csv'

export async function previewSource(
  journal: Journal | null,
  source: Source,
  answers: Answers = {},
): Promise<Preview> {
  const options = {
    preferences: DEFAULT_PREFERENCES,
    now: new Date().toISOString(),
    newId: randomUUID,
  }
  const held = (await journal?.read(readWholeJournal)) ?? journalOf(() => [])
  return previewImport(source, held, answers, options)
}

/** With no journal, it is previewed for an empty one. */
export async function previewFile(
  journal: Journal | null,
  content: Content,
  { name = NAME, answers }: Given = {},
): Promise<Preview> {
  const opened = await openFile(pickedFile(name, Buffer.from(content)))
  if ('archive' in opened) throw new Error(`${name} is an archive`)
  return previewSource(journal, opened.source, answers)
}

/** Imports as the app does, with the preselected answers. Returns how many records that gave. */
export async function importFile(
  journal: Journal,
  content: Content,
  given: Given = {},
): Promise<number> {
  const preview = await previewFile(journal, content, given)
  return runImport(journal, { ...preview, name: given.name ?? NAME })
}
