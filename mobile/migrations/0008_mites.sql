CREATE TABLE `mite_washes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`wash_method` text,
	`mites` integer NOT NULL,
	`bees` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `washes_of_act` ON `mite_washes` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `washes_of_hive` ON `mite_washes` (`hive_id`,`at`,`id`);--> statement-breakpoint
ALTER TABLE `events` ADD `course_id` text;--> statement-breakpoint
ALTER TABLE `events` ADD `pass` integer;--> statement-breakpoint
ALTER TABLE `events` ADD `passes` integer;--> statement-breakpoint
ALTER TABLE `events` ADD `pass_every_days` integer;--> statement-breakpoint
CREATE INDEX `treatments_of_course` ON `events` (`course_id`) WHERE course_id is not null;--> statement-breakpoint
ALTER TABLE `tasks` ADD `course_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `pass` integer;--> statement-breakpoint
ALTER TABLE `tasks` ADD `done_act_id` text;--> statement-breakpoint
CREATE INDEX `tasks_of_course` ON `tasks` (`course_id`) WHERE course_id is not null;--> statement-breakpoint
CREATE INDEX `tasks_done_by_act` ON `tasks` (`done_act_id`) WHERE done_act_id is not null;