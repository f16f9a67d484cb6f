import type { Preferences } from '@broodbook/domain/accounts'
import { dayOf } from '@broodbook/domain/dates'
import type { Apiary, Hive } from '@broodbook/domain/records'
import { launch, signedInPhone, type SignedInPhone } from './app'
import { tap } from './gestures'

interface PhoneWithApiary {
  phone: SignedInPhone
  apiary: Apiary
}

/** Established today, so that it needs no attention. */
function addHive({ phone, apiary }: PhoneWithApiary, name: string): Promise<Hive> {
  return phone.add('hive', { name, apiaryId: apiary.id, establishedOn: dayOf(new Date()) })
}

/** A signed-in phone with the apiary North Field and its hives. */
export async function phoneWithYard(
  names: string[],
  preferences?: Partial<Preferences>,
): Promise<PhoneWithApiary & { hives: Hive[] }> {
  const phone = await signedInPhone(preferences)
  const yard = { phone, apiary: await phone.add('apiary', { name: 'North Field' }) }
  return { ...yard, hives: await Promise.all(names.map((name) => addHive(yard, name))) }
}

export type PhoneWithHive = PhoneWithApiary & { hive: Hive }

/** North Field with the one hive H1. */
export async function phoneWithHive(preferences?: Partial<Preferences>): Promise<PhoneWithHive> {
  const yard = await phoneWithYard([], preferences)
  return { ...yard, hive: await addHive(yard, 'H1') }
}

/** The same, with the form for a new inspection open. */
export async function newInspection(preferences?: Partial<Preferences>): Promise<PhoneWithHive> {
  const yard = await phoneWithHive(preferences)
  await launch(yard.phone, `/hive/${yard.hive.id}`)
  await tap('Add inspection')
  return yard
}
