ALTER TABLE `apiaries` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `apiaries` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `events` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `events` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `events` ADD `keeps_length` integer;--> statement-breakpoint
ALTER TABLE `events` ADD `take_out_task_id` text;--> statement-breakpoint
ALTER TABLE `events` ADD `former_name` text;--> statement-breakpoint
ALTER TABLE `events` ADD `former_status` text;--> statement-breakpoint
ALTER TABLE `events` ADD `death_cause` text;--> statement-breakpoint
ALTER TABLE `events` ADD `origin` text;--> statement-breakpoint
CREATE INDEX `events_of_act` ON `events` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `treatments_of_task` ON `events` (`take_out_task_id`) WHERE take_out_task_id is not null;--> statement-breakpoint
ALTER TABLE `hives` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `hives` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `hives` ADD `flag_act_id` text;--> statement-breakpoint
ALTER TABLE `hives` ADD `former_flag` text;--> statement-breakpoint
ALTER TABLE `hives` ADD `former_flag_note` text;--> statement-breakpoint
ALTER TABLE `inspections` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `inspections` ADD `import_id` text;--> statement-breakpoint
CREATE INDEX `inspections_of_act` ON `inspections` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
ALTER TABLE `queen_observations` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `queen_observations` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `end_act_id` text;--> statement-breakpoint
ALTER TABLE `queens` ADD `restock_act_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `restock_act_id` text;--> statement-breakpoint
CREATE INDEX `tasks_of_act` ON `tasks` (`act_id`) WHERE act_id is not null;--> statement-breakpoint
CREATE INDEX `tasks_of_restock` ON `tasks` (`restock_act_id`) WHERE restock_act_id is not null;--> statement-breakpoint
ALTER TABLE `varroa_counts` ADD `act_id` text;--> statement-breakpoint
ALTER TABLE `varroa_counts` ADD `import_id` text;--> statement-breakpoint
CREATE INDEX `counts_of_act` ON `varroa_counts` (`act_id`) WHERE act_id is not null;