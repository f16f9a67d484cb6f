import { hash } from 'node:crypto'
import { MAX_CHANGES } from '@broodbook/domain/sync'
import { union } from 'es-toolkit'
import type { Batch } from './incoming'
import { push, type Pushed } from './push'
import type { Ledger } from './saving'

/**
 * Pushes only what was not taken from the sender's last request. Judged a second time, a change
 * could be refused for a delete that came after it, or win again because its clock runs ahead.
 */
export async function pushOnce(ledger: Ledger, batch: Batch, sender: string): Promise<Pushed> {
  const fingerprints = batch.sent.map((json) => hash('sha1', json, 'base64'))
  const receipt = await readReceipt(ledger, sender)
  const taken = new Set<string | undefined>(receipt)
  const changes = batch.changes.filter(({ index }) => !taken.has(fingerprints[index]))

  const pushed = await push(ledger, { ...batch, changes })

  const refused = new Set(pushed.refused.map(({ index }) => index))
  const accepted = fingerprints.filter((_fingerprint, index) => !refused.has(index))
  // On a weak signal, a phone repeats one request as several smaller ones.
  const stillNeeded = changes.length < batch.changes.length ? receipt : []
  await saveReceipt(ledger, sender, union(stillNeeded, accepted).slice(-2 * MAX_CHANGES))
  return pushed
}

async function readReceipt({ sql, ownerId }: Ledger, sender: string): Promise<string[]> {
  const [receipt] = await sql.query<{ fingerprints: string[] }>(
    'select fingerprints from receipts where owner_id = $1 and sender = $2',
    [ownerId, sender],
  )
  return receipt?.fingerprints ?? []
}

async function saveReceipt(
  { sql, ownerId }: Ledger,
  sender: string,
  fingerprints: string[],
): Promise<void> {
  await sql.query(
    `insert into receipts (owner_id, sender, fingerprints) values ($1, $2, $3)
     on conflict (owner_id, sender) do update set fingerprints = $3`,
    [ownerId, sender, fingerprints],
  )
}
