CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT "categories_name_not_empty" CHECK("categories"."name" <> '')
);
--> statement-breakpoint
CREATE TABLE `performers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`group_name` text,
	`color` text NOT NULL,
	`sort_order` integer NOT NULL,
	`archived` integer NOT NULL,
	CONSTRAINT "performers_name_not_empty" CHECK("performers"."name" <> ''),
	CONSTRAINT "performers_color_is_hex" CHECK("performers"."color" GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
	CONSTRAINT "performers_archived_is_boolean" CHECK("performers"."archived" IN (0, 1))
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`date` text NOT NULL,
	`performer_id` text NOT NULL,
	`count` integer NOT NULL,
	`category_id` text,
	`memo` text,
	FOREIGN KEY (`performer_id`) REFERENCES `performers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "records_date_is_calendar_date" CHECK("records"."date" IS date("records"."date", '+0 days')),
	CONSTRAINT "records_count_is_integer" CHECK(typeof("records"."count") = 'integer'),
	CONSTRAINT "records_count_in_range" CHECK("records"."count" BETWEEN 1 AND 999)
);
--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`deleted_at`,`date`,`performer_id`,`category_id`,`count`);--> statement-breakpoint
CREATE INDEX `records_by_performer` ON `records` (`performer_id`,`deleted_at`,`date`,`category_id`,`count`);--> statement-breakpoint
CREATE INDEX `records_by_creation` ON `records` (`performer_id`,`deleted_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`deleted_at` text NOT NULL,
	`replacement_id` text,
	CONSTRAINT "tombstones_entity_type_is_known" CHECK("tombstones"."entity_type" IN ('performer', 'category', 'record'))
);
