/// <reference types="node" />
import { writeFileSync } from 'node:fs'
import { readMigrationFiles } from 'drizzle-orm/migrator'

// A phone cannot read the SQL files, so their statements go into the app as JSON.
const migrations = readMigrationFiles({ migrationsFolder: 'migrations' }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
)
writeFileSync('src/core/journal/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`)
