CREATE TABLE `queen_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`left_with` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plans_of_act` ON `queen_plans` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `plans_of_hive` ON `queen_plans` (`hive_id`,`at`,`id`);--> statement-breakpoint
CREATE TABLE `weighings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`weight_kg` real NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weights_of_act` ON `weighings` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `weights_of_hive` ON `weighings` (`hive_id`,`at`,`id`);--> statement-breakpoint
ALTER TABLE `apiaries` ADD `winter_rest_until` text;--> statement-breakpoint
ALTER TABLE `apiaries` ADD `winter_target_kg` real;--> statement-breakpoint
ALTER TABLE `hives` ADD `empty_kg` real;--> statement-breakpoint
ALTER TABLE `hives` ADD `frame_kg` real;--> statement-breakpoint
ALTER TABLE `hives` ADD `winter_target_kg` real;--> statement-breakpoint
ALTER TABLE `inspections` ADD `foulbrood_cleared_on` text;--> statement-breakpoint
ALTER TABLE `inspections` ADD `bring` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `foulbrood_of_hive` ON `inspections` (`hive_id`,`at`) WHERE instr(health_signs, 'suspectedFoulbrood') > 0 and foulbrood_cleared_on is null;--> statement-breakpoint
CREATE INDEX `eggs_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE eggs_seen is not null;--> statement-breakpoint
ALTER TABLE `tasks` ADD `plan_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `plan_step` text;--> statement-breakpoint
CREATE INDEX `tasks_of_plan` ON `tasks` (`plan_id`) WHERE plan_id is not null;--> statement-breakpoint
CREATE INDEX `restocks_of_hive` ON `events` (`hive_id`,`kind`,`change`,`at`) WHERE change = 'restocked';