import type { WordedForecast } from '@broodbook/domain/assistant'
import { dotted } from '@broodbook/domain/language'
import type { Apiary } from '@broodbook/domain/records'
import { outlook, rateHours } from '@broodbook/domain/weather'
import { useFormats } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { isStale, readForecast, renewForecast } from './cache'
import { useText } from './useText'
import { useWording } from './useWording'

/** Gives an apiary's days as its weather panel shows them, and renews an old forecast first. */
export function useForecastReader(): (apiary: Apiary) => Promise<WordedForecast> {
  const t = useText()
  const say = useWording()
  const { api, journal } = useAccount()
  const { reportError } = useServices()
  const formats = useFormats()

  return async ({ id: apiaryId, lat, lon }) => {
    if (lat === null || lon === null) return { days: [], remark: t('line.noLocation') }
    const site = { apiaryId, lat, lon }
    const now = new Date()
    const known = await journal.read((db) => readForecast(db, site))
    if (!known || isStale(known, now)) {
      await renewForecast(api, journal, site).catch((error: unknown) =>
        reportError('action', error),
      )
    }

    const cached = await journal.read((db) => readForecast(db, site))
    if (!cached) return { days: [] }
    const days = outlook(rateHours(cached.hours, site, now), now).map((one) => ({
      day: one.day,
      verdict: dotted(say.verdict(one), say.temperatures(one)),
    }))
    const age = formats.ago(cached.fetchedAt, now)
    return { days, remark: isStale(cached, now) ? t('line.age', { age }) : undefined }
  }
}
