import { pickBy } from 'es-toolkit'
import { z } from 'zod'
import { address, webAddress } from './addresses'
import { modelSettings } from './assistant'
import { DEFAULT_TIMEOUT_SECONDS } from './database/pool'
import { deviceSettings } from './devices'
import { quotaSettings } from './quota/settings'
import { weatherSettings } from './weather'

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
const seconds = z.coerce
  .number('must be a number')
  .min(1, 'must be 1 or more')
  .max(86_400, 'must be a day or less')

const common = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_TIMEOUT_SECONDS: seconds.default(DEFAULT_TIMEOUT_SECONDS),
  SHUTDOWN_SECONDS: seconds.default(25),
  SECRET_KEY: z.string().min(32, 'must be 32 characters or more'),
  PUBLIC_URL: webAddress,
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587'),
  SMTP_REQUIRE_TLS: z.stringbool('must be true or false').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  OPERATOR: z.string().optional(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => z.array(proxy).safeParse(list).success, 'must list IP addresses or ranges')
    .default([]),
  ...quotaSettings.shape,
  ...weatherSettings.shape,
  ...deviceSettings.shape,
  ...modelSettings.shape,
})

const withFolder = common.extend({ MEDIA_DIR: z.string() })

const withBucket = common.extend({
  S3_URL: webAddress,
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
})

export type Settings = z.output<typeof withFolder | typeof withBucket>

/** Throws a message that names each missing or wrong setting. An empty one counts as missing. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = pickBy(environment, Boolean)
  const parsed = ('S3_BUCKET' in given ? withBucket : withFolder).safeParse(given)
  if (parsed.success) return parsed.data

  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return name in given ? `${name} ${message}.` : `${name} is not set.`
  })
  throw new Error(problems.join('\n'))
}
