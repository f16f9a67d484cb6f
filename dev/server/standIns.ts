import { openDatabase } from '@broodbook/server/database/database'
import { folderStore } from '@broodbook/server/media/folderStore'
import { DEFAULT_QUOTA } from '@broodbook/server/quota/settings'
import type { Services } from '@broodbook/server/services'
import { loadDetector } from '@broodbook/server/varroa/detector'
import { once } from 'es-toolkit'
import { demoDeviceProvider } from './deviceProvider'
import { demoForecastSource } from './forecastSource'
import { printingMailer } from './mailer'

export interface Places {
  databaseUrl: string
  mediaDir: string
  publicUrl: string
}

// Loaded at the first photo, since most tests analyse none.
const detector = once(loadDetector)

/** The real database, photo folder and mite detector, with a stand-in for each outside service. */
export function standIns({ databaseUrl, mediaDir, publicUrl }: Places): Services {
  return {
    database: openDatabase(databaseUrl),
    photoStore: folderStore(mediaDir),
    miteDetector: { analyze: async (pieces) => (await detector()).analyze(pieces) },
    mailer: printingMailer,
    forecastSource: demoForecastSource,
    deviceProvider: demoDeviceProvider,
    languageModel: null,
    publicUrl,
    operator: null,
    secretKey: 'a key for development and tests only',
    trustedProxies: [],
    quota: DEFAULT_QUOTA,
    log: null,
  }
}
