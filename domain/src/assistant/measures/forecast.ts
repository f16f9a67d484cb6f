import { isWithin } from '@broodbook/domain/dates'
import { isLiving, sortByName } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { uniq } from 'es-toolkit/array/uniq'
import { cite, type Line } from '../finding'
import type { Listing } from '../measure'

export const forecast: Listing = {
  shape: 'listing',
  source: 'forecast',
  onPhone: 'only',
  looksAhead: true,
  find({ t, formats, current, apiaries, onPhone }, asked) {
    const inUse = current.flatMap(({ apiary, status }) => (isLiving(status) && apiary) || [])
    const named = apiaries.filter(({ id }) => asked.apiaryIds?.includes(id))
    const lines = sortByName(uniq([...named, ...inUse])).flatMap((apiary): Line[] => {
      const { days = [], remark } = onPhone.forecasts?.get(apiary.id) ?? {}
      const texts = days
        .filter(({ day }) => isWithin(day, asked))
        .map(({ day, verdict }) =>
          dotted(`${formats.weekday(day)} ${formats.dayAndMonth(day)}`, verdict, remark),
        )
      const shown = texts.length > 0 ? texts : [dotted(t('noForecast'), remark)]
      return shown.map((text) => ({ label: apiary.name, text, citations: cite('apiary', apiary) }))
    })
    return { lines, isOnePiece: true }
  },
}
