import { preferences } from '@broodbook/domain/accounts'
import { dotted } from '@broodbook/domain/language'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ReactNode } from 'react'
import { TextField, usePreferencesForm } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Button, Card, MenuRow, Sheet, ToggleRow } from '@/core/ui'
import { useRegisterWords, useText } from './useText'

const schema = preferences.pick({
  keeperName: true,
  keeperAddress: true,
  keeperNumber: true,
  legalMarks: true,
})

export function KeeperRow(): ReactNode {
  const t = useText()
  const { keeperName, keeperAddress, keeperNumber } = usePreferences()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Card flush>
        <MenuRow
          icon={UserRound}
          title={t('keeper.title')}
          detail={dotted(keeperName, keeperAddress, keeperNumber) || t('keeper.empty')}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && <KeeperSheet onClose={() => setOpen(false)} />}
    </>
  )
}

function KeeperSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText()
  const say = useRegisterWords()
  const common = useCommonText()
  const form = usePreferencesForm({ schema, initial: schema.parse(usePreferences()) }, onClose)
  return (
    <Sheet title={t('keeper.title')} {...form.sheet}>
      <TextField label={t('keeper.name')} autoComplete="name" {...form.bind('keeperName')} />
      <TextField label={t('keeper.address')} {...form.bind('keeperAddress')} />
      <TextField label={say('blank.number')} {...form.bind('keeperNumber')} />
      <Card flush>
        <ToggleRow
          title={t('marks.title')}
          detail={t('marks.detail')}
          {...form.bind('legalMarks')}
        />
      </Card>
      <Button label={common('save')} onPress={form.save} />
    </Sheet>
  )
}
