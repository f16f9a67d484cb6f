import { timeOfRound, type Round } from '@broodbook/domain/rounds'
import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useAccount } from '@/core/session'
import { useToday } from '@/core/time'
import { Button, Card, MenuRow, Notice, Page, Screen, useAction } from '@/core/ui'
import { changeRound, type RoundInYard } from './storedRound'
import { useText } from './useText'

/** Asks what is to become of a round that was left on an earlier day. */
export function OldRound({
  round,
  hives,
  reload,
}: RoundInYard & { reload(): Promise<unknown> }): ReactNode {
  const t = useText()
  const format = useFormats()
  const today = useToday()
  const { journal } = useAccount()
  const at = timeOfRound(round)
  const count = hives.filter(({ id }) => !(id in round.passed)).length

  const replace = useAction(async (next: Round | null) => {
    await journal.write(({ db }) => changeRound(db, round.apiaryId, () => next))
    await reload()
  })
  const carryOn = (backDatedTo: string | null): void =>
    replace.run({ ...round, walkedOn: today, backDatedTo })

  return (
    <Screen
      title={t('summary')}
      subtitle={hives[0]?.apiaryName}
      footer={<Button label={t('old.startAfresh')} onPress={() => replace.run(null)} grow />}
    >
      <Page>
        <Notice
          icon={History}
          status="attention"
          message={t('old.message', { date: format.date(at), ago: format.daysAgo(at), count })}
        />
        <Card flush>
          <MenuRow title={t('old.goOnToday')} onPress={() => carryOn(null)} />
          <MenuRow
            title={t('old.finishFor', { date: format.dayAndMonth(at) })}
            onPress={() => carryOn(at)}
          />
        </Card>
      </Page>
    </Screen>
  )
}
