ALTER TABLE `events` ADD `volume` real;--> statement-breakpoint
ALTER TABLE `events` ADD `volume_unit` text;