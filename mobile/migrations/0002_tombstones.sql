CREATE TABLE `lost_texts` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`field` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `each_lost_text_once` ON `lost_texts` (`id`,`field`,`text`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`updated_at` text NOT NULL,
	`seen` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `outbox` ADD `before_times` text;--> statement-breakpoint
ALTER TABLE `outbox` ADD `seen` text;--> statement-breakpoint
UPDATE `outbox` SET `seen` = (SELECT `value` ->> 'cursor' FROM `local_values` WHERE `key` = 'sync')
WHERE `fields` ->> 'deletedAt' IS NOT NULL;--> statement-breakpoint
UPDATE `outbox` SET `fields` = (
	SELECT json_group_object(`key`, json(`fields` -> `key`)) FROM json_each(`fields`)
	WHERE `key` NOT IN ('flag', 'flagNote', 'lastDayOn', 'withdrawalDays', 'withdrawalEndsOn', 'finalCount', 'days')
		OR `fields` -> `key` IS NOT `before` -> `key`
)
WHERE `before` IS NOT NULL AND `resent` IS NULL;--> statement-breakpoint
UPDATE `outbox` SET `fields` = json_remove(`fields`, '$.photoKey', '$.morePhotoKeys', '$.points', '$.detectedCount')
WHERE `type` = 'varroaCount' AND `resent` IS NULL
	AND json_extract(`fields`, '$.photoKey', '$.morePhotoKeys', '$.points', '$.detectedCount')
	= json_extract(`before`, '$.photoKey', '$.morePhotoKeys', '$.points', '$.detectedCount');
