DROP INDEX `harvests_of_lot`;--> statement-breakpoint
CREATE INDEX `events_of_import` ON `events` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `treatments_by_end` ON `events` (`kind`,case when julianday(withdrawal_ends_on) > julianday(case when last_day_on is null then at else last_day_on end) + case when withdrawal_days is null then 0 else withdrawal_days end + 1 then julianday(withdrawal_ends_on) else julianday(case when last_day_on is null then at else last_day_on end) + case when withdrawal_days is null then 0 else withdrawal_days end + 1 end,`hive_id`,`course_id`) WHERE kind = 'treatment';--> statement-breakpoint
CREATE INDEX `uses_of_product` ON `events` (lower(case kind when 'treatment' then product else feed_type end),`kind`,`at`) WHERE lower(case kind when 'treatment' then product else feed_type end) is not null;--> statement-breakpoint
CREATE INDEX `harvests_of_lot` ON `events` (`lot_id`,`kind`) WHERE lot_id is not null;--> statement-breakpoint
CREATE INDEX `box_changes_of_import` ON `box_changes` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `takes_of_import` ON `honey_takes` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `inspections_of_import` ON `inspections` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `washes_of_import` ON `mite_washes` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `queens_of_act` ON `queens` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `queens_of_import` ON `queens` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `queens_ended_by_act` ON `queens` (`end_act_id`) WHERE end_act_id is not null;--> statement-breakpoint
CREATE INDEX `queens_of_restock` ON `queens` (`restock_act_id`) WHERE restock_act_id is not null;--> statement-breakpoint
CREATE INDEX `queens_with_photos` ON `queens` (`updated_at`) WHERE photo_keys <> '[]';--> statement-breakpoint
CREATE INDEX `tasks_of_import` ON `tasks` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `counts_of_import` ON `varroa_counts` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `counts_with_photos` ON `varroa_counts` (`updated_at`) WHERE photo_key is not null or more_photo_keys <> '[]';--> statement-breakpoint
CREATE INDEX `weights_of_import` ON `weighings` (`import_id`) WHERE import_id is not null;