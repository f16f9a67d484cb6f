CREATE TABLE `former_places` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `newer_records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`updated_at` text NOT NULL,
	`fields` text NOT NULL,
	`field_times` text
);
