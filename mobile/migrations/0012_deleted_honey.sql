ALTER TABLE `honey_lots` ADD `deleted_frames` integer;--> statement-breakpoint
ALTER TABLE `honey_lots` ADD `deleted_kg` real;