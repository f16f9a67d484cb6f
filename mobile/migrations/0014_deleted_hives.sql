ALTER TABLE `hives` ADD `empty_kg_act_id` text;--> statement-breakpoint
ALTER TABLE `honey_lots` ADD `deleted_hives` text DEFAULT '[]' NOT NULL;