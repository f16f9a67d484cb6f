import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hand from 'lucide-react-native/icons/hand'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { space } from '@/core/theme'
import { Column, IconLine } from '@/core/ui'
import { useText } from './useText'

export function Benefits(): ReactNode {
  const t = useText()
  return (
    <Column gap="m" style={{ paddingTop: space.l }}>
      <IconLine icon={Hand}>{t('benefits.gloves')}</IconLine>
      <IconLine icon={CloudOff}>{t('benefits.offline')}</IconLine>
      <IconLine icon={Share}>{t('benefits.export')}</IconLine>
    </Column>
  )
}
