import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { space } from '@/core/theme'
import { Button, Column, Page, Screen, type ScreenProps } from '@/core/ui'

interface Props extends ScreenProps {
  editor: { saving: boolean; save(): void }
  /** For a record that exists. The button stands at the end, away from Save. */
  deletion?: { label: string; onPress(): void }
}

/** A scrolling form. Its footer is Save, unless another is given. */
export function FormScreen({ editor, deletion, footer, children, ...screen }: Props): ReactNode {
  const t = useCommonText()
  return (
    <Screen
      {...screen}
      footer={
        footer ?? <Button label={t('save')} busy={editor.saving} onPress={editor.save} grow />
      }
    >
      <Page>
        {children}
        {deletion && (
          <Column style={{ paddingTop: space.xxl }}>
            <Button {...deletion} look="danger" icon={Trash} />
          </Column>
        )}
      </Page>
    </Screen>
  )
}
