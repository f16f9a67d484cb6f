CREATE TABLE `box_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text,
	`act_id` text,
	`import_id` text,
	`hive_id` text NOT NULL,
	`at` text NOT NULL,
	`supers_added` integer,
	`brood_boxes` integer,
	`supers` integer,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `box_changes_of_act` ON `box_changes` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `box_changes_of_hive` ON `box_changes` (`hive_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `counted_brood_boxes_of_hive` ON `box_changes` (`hive_id`,`at`,`id`) WHERE brood_boxes is not null;--> statement-breakpoint
CREATE INDEX `counted_supers_of_hive` ON `box_changes` (`hive_id`,`at`,`id`) WHERE supers is not null;--> statement-breakpoint
ALTER TABLE `inspections` ADD `frames_of_brood` real;--> statement-breakpoint
ALTER TABLE `inspections` ADD `cell_stage` text;--> statement-breakpoint
ALTER TABLE `inspections` ADD `cell_purpose` text;--> statement-breakpoint
ALTER TABLE `inspections` ADD `brood_boxes` integer;--> statement-breakpoint
ALTER TABLE `inspections` ADD `supers` integer;--> statement-breakpoint
CREATE INDEX `bees_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE frames_of_bees is not null;--> statement-breakpoint
CREATE INDEX `brood_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE frames_of_brood is not null;--> statement-breakpoint
CREATE INDEX `stores_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE frames_of_stores is not null;--> statement-breakpoint
CREATE INDEX `brood_boxes_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE brood_boxes is not null;--> statement-breakpoint
CREATE INDEX `supers_of_hive` ON `inspections` (`hive_id`,`at`,`id`) WHERE supers is not null;