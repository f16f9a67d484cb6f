CREATE TABLE `weight_drops` (
	`device_id` text NOT NULL,
	`at` text NOT NULL,
	`kg` real NOT NULL,
	PRIMARY KEY(`device_id`, `at`)
);
--> statement-breakpoint
ALTER TABLE `devices` ADD `calibrated_at` text;--> statement-breakpoint
ALTER TABLE `devices` ADD `interval_minutes` real;