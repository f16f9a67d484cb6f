/** Where photos are kept. Owner ids and keys are always UUIDs. */
export interface PhotoStore {
  put(ownerId: string, key: string, jpeg: Buffer): Promise<void>
  get(ownerId: string, key: string): Promise<Buffer | null>
  remove(ownerId: string, key: string): Promise<void>
  removeAll(ownerId: string): Promise<void>
}

/** Enough to clear 1,000 photos in seconds, and few enough for any bucket. */
export const REMOVALS_AT_ONCE = 50
