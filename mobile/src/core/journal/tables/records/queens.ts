import { END_REASONS, MARK_COLORS, QUEEN_ORIGINS } from '@broodbook/domain/records'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, indexOfPhotos, madeBy, photos, version } from './columns'

export const queens = sqliteTable(
  'queens',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    year: integer('year').notNull(),
    origin: text('origin', { enum: QUEEN_ORIGINS }).notNull(),
    markColor: text('mark_color', { enum: MARK_COLORS }).notNull(),
    markNumber: text('mark_number'),
    breeder: text('breeder'),
    breedingLine: text('breeding_line'),
    motherName: text('mother_name'),
    motherId: text('mother_id'),
    clipped: integer('clipped', { mode: 'boolean' }),
    startedOn: text('started_on').notNull(),
    endedOn: text('ended_on'),
    endReason: text('end_reason', { enum: END_REASONS }),
    movedToHiveId: text('moved_to_hive_id'),
    endActId: text('end_act_id'),
    restockActId: text('restock_act_id'),
    ...photos,
  },
  (table) => [
    indexOfFilled('queens_of_act', table.actId),
    indexOfFilled('queens_of_import', table.importId),
    indexOfFilled('queens_ended_by_act', table.endActId),
    indexOfFilled('queens_of_restock', table.restockActId),
    index('queens_of_hive').on(table.hiveId, table.endedOn),
    indexOfPhotos('queens_with_photos', table),
  ],
)
