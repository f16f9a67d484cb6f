import { searchByName } from '@broodbook/domain/hives'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { SearchSheet, TextField, type Form } from '@/core/forms'
import { routes } from '@/core/navigation'
import { useAccount } from '@/core/session'
import { Button, useAction } from '@/core/ui'
import { readPossibleMothers, type Mother } from './mothers'
import { usePedigreeText } from './pedigree'
import type { QueenValues } from './queenValues'

/** A bought queen's mother is typed, and a reared one's is chosen. */
export function MotherField({ form }: { form: Form<QueenValues> }): ReactNode {
  const t = usePedigreeText()
  const { journal } = useAccount()
  const [offered, setOffered] = useState<Mother[] | null>(null)
  const { motherId } = form.values
  const offer = useAction(async () =>
    setOffered(await journal.read((db) => readPossibleMothers(db, form.values))),
  )

  function choose({ id, name }: Mother): void {
    setOffered(null)
    form.setValues({ motherId: id, motherName: name })
  }

  return (
    <>
      <TextField
        label={t('motherName')}
        autoCorrect={false}
        {...form.bind('motherName')}
        onChange={(typed) => form.setValues({ motherName: typed || null, motherId: null })}
      />
      <Button label={t('chooseMother')} look="secondary" onPress={offer.run} />
      {motherId ? (
        <Button
          label={t('openMother')}
          look="plain"
          onPress={() => router.push(routes.queen(motherId))}
        />
      ) : null}
      {offered && (
        <SearchSheet
          title={t('motherName')}
          items={offered}
          rowOf={({ name }) => ({ title: name })}
          find={(all, search) => searchByName(all, search, ({ name }) => name)}
          noMatch={t('noMatch')}
          onChoose={choose}
          onClose={() => setOffered(null)}
        />
      )}
    </>
  )
}
