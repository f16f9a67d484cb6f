import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3'
import { chunk } from 'es-toolkit'
import { upstreamFailed } from '../http/ApiError'
import { REMOVALS_AT_ONCE, type PhotoStore } from './photoStore'

export interface Bucket {
  url: string
  name: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

function failed(cause: unknown): never {
  throw upstreamFailed('photo bucket').because(cause)
}

/** Keeps photos on any S3-compatible server. Fails at once if the bucket cannot be reached. */
export async function bucketStore({
  url,
  name,
  region,
  ...credentials
}: Bucket): Promise<PhotoStore> {
  const client = new S3({
    endpoint: url,
    region,
    credentials,
    forcePathStyle: true,
    // Many S3-compatible servers do not know Amazon's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 30_000,
      // With the usual 50 sockets, one account's slow calls would make all the others time out.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  })
  const Bucket = name
  const pathOf = (ownerId: string, key: string): string => `${ownerId}/${key}.jpg`
  await client.headBucket({ Bucket })

  async function removeAll(ownerId: string): Promise<void> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${ownerId}/` })) {
      // One by one, since S3-compatible servers disagree on the checksum of a bulk delete.
      for (const some of chunk(page.Contents ?? [], REMOVALS_AT_ONCE)) {
        await Promise.all(some.map(({ Key }) => client.deleteObject({ Bucket, Key })))
      }
    }
  }

  return {
    async put(ownerId, key, jpeg) {
      const photo = { Bucket, Key: pathOf(ownerId, key), Body: jpeg, ContentType: 'image/jpeg' }
      await client.putObject(photo).catch(failed)
    },
    async get(ownerId, key) {
      try {
        const { Body } = await client.getObject({ Bucket, Key: pathOf(ownerId, key) })
        return Body ? Buffer.from(await Body.transformToByteArray()) : null
      } catch (error) {
        return error instanceof NoSuchKey ? null : failed(error)
      }
    },
    async remove(ownerId, key) {
      await client.deleteObject({ Bucket, Key: pathOf(ownerId, key) }).catch(failed)
    },
    removeAll: (ownerId) => removeAll(ownerId).catch(failed),
  }
}
