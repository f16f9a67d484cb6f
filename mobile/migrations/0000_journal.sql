CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `apiaries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`name` text NOT NULL,
	`lat` real,
	`lon` real,
	`notes` text NOT NULL,
	`created_at` text NOT NULL,
	`winter_rest` integer
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`citations` text NOT NULL,
	`at` text NOT NULL,
	`basis` text
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`kind` text NOT NULL,
	`note` text NOT NULL,
	`photo_keys` text NOT NULL,
	`removed_photo_keys` text NOT NULL,
	`product` text,
	`dose` text,
	`method` text,
	`last_day_on` text,
	`withdrawal_days` integer,
	`withdrawal_ends_on` text,
	`quantity` text,
	`supplier_name` text,
	`supplier_address` text,
	`vet` text,
	`batch_number` text,
	`purchased_on` text,
	`feed_type` text,
	`amount_kg` real,
	`honey_kg` real,
	`frames` integer,
	`change` text,
	`other_hive_id` text,
	`other_hive_name` text,
	`direction` text,
	`from_apiary_id` text,
	`from_apiary_name` text,
	`to_apiary_id` text,
	`to_apiary_name` text
);
--> statement-breakpoint
CREATE INDEX `events_of_hive` ON `events` (`hive_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `events_of_hive_by_kind` ON `events` (`hive_id`,`kind`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `events_with_photos` ON `events` (`updated_at`) WHERE photo_keys <> '[]';--> statement-breakpoint
CREATE INDEX `events_of_kind` ON `events` (`kind`,`at`);--> statement-breakpoint
CREATE TABLE `hives` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`apiary_id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`origin` text NOT NULL,
	`established_on` text NOT NULL,
	`status` text NOT NULL,
	`flag` text NOT NULL,
	`flag_note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `hives_of_apiary` ON `hives` (`apiary_id`);--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`queen_seen` text,
	`eggs_seen` integer,
	`brood_pattern` integer,
	`frames_of_bees` real,
	`temperament` integer,
	`swarm_signs` text,
	`frames_of_stores` real,
	`weight_kg` real,
	`health_signs` text NOT NULL,
	`note` text NOT NULL,
	`photo_keys` text NOT NULL,
	`removed_photo_keys` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `inspections_of_hive` ON `inspections` (`hive_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `inspections_with_photos` ON `inspections` (`updated_at`) WHERE photo_keys <> '[]';--> statement-breakpoint
CREATE INDEX `weighings_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE weight_kg is not null;--> statement-breakpoint
CREATE TABLE `queen_observations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`queen_id` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `observations_of_queen` ON `queen_observations` (`queen_id`);--> statement-breakpoint
CREATE TABLE `queens` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`hive_id` text NOT NULL,
	`year` integer NOT NULL,
	`origin` text NOT NULL,
	`mark_color` text NOT NULL,
	`mark_number` text,
	`started_on` text NOT NULL,
	`ended_on` text,
	`end_reason` text,
	`moved_to_hive_id` text,
	`photo_keys` text NOT NULL,
	`removed_photo_keys` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `queens_of_hive` ON `queens` (`hive_id`,`ended_on`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`hive_id` text,
	`apiary_id` text,
	`title` text NOT NULL,
	`note` text NOT NULL,
	`due_at` text NOT NULL,
	`reminder_offset_min` integer,
	`repeat` text NOT NULL,
	`done_at` text,
	`first_due_at` text,
	`previous_task_id` text
);
--> statement-breakpoint
CREATE INDEX `tasks_of_hive` ON `tasks` (`hive_id`,`done_at`,`due_at`);--> statement-breakpoint
CREATE INDEX `tasks_of_apiary` ON `tasks` (`apiary_id`,`done_at`,`due_at`);--> statement-breakpoint
CREATE INDEX `repeats_of_task` ON `tasks` (`previous_task_id`);--> statement-breakpoint
CREATE INDEX `tasks_by_state` ON `tasks` (`done_at`,`due_at`);--> statement-breakpoint
CREATE TABLE `varroa_counts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`photo_key` text,
	`more_photo_keys` text NOT NULL,
	`detected_count` integer,
	`final_count` integer NOT NULL,
	`days` integer NOT NULL,
	`per_day` real NOT NULL,
	`severity` text NOT NULL,
	`points` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `counts_of_hive` ON `varroa_counts` (`hive_id`,`at`,`id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`fields` text NOT NULL,
	`before` text,
	`refusal` text,
	`resent` integer
);
--> statement-breakpoint
CREATE INDEX `changes_of_record` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `failed_changes` ON `outbox` (`id`) WHERE refusal is not null;--> statement-breakpoint
CREATE TABLE `photo_uploads` (
	`key` text PRIMARY KEY NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE TABLE `device_assignments` (
	`device_id` text NOT NULL,
	`hive_id` text NOT NULL,
	`from_at` text,
	`until_at` text
);
--> statement-breakpoint
CREATE INDEX `assignments_of_hive` ON `device_assignments` (`hive_id`);--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`hive_id` text,
	`calibration` text NOT NULL,
	`last_reading_at` text
);
--> statement-breakpoint
CREATE TABLE `device_polls` (
	`device_id` text PRIMARY KEY NOT NULL,
	`polled_at` text NOT NULL,
	`history_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`device_id` text NOT NULL,
	`at` text NOT NULL,
	`minutes` real NOT NULL,
	`weight_kg` real,
	`temp_c` real,
	`humidity_pct` real,
	PRIMARY KEY(`device_id`, `at`)
);
--> statement-breakpoint
CREATE INDEX `temperatures_of_device` ON `readings` (`device_id`,`at`) WHERE temp_c is not null;--> statement-breakpoint
CREATE TABLE `weather_cache` (
	`apiary_id` text PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`fetched_at` text NOT NULL,
	`hours` text NOT NULL
);
