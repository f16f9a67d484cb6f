import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { LanguageModel } from './assistant/languageModel'
import type { Database } from './database/database'
import type { DeviceProvider } from './devices/provider'
import type { LogStream } from './http/logging'
import type { Mailer } from './mail'
import type { PhotoStore } from './media/photoStore'
import type { Quota } from './quota/settings'
import type { MiteDetector } from './varroa/detector'
import type { ForecastSource } from './weather/forecastSource'

/** All that the server needs from outside. An entry point builds these and hands them in. */
export interface Services {
  database: Database
  photoStore: PhotoStore
  mailer: Mailer
  miteDetector: MiteDetector
  /** Each of these three is null on a server that has none set up. */
  forecastSource: ForecastSource | null
  deviceProvider: DeviceProvider | null
  languageModel: LanguageModel | null
  /** Where people reach the server, with no slash at the end. */
  publicUrl: string
  /** Who runs the server and how to reach them, for the privacy policy. */
  operator: string | null
  /** Encrypts the tokens of device providers. */
  secretKey: string
  /** The proxies whose word on a client's address is believed. */
  trustedProxies: string[]
  quota: Quota
  log: LogStream | null
}

export type Routes = FastifyPluginAsyncZod<Services>
