import { sweepPhotos } from './media/removal'
import { blame, realServices } from './realServices'
import { buildServer } from './server'
import { readSettings } from './settings'

const SWEEP_INTERVAL_MS = 60 * 60 * 1000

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
