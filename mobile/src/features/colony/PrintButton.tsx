import { CARD_PAPER, cardHtml } from '@broodbook/domain/hiveCard'
import type { Season } from '@broodbook/domain/season'
import Printer from 'lucide-react-native/icons/printer'
import { useState, type ReactNode } from 'react'
import { useServices } from '@/core/services'
import { useAccount, usePreferences } from '@/core/session'
import { Card, IconButton, MenuRow, Sheet, useAction, useCaveat } from '@/core/ui'
import { readSeasonCard, readSeasonsOfHive } from './queries'
import { useText } from './useText'

/** It asks for the season where there is more than one. */
export function PrintButton({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const { journal } = useAccount()
  const { printer } = useServices()
  const preferences = usePreferences()
  const readCaveat = useCaveat()
  const [offered, setOffered] = useState<Season[] | null>(null)

  async function printCard(season: Season): Promise<void> {
    const card = await journal.read((db) =>
      readSeasonCard(db, hiveId, season, preferences.miteLimits),
    )
    const { sentence } = await readCaveat()
    await printer.print({
      ...CARD_PAPER,
      html: cardHtml(card, { ...preferences, caveat: sentence }),
    })
  }

  // The sheet stays until the end, since iOS shows no dialog from a sheet that is closing.
  const print = useAction((season: Season) => printCard(season).finally(() => setOffered(null)))
  const start = useAction(async () => {
    const seasons = await journal.read((db) => readSeasonsOfHive(db, hiveId))
    if (seasons.length > 1) setOffered(seasons)
    else if (seasons[0]) await printCard(seasons[0])
  })

  return (
    <>
      <IconButton icon={Printer} tone="inkSoft" label={t('print')} onPress={start.run} />
      {offered && (
        <Sheet title={t('print')} onClose={() => setOffered(null)}>
          <Card flush>
            {offered.map((season) => (
              <MenuRow
                key={season.year}
                icon={Printer}
                title={t('season', { name: season.name })}
                onPress={() => print.run(season)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  )
}
