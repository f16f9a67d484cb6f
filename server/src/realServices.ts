import { languageModelFrom } from './assistant'
import { openDatabase } from './database/database'
import { migrate } from './database/migrate'
import { deviceProviderFrom } from './devices'
import { smtpMailer } from './mail'
import { bucketStore } from './media/bucketStore'
import { folderStore, prepareFolder } from './media/folderStore'
import type { PhotoStore } from './media/photoStore'
import { quotaFrom } from './quota/settings'
import type { Services } from './services'
import type { Settings } from './settings'
import { loadDetector } from './varroa/detector'
import { forecastSourceFrom } from './weather'

/** Puts a setting's name on the failure that it led to. */
export function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new Error(`Check ${setting}: ${error.message || error.code}`)
  }
}

async function openPhotoStore(settings: Settings): Promise<PhotoStore> {
  if ('MEDIA_DIR' in settings) {
    await prepareFolder(settings.MEDIA_DIR).catch(blame('MEDIA_DIR'))
    return folderStore(settings.MEDIA_DIR)
  }
  return bucketStore({
    url: settings.S3_URL,
    name: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY,
    secretAccessKey: settings.S3_SECRET_KEY,
  }).catch(blame('S3_URL, S3_BUCKET and their keys'))
}

export async function realServices(settings: Settings): Promise<Services> {
  await migrate(settings.DATABASE_URL).catch(blame('DATABASE_URL'))
  return {
    database: openDatabase(settings.DATABASE_URL, settings.DATABASE_TIMEOUT_SECONDS),
    photoStore: await openPhotoStore(settings),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, settings.SMTP_REQUIRE_TLS),
    miteDetector: await loadDetector(),
    forecastSource: forecastSourceFrom(settings),
    deviceProvider: deviceProviderFrom(settings),
    languageModel: languageModelFrom(settings),
    publicUrl: settings.PUBLIC_URL,
    operator: settings.OPERATOR ?? null,
    secretKey: settings.SECRET_KEY,
    trustedProxies: settings.TRUSTED_PROXIES,
    quota: quotaFrom(settings),
    log: process.stdout,
  }
}
