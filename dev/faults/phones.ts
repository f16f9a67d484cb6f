import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import type { Apiary, Hive, RecordOf, RecordType } from '@broodbook/domain/records'
import sharp from 'sharp'
import { createApi } from '@/core/api'
import {
  findRecord,
  lostTexts,
  outbox,
  readFailures,
  type Clock,
  type Failure,
  type Journal,
  type LostText,
} from '@/core/journal'
import type { PhotoFolder, Services } from '@/core/services'
import { syncRecords, uploadPhotos } from '@/core/sync'
import { adderTo, emptyJournal, type Add } from '../testing/journal'
import { newKeeper, type Keeper } from '../testing/keeper'
import { diskPhotoFolder } from '../testing/photoFolder'
import type { TestServer } from '../testing/server'
import { overHttp } from './adapters'

/** The app's journal and sync without its screens. It syncs only when it is told to. */
export interface Phone extends Journal {
  photos: PhotoFolder
  add: Add
  find<T extends RecordType>(type: T, id: string): Promise<RecordOf<T> | null>
  /** Returns the photo's key. */
  takePhoto(): Promise<string>
  failures(): Promise<Failure[]>
  lostTexts(): Promise<LostText[]>
  countUnsent(): Promise<number>
  /** With the test's server, unless another address or adapter is given. */
  sync(through?: Partial<Services['server']>, clock?: Clock): Promise<void>
}

export async function phoneOf(
  server: TestServer,
  { token }: Pick<Keeper, 'token'>,
  file?: string,
): Promise<Phone> {
  const journal = await emptyJournal(file)
  const photos = diskPhotoFolder(join(server.mediaDir, randomUUID()))
  const signedIn = {
    token,
    signal: new AbortController().signal,
    onUnauthorized(): void {
      throw new Error('The phone was signed out')
    },
  }

  return {
    ...journal,
    photos,
    add: adderTo(journal),
    find: (type, id) => journal.read((db) => findRecord(db, type, id)),
    async takePhoto() {
      const key = randomUUID()
      const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gold' } })
      await photos.write(key, await picture.jpeg().toBuffer())
      return key
    },
    failures: () => journal.read(readFailures),
    lostTexts: () => journal.read((db) => db.select().from(lostTexts)),
    countUnsent: () => journal.read(async (db) => db.$count(outbox)),
    async sync(through, clock) {
      const api = createApi({ url: server.url, adapter: overHttp, ...through }, signedIn)
      await syncRecords(journal, api, { clock })
      await uploadPhotos(journal, api, photos)
    },
  }
}

export interface TwoPhones {
  keeper: Keeper
  yard: Phone
  home: Phone
  apiary: Apiary
  h1: Hive
  h2: Hive
  /** The phone at home syncs first and last. */
  syncBoth(): Promise<void>
}

/** A new account on two phones, which both hold North Field with the hives H1 and H2. */
export async function twoPhones(server: TestServer): Promise<TwoPhones> {
  const keeper = await newKeeper(server)
  const yard = await phoneOf(server, keeper)
  const home = await phoneOf(server, keeper)
  const apiary = await home.add('apiary')
  const h1 = await home.add('hive', { apiaryId: apiary.id, name: 'H1' })
  const h2 = await home.add('hive', { apiaryId: apiary.id, name: 'H2' })

  async function syncBoth(): Promise<void> {
    for (const phone of [home, yard, home]) await phone.sync()
  }
  await syncBoth()
  return { keeper, yard, home, apiary, h1, h2, syncBoth }
}
