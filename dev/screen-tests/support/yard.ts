import type { Preferences } from '@broodbook/domain/accounts'
import { dayOf } from '@broodbook/domain/dates'
import type { Apiary, Hive } from '@broodbook/domain/records'
import { signedInPhone, type SignedInPhone } from './app'

export interface PhoneWithHive {
  phone: SignedInPhone
  apiary: Apiary
  hive: Hive
}

/** A signed-in phone with the apiary North Field and the hive H1, which needs no attention. */
export async function phoneWithHive(preferences?: Partial<Preferences>): Promise<PhoneWithHive> {
  const phone = await signedInPhone(preferences)
  const apiary = await phone.add('apiary', { name: 'North Field' })
  const hive = await phone.add('hive', {
    name: 'H1',
    apiaryId: apiary.id,
    establishedOn: dayOf(new Date()),
  })
  return { phone, apiary, hive }
}
