import Printer from 'lucide-react-native/icons/printer'
import { useState, type ReactNode } from 'react'
import { readLivingHives, type HiveSummary } from '@/core/data'
import { ChoiceField, optionsOf } from '@/core/forms'
import { HivesField, useHiveChoice } from '@/core/hives'
import { useServices } from '@/core/services'
import { useJournalSnapshot } from '@/core/session'
import { Button, Loaded, Page, Screen, Text, useAction } from '@/core/ui'
import { LABELS_PER_PAGE, labelSheet, PAPERS, type Paper } from './labelSheet'
import { useText } from './useText'

export function LabelsScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const query = useJournalSnapshot([apiaryId], (db) => readLivingHives(db, apiaryId))
  return <Loaded query={query}>{(hives) => <Labels hives={hives} />}</Loaded>
}

function Labels({ hives }: { hives: HiveSummary[] }): ReactNode {
  const t = useText()
  const { printer, languageTags } = useServices()
  const choice = useHiveChoice(hives)
  const [paper, setPaper] = useState<Paper>(
    /-(US|CA|MX)$/.test(languageTags[0] ?? '') ? 'Letter' : 'A4',
  )
  const print = useAction(() =>
    printer.print(labelSheet(choice.chosen, paper, printer.printsBothSides)),
  )
  const count = choice.chosen.length
  return (
    <Screen
      title={t('title')}
      subtitle={hives[0]?.apiaryName}
      footer={
        <Button
          label={t('print', { count })}
          icon={Printer}
          busy={print.busy}
          disabled={count === 0}
          onPress={print.run}
          grow
        />
      }
    >
      <Page>
        <Text tone="inkSoft">{t('about')}</Text>
        <HivesField {...choice} />
        <ChoiceField
          label={t('paper')}
          options={optionsOf(PAPERS, String)}
          value={paper}
          onChange={setPaper}
        />
        {printer.printsBothSides && count > LABELS_PER_PAGE && (
          <Text tone="inkSoft">{t('blankBacks')}</Text>
        )}
      </Page>
    </Screen>
  )
}
