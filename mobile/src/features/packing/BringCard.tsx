import { dotted } from '@broodbook/domain/language'
import { packingList } from '@broodbook/domain/needs'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import Truck from 'lucide-react-native/icons/truck'
import { useState, type ReactNode } from 'react'
import { useJournalQuery } from '@/core/session'
import { Card, MenuRow, Sheet, Text } from '@/core/ui'
import { readWishes } from './queries'
import { useText } from './useText'

/** What to take to an apiary. Nothing while its hives want nothing. */
export function BringCard({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const [open, setOpen] = useState(false)
  const wishes = useJournalQuery(['wishes', apiaryId], (db) => readWishes(db, apiaryId)).data
  const lines = packingList(wishes ?? []).map(({ thing, hives }) => {
    const names = hives.map(({ name }) => name).join(', ')
    return { thing, names, sum: t(`sum.${thing}`, { count: hives.length, names }) }
  })
  if (lines.length === 0) return null

  return (
    <>
      <Card flush>
        <MenuRow
          icon={Truck}
          title={t('title')}
          detail={upperFirst(dotted(...lines.map(({ sum }) => sum)))}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <Sheet title={t('list')} onClose={() => setOpen(false)}>
          <Card flush>
            {lines.map(({ thing, sum, names }) => (
              <MenuRow
                key={thing}
                title={upperFirst(sum)}
                detail={sum.endsWith(names) ? undefined : names}
              />
            ))}
          </Card>
          <Text kind="small" tone="inkQuiet">
            {t('explanation')}
          </Text>
        </Sheet>
      )}
    </>
  )
}
