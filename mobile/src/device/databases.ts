import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import type { Databases } from '@/core/services'

export const databases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name)
    return {
      async query(sql, params) {
        const statement = await database.prepareAsync(sql)
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params)
          return await result.getAllAsync()
        } finally {
          await statement.finalizeAsync()
        }
      },
      close: () => database.closeAsync(),
    }
  },
  remove: (name) => deleteDatabaseAsync(name),
}
