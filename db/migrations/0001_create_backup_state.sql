CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text,
	`email` text,
	`is_session_expired` integer DEFAULT false NOT NULL,
	`status` text DEFAULT 'idle' NOT NULL,
	`operation` text DEFAULT 'backup' NOT NULL,
	`last_error` text,
	`base_revision` text,
	`last_backup_at` text,
	`change_count` integer DEFAULT 0 NOT NULL,
	`backed_up_change_count` integer,
	`backed_up_week_start` text,
	CONSTRAINT "backup_state_has_one_row" CHECK("backup_state"."id" = 1)
);
