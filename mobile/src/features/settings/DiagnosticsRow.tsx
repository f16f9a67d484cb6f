import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactNode } from 'react'
import { shareDiagnostics } from '@/core/diagnostics'
import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { MenuRow, useAction } from '@/core/ui'
import { useText } from './useText'

export function DiagnosticsRow(): ReactNode {
  const t = useText()
  const common = useCommonText()
  const services = useServices()
  const share = useAction(() => shareDiagnostics(services))
  return (
    <MenuRow
      icon={LifeBuoy}
      title={common('shareDiagnostics')}
      detail={t('diagnostics')}
      onPress={share.run}
    />
  )
}
