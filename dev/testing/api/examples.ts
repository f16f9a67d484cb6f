import type { Credentials } from '@broodbook/domain/accounts'
import { oneOfEach } from './busyKeeper'
import type { Examples } from './routes'

export function examplesFor({ email, password }: Credentials, uuid: string): Examples {
  const records = oneOfEach(uuid, 'Old Orchard')
  return {
    uuid,
    email,
    password,
    confirmation: 'DELETE',
    lat: '52.09071',
    lon: '5.12142',
    timeZone: 'Europe/Berlin',
    cursor: null,
    changes: records,
    records,
  }
}
