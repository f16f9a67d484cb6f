import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useCommonText } from '@/core/i18n'
import { space } from '@/core/theme'
import { Button, Column, FormPage, Screen, type ScreenProps } from '@/core/ui'
import { BeforeSaveContext, type BeforeSave } from './beforeSave'
import { DraftNotice, OldDraftButtons } from './DraftNotice'
import { AttemptsContext } from './Field'
import { DraftKeyContext, type Draft } from './useDraft'

/** What `useEditor` gives. A form that writes to the server has only the first two. */
export interface ScreenEditor {
  saving: boolean
  save(): void
  attempts?: number
  draft?: Draft
  beforeSave?: BeforeSave
}

interface Props extends ScreenProps {
  editor: ScreenEditor
  saveLabel?: string
  /** As when no hive is chosen. */
  nothingToSave?: boolean
  /** For a record that exists. The button stands at the end, away from Save. */
  deletion?: { label: string; onPress(): void }
}

/** A scrolling form. Its footer is Save, unless another is given. */
export function FormScreen(props: Props): ReactNode {
  const { editor, saveLabel, nothingToSave, deletion, footer, children, ...screen } = props
  const t = useCommonText()
  const { draft } = editor
  if (draft?.state === 'loading') return <Screen {...screen}>{null}</Screen>

  const isOld = draft?.state === 'old'
  const saving = { busy: editor.saving, disabled: nothingToSave, onPress: editor.save }
  const save = footer ?? <Button {...saving} label={saveLabel ?? t('save')} grow />
  return (
    <Screen {...screen} footer={isOld ? <OldDraftButtons draft={draft} save={saving} /> : save}>
      <FormPage>
        {draft && <DraftNotice draft={draft} />}
        <Column style={isOld && styles.onHold}>
          <ForFields editor={editor}>{children}</ForFields>
        </Column>
        {deletion && (
          <Column style={{ paddingTop: space.xxl }}>
            <Button {...deletion} look="danger" icon={Trash} />
          </Column>
        )}
      </FormPage>
    </Screen>
  )
}

function ForFields({ editor, children }: Pick<Props, 'editor' | 'children'>): ReactNode {
  return (
    <BeforeSaveContext value={editor.beforeSave}>
      <DraftKeyContext value={editor.draft?.key ?? null}>
        <AttemptsContext value={editor.attempts ?? 0}>{children}</AttemptsContext>
      </DraftKeyContext>
    </BeforeSaveContext>
  )
}

const styles = StyleSheet.create({ onHold: { opacity: 0.6, pointerEvents: 'none' } })
