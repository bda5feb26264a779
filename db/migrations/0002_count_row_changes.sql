INSERT INTO `backup_state` (`id`) VALUES (1);
--> statement-breakpoint
CREATE TRIGGER `performers_count_insert` AFTER INSERT ON `performers` BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `performers_count_update` AFTER UPDATE ON `performers` BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
-- Purging a soft-deleted row is not a change: the update that set deleted_at was already counted.
CREATE TRIGGER `performers_count_delete` AFTER DELETE ON `performers` WHEN OLD.`deleted_at` IS NULL BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `categories_count_insert` AFTER INSERT ON `categories` BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `categories_count_update` AFTER UPDATE ON `categories` BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `categories_count_delete` AFTER DELETE ON `categories` WHEN OLD.`deleted_at` IS NULL BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `records_count_insert` AFTER INSERT ON `records` BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `records_count_update` AFTER UPDATE ON `records` BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
--> statement-breakpoint
CREATE TRIGGER `records_count_delete` AFTER DELETE ON `records` WHEN OLD.`deleted_at` IS NULL BEGIN
	UPDATE `backup_state` SET `change_count` = `change_count` + 1 WHERE `id` = 1;
END;
