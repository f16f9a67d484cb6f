import { mkdir } from 'node:fs/promises'
import { languageModelFrom } from './assistant'
import { openDatabase } from './database/database'
import { migrate } from './database/migrate'
import { deviceProviderFrom } from './devices'
import { smtpMailer } from './mail'
import { folderStore } from './media/folderStore'
import { sweepPhotos } from './media/removal'
import { buildServer } from './server'
import type { Services } from './services'
import { readSettings, type Settings } from './settings'
import { loadDetector } from './varroa/detector'
import { forecastSourceFrom } from './weather'

const SWEEP_INTERVAL_MS = 60 * 60 * 1000

/** Puts a setting's name on the failure that it led to. */
function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new Error(`Check ${setting}: ${error.message || error.code}`)
  }
}

async function realServices(settings: Settings): Promise<Services> {
  await migrate(settings.DATABASE_URL).catch(blame('DATABASE_URL'))
  await mkdir(settings.MEDIA_DIR, { recursive: true }).catch(blame('MEDIA_DIR'))
  return {
    database: openDatabase(settings.DATABASE_URL),
    photoStore: folderStore(settings.MEDIA_DIR),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    miteDetector: await loadDetector(),
    forecastSource: forecastSourceFrom(settings),
    deviceProvider: deviceProviderFrom(settings),
    languageModel: languageModelFrom(settings),
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    trustedProxies: settings.TRUSTED_PROXIES,
    log: process.stdout,
  }
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env)
  const services = await realServices(settings)
  const app = await buildServer(services)

  const sweeper = setInterval(() => {
    sweepPhotos(services).catch(() => app.log.warn('The photo sweep failed, and will run again.'))
  }, SWEEP_INTERVAL_MS)
  app.addHook('onClose', async () => {
    clearInterval(sweeper)
    await services.database.close()
  })
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void app.close())

  await app.listen({ port: settings.PORT, host: settings.HOST }).catch(blame('PORT and HOST'))
}

serve().catch((error: Error) => {
  console.error(`Broodbook cannot start.\n${error.message}`)
  process.exit(1)
})
