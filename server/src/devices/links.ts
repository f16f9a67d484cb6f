import type { Sql } from '../database/database'

export interface Link {
  email: string
  sealedToken: string
}

export async function findLink(sql: Sql, ownerId: string): Promise<Link | undefined> {
  const [link] = await sql.query<Link>(
    'select email, sealed_token as "sealedToken" from device_links where owner_id = $1',
    [ownerId],
  )
  return link
}

export async function saveLink(sql: Sql, ownerId: string, link: Link): Promise<void> {
  await sql.query(
    `insert into device_links (owner_id, email, sealed_token) values ($1, $2, $3)
     on conflict (owner_id) do update set email = $2, sealed_token = $3`,
    [ownerId, link.email, link.sealedToken],
  )
}

/** Its devices and their readings go with it. */
export async function removeLink(sql: Sql, ownerId: string): Promise<void> {
  await sql.query('delete from device_links where owner_id = $1', [ownerId])
}

/** Makes a transaction the only one to change the account's devices. False if it has no link. */
export async function lockLink(sql: Sql, ownerId: string): Promise<boolean> {
  const found = await sql.query('select from device_links where owner_id = $1 for update', [
    ownerId,
  ])
  return found.length > 0
}
