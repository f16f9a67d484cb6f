import { randomUUID } from 'node:crypto'
import { S3 } from '@aws-sdk/client-s3'
import { bucketStore } from '@broodbook/server/media/bucketStore'
import type { Services } from '@broodbook/server/services'

const region = 'us-east-1'
const credentials = { accessKeyId: 'test', secretAccessKey: 'test' }

/** A new bucket in place of the photo folder, if TEST_S3_URL names an S3-compatible server. */
export async function bucketIfNamed(): Promise<Partial<Services>> {
  const url = process.env.TEST_S3_URL
  if (!url) return {}
  const name = `test-${randomUUID()}`
  await new S3({ endpoint: url, region, credentials, forcePathStyle: true }).createBucket({
    Bucket: name,
  })
  return { photoStore: await bucketStore({ url, name, region, ...credentials }) }
}
