import { launch, type SignedInPhone } from './app'
import { tap } from './gestures'

export async function chooseFile(
  phone: SignedInPhone,
  content: string | Uint8Array,
): Promise<void> {
  phone.files.next = { name: 'bees.csv', bytes: Buffer.from(content) }
  await launch(phone, '/import')
  await tap('Choose a file')
}
