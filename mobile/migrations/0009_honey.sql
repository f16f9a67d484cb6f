CREATE TABLE `apiary_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`apiary_id` text NOT NULL,
	`at` text NOT NULL,
	`note` text NOT NULL,
	`photo_keys` text NOT NULL,
	`removed_photo_keys` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_of_apiary` ON `apiary_notes` (`apiary_id`,`at`);--> statement-breakpoint
CREATE TABLE `honey_lots` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`lot_number` text NOT NULL,
	`extracted_on` text NOT NULL,
	`lot_kg` real,
	`frames_per_super` integer,
	`variety` text,
	`water_percent` real,
	`best_before_on` text,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `honey_takes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`supers_taken` integer,
	`frames` integer,
	`lot_id` text,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `takes_of_act` ON `honey_takes` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `takes_of_lot` ON `honey_takes` (`lot_id`) WHERE lot_id is not null;--> statement-breakpoint
CREATE INDEX `takes_of_hive` ON `honey_takes` (`hive_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `takes_by_time` ON `honey_takes` (`at`);--> statement-breakpoint
ALTER TABLE `apiaries` ADD `put_away` integer;--> statement-breakpoint
ALTER TABLE `events` ADD `is_estimate` integer;--> statement-breakpoint
ALTER TABLE `events` ADD `lot_id` text;--> statement-breakpoint
CREATE INDEX `harvests_of_lot` ON `events` (`lot_id`) WHERE lot_id is not null;--> statement-breakpoint
ALTER TABLE `queens` ADD `breeder` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `breeding_line` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `mother_name` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `mother_id` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `clipped` integer;