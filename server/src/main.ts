import { once } from 'es-toolkit'
import { resumeResets } from './accounts/reset'
import { causeOf } from './http/causeOf'
import { gentleClose } from './http/gentleClose'
import { sweepPhotos } from './media/removal'
import { blame, realServices } from './realServices'
import { buildServer } from './server'
import { readSettings } from './settings'

const SWEEP_INTERVAL_MS = 60 * 60 * 1000

async function serve(): Promise<void> {
  const settings = readSettings(process.env)
  const services = await realServices(settings)
  const app = await buildServer(services)
  const closeServer = gentleClose(app)

  const sweeper = setInterval(() => {
    sweepPhotos(services).catch((error: Error) =>
      app.log.warn({ cause: causeOf(error) }, 'The photo sweep failed, and will run again.'),
    )
  }, SWEEP_INTERVAL_MS)

  function giveUp(): never {
    app.log.warn('Work was still under way after SHUTDOWN_SECONDS, and is cut off.')
    process.exit()
  }

  const shutDown = once(async () => {
    setTimeout(giveUp, settings.SHUTDOWN_SECONDS * 1000).unref()
    clearInterval(sweeper)
    await closeServer()
    await services.database.close()
  })
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, shutDown)

  await resumeResets(services, app.log)
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch(blame('PORT and HOST'))
}

serve().catch((error: Error) => {
  console.error(`Broodbook cannot start.\n${error.message}`)
  process.exit(1)
})
