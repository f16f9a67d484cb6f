import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { languageModelFrom, modelSettings } from '@broodbook/server/assistant/index'
import { migrate } from '@broodbook/server/database/migrate'
import { deviceProviderFrom, deviceSettings } from '@broodbook/server/devices/index'
import type { Services } from '@broodbook/server/services'
import { forecastSourceFrom, weatherSettings } from '@broodbook/server/weather/index'
import concurrently from 'concurrently'
import { loadDemo } from './demo/load'
import { DEMO_LOGIN } from './demo/login'
import { EXPO_PORT, PREVIEW_PORT, SERVER_PORT } from './ports'
import { createDatabase, DATABASE_URL } from './postgres'
import { serverForPreview } from './server/forPreview'
import { standIns } from './server/standIns'

/** The address by which a phone on the same network reaches this computer. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((some) => some ?? [])
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  )
}

/** Puts the real adapter in place of each stand-in whose address is set. */
function withRealAdapters(services: Services): Services {
  const { env } = process
  return {
    ...services,
    forecastSource: forecastSourceFrom(weatherSettings.parse(env)) ?? services.forecastSource,
    deviceProvider: deviceProviderFrom(deviceSettings.parse(env)) ?? services.deviceProvider,
    languageModel: languageModelFrom(modelSettings.parse(env)),
  }
}

async function start(): Promise<void> {
  const host = process.env.DEV_HOST ?? networkAddress()
  const publicUrl = `http://${host}:${SERVER_PORT}`

  await createDatabase(new URL(DATABASE_URL).pathname.slice(1))
  await migrate(DATABASE_URL)
  const services = standIns({
    databaseUrl: DATABASE_URL,
    mediaDir: join(__dirname, '.data/media'),
    publicUrl,
  })
  const server = await serverForPreview(withRealAdapters(services))
  await loadDemo(server)
  await server.listen({ port: SERVER_PORT, host: '0.0.0.0' })

  console.log(`
  Server      ${publicUrl}
  Phone       exp://${host}:${EXPO_PORT} in Expo Go 57 (for an iPhone, see the README)
  Preview     http://localhost:${PREVIEW_PORT}
  Test login  ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
`)

  // EXPO_OFFLINE would hide the developer's Expo account, which Expo Go on an iPhone asks for.
  const env = {
    EXPO_PUBLIC_SERVER_URL: publicUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  }
  await concurrently(
    [
      {
        name: 'phone',
        command: `expo start --port ${EXPO_PORT}`,
        cwd: join(__dirname, '../mobile'),
        env,
      },
      {
        name: 'preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        cwd: __dirname,
        env: { ...env, EXPO_OFFLINE: '1' },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  ).result.catch(() => {
    throw new Error('Expo has stopped.')
  })
}

start().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message)
    process.exit(1)
  },
)
