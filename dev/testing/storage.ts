import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Databases, KeyValueStore } from '@/core/services'
import { openSqlite } from './sqlite'

export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  }
}

export function databasesIn(folder: string): Databases {
  return {
    open: async (name) => openSqlite(join(folder, name)),
    remove: (name) => rm(join(folder, name)),
  }
}
