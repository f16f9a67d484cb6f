import Snowflake from 'lucide-react-native/icons/snowflake'
import { useState, type ReactNode } from 'react'
import { DayField } from '@/core/forms'
import { useAccount, useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { Button, Card, Fold, Text, useAction } from '@/core/ui'
import { closeOffer, readOffer, startRest, type Offer } from './restOffers'
import { useText } from './useText'

/** Offers winter rest for every apiary where the cold has come, once a winter. */
export function RestOffer(): ReactNode {
  const today = useToday()
  const offer = useJournalQuery(['restOffer', today], (db) => readOffer(db, today)).data
  return offer && <OfferCard offer={offer} />
}

function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const t = useText()
  const today = useToday()
  const { journal } = useAccount()
  const [lastDay, setLastDay] = useState(offer.usualEnd)
  const start = useAction(() => journal.write((writer) => startRest(writer, offer, lastDay)))
  const decline = useAction(() => journal.write((writer) => closeOffer(writer, offer)))
  const isPast = lastDay < today
  return (
    <Fold
      icon={Snowflake}
      title={t('rest.title')}
      detail={t('rest.detail', { count: offer.apiaryIds.length })}
    >
      <Card>
        <Text tone="inkSoft">{t('rest.explanation')}</Text>
        <DayField
          label={t('rest.lastDay')}
          value={lastDay}
          onChange={setLastDay}
          error={isPast ? t('rest.past') : undefined}
        />
        <Button
          label={t('rest.start')}
          busy={start.busy}
          disabled={isPast}
          onPress={() => start.run()}
        />
        <Button label={t('rest.decline')} look="plain" onPress={() => decline.run()} />
      </Card>
    </Fold>
  )
}
