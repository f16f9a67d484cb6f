import { z } from 'zod'
import { address, webAddress } from './addresses'
import { modelSettings } from './assistant'
import { deviceSettings } from './devices'
import { weatherSettings } from './weather'

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

const settings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SECRET_KEY: z.string().min(32, 'must be 32 characters or more'),
  PUBLIC_URL: webAddress,
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  MEDIA_DIR: z.string(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => z.array(proxy).safeParse(list).success, 'must list IP addresses or ranges')
    .default([]),
  ...weatherSettings.shape,
  ...deviceSettings.shape,
  ...modelSettings.shape,
})

export type Settings = z.output<typeof settings>

/** Throws a message that names each missing or wrong setting. An empty one counts as missing. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const parsed = settings.safeParse(given)
  if (parsed.success) return parsed.data

  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return name in given ? `${name} ${message}.` : `${name} is not set.`
  })
  throw new Error(problems.join('\n'))
}
