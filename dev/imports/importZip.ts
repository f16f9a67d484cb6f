import type { WholeJournal } from '@broodbook/domain/archive'
import { describeProblem, type Answers } from '@broodbook/domain/importing'
import type { ShrinkPhoto } from '@/core/services'
import type { Added } from '@/features/import/copyPhotos'
import { importWithPhotos } from '@/features/import/importWithPhotos'
import { openFile } from '@/features/import/openFile'
import { accountWith, type TestAccount } from '../archives/account'
import { pickedFile } from '../archives/pickedFile'
import { previewSource } from '../testing/imports'

type Imported = WholeJournal & Added & { account: TestAccount; problems: string[] }

export async function importZip(
  zip: Uint8Array,
  given: { account?: TestAccount; answers?: Answers; shrinkPhoto?: ShrinkPhoto } = {},
): Promise<Imported> {
  const account = given.account ?? (await accountWith())
  const opened = await openFile(pickedFile('export.zip', zip))
  if ('archive' in opened) throw new Error('This is an archive')
  const preview = await previewSource(account.journal, opened.source, given.answers)
  const { shrinkPhoto = async (photo) => photo } = given
  const added = await importWithPhotos(account, { ...preview, ...opened, shrinkPhoto })
  const problems = preview.problems
    .filter(({ cause }) => cause !== 'appsOwn')
    .map((one) => describeProblem(one, 'en'))
  return { ...(await account.records()), ...added, account, problems }
}
