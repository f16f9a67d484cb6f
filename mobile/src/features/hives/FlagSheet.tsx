import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { flagHive, type HiveFlag, type HiveView } from '@/core/data'
import { useSheetGuard } from '@/core/forms'
import { FlagFields } from '@/core/hives'
import { useCommonText, useFailureText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { Button, Notice, Sheet } from '@/core/ui'
import { UndoFlags } from './UndoFlags'
import { useText } from './useText'

export function FlagSheet({ hive, onClose }: { hive: HiveView; onClose(): void }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const explain = useFailureText()
  const { journal } = useAccount()
  const { haptic } = useServices()
  const [flag, setFlag] = useState<HiveFlag>({ flag: hive.flag, flagNote: hive.flagNote })
  const edited = flag.flag !== hive.flag || flag.flagNote !== hive.flagNote
  const guard = useSheetGuard(edited, onClose)

  const save = useMutation({
    mutationFn: () => journal.write((writer) => flagHive(writer, hive.id, flag)),
    onSuccess() {
      haptic()
      onClose()
    },
  })

  return (
    <Sheet title={t('setFlag')} {...guard}>
      <FlagFields value={flag} onChange={setFlag} />
      {save.isError && <Notice status="danger" message={explain(save.error)} />}
      <Button label={common('save')} busy={save.isPending} onPress={save.mutate} />
      <UndoFlags hiveId={hive.id} onDone={onClose} />
    </Sheet>
  )
}
