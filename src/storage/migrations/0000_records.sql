CREATE TABLE `contact_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contact_members` (
	`group_id` text NOT NULL,
	`contact_id` text NOT NULL,
	PRIMARY KEY(`group_id`, `contact_id`),
	FOREIGN KEY (`group_id`) REFERENCES `contact_groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`contact_id`) REFERENCES `contacts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `contact_members_contact` ON `contact_members` (`contact_id`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` blob NOT NULL,
	`name_parts` blob NOT NULL,
	`fields` blob NOT NULL,
	`notes` blob NOT NULL,
	`face_item_id` text,
	`photo_id` text,
	`updated_at` integer NOT NULL,
	`trashed_at` integer,
	FOREIGN KEY (`face_item_id`) REFERENCES `vault_items`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`photo_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `contacts_photo_id_unique` ON `contacts` (`photo_id`);--> statement-breakpoint
CREATE INDEX `contacts_face` ON `contacts` (`face_item_id`);--> statement-breakpoint
CREATE INDEX `contacts_trashed` ON `contacts` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE TABLE `blobs` (
	`id` text PRIMARY KEY NOT NULL,
	`key` blob NOT NULL,
	`size` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`name` text PRIMARY KEY NOT NULL,
	`json` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`long` integer NOT NULL,
	`title` blob NOT NULL,
	`passage` blob NOT NULL,
	`words` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `search_entries_record` ON `search_entries` (`kind`,`record_id`);--> statement-breakpoint
CREATE TABLE `hints` (
	`id` text PRIMARY KEY NOT NULL,
	`site` blob NOT NULL,
	`username` blob NOT NULL,
	`hint` blob NOT NULL,
	`updated_at` integer NOT NULL,
	`trashed_at` integer
);
--> statement-breakpoint
CREATE INDEX `hints_trashed` ON `hints` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`regimen_id` text NOT NULL,
	`day` text NOT NULL,
	`time` text NOT NULL,
	`scheduled` integer NOT NULL,
	`status` text NOT NULL,
	`taken_at` integer,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`regimen_id`) REFERENCES `regimens`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `dose_logs_by_day` ON `dose_logs` (`medication_id`,`day`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_taking` ON `dose_logs` (`medication_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_regimen` ON `dose_logs` (`regimen_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`day` text NOT NULL,
	`spending` blob NOT NULL,
	`note` blob NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expenses_by_day` ON `expenses` (`profile_id`,`day`,`created_at`);--> statement-breakpoint
CREATE TABLE `habit_logs` (
	`habit_id` text NOT NULL,
	`day` text NOT NULL,
	PRIMARY KEY(`habit_id`, `day`),
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`name` blob NOT NULL,
	`target_per_week` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `habits_by_profile` ON `habits` (`profile_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`name` blob NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `medications_by_profile` ON `medications` (`profile_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` blob,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`type` text NOT NULL,
	`day` text NOT NULL,
	`time` text NOT NULL,
	`measure` blob NOT NULL,
	`note` blob NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `readings_by_day` ON `readings` (`profile_id`,`type`,`day`,`time`);--> statement-breakpoint
CREATE TABLE `regimens` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`revision` integer NOT NULL,
	`since_day` text NOT NULL,
	`since_time` text NOT NULL,
	`dose` blob NOT NULL,
	`times` text NOT NULL,
	`active` integer NOT NULL,
	FOREIGN KEY (`medication_id`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `regimens_by_medication` ON `regimens` (`medication_id`,`revision`);--> statement-breakpoint
CREATE TABLE `intruder_events` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`attempts` integer NOT NULL,
	`photo_id` text,
	FOREIGN KEY (`photo_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `intruder_events_photo_id_unique` ON `intruder_events` (`photo_id`);--> statement-breakpoint
CREATE INDEX `intruder_events_by_date` ON `intruder_events` (`at`,`attempts`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`color` text DEFAULT 'none' NOT NULL,
	`pinned` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`unindexed` integer DEFAULT false NOT NULL,
	`trashed_at` integer,
	`title` blob NOT NULL,
	`preview` blob NOT NULL,
	`body` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_unindexed` ON `notes` (`unindexed`);--> statement-breakpoint
CREATE INDEX `notes_by_date` ON `notes` (`trashed_at`,`pinned`,`updated_at`);--> statement-breakpoint
CREATE INDEX `notes_by_color` ON `notes` (`trashed_at`,`color`,`pinned`,`updated_at`);--> statement-breakpoint
CREATE TABLE `voice_clip_parts` (
	`clip_id` text NOT NULL,
	`start` integer NOT NULL,
	`blob_id` text NOT NULL,
	PRIMARY KEY(`clip_id`, `start`),
	FOREIGN KEY (`clip_id`) REFERENCES `voice_clips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blob_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `voice_clip_parts_blob_id_unique` ON `voice_clip_parts` (`blob_id`);--> statement-breakpoint
CREATE TABLE `voice_clips` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`sample_rate` integer NOT NULL,
	`size` integer NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `voice_clips_by_note` ON `voice_clips` (`note_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` blob NOT NULL,
	`body` blob NOT NULL,
	`repeat` text NOT NULL,
	`first_at` integer NOT NULL,
	`first_day` text NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`every_hours` integer NOT NULL,
	`status` text NOT NULL,
	`done_through` integer NOT NULL,
	`snoozed_until` integer,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_by_status` ON `reminders` (`status`,`updated_at`);--> statement-breakpoint
CREATE TABLE `scan_pages` (
	`id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`photo_id` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`corners` blob NOT NULL,
	`quarter_turns` integer NOT NULL,
	`shadows_removed` integer NOT NULL,
	`preview_id` text NOT NULL,
	`hidden` integer NOT NULL,
	FOREIGN KEY (`photo_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`preview_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `scan_pages_photo_id_unique` ON `scan_pages` (`photo_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `scan_pages_preview_id_unique` ON `scan_pages` (`preview_id`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text,
	`name` blob NOT NULL,
	`hidden` integer NOT NULL,
	`created_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `folders_parent` ON `folders` (`parent_id`);--> statement-breakpoint
CREATE TABLE `pending_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`folder_id` text,
	`name` blob NOT NULL,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vault_items` (
	`id` text PRIMARY KEY NOT NULL,
	`folder_id` text,
	`kind` text NOT NULL,
	`name` blob NOT NULL,
	`mime` blob NOT NULL,
	`size` integer NOT NULL,
	`blob_id` text NOT NULL,
	`thumbnail_id` text,
	`created_at` integer NOT NULL,
	`trashed_at` integer,
	`text` blob,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`blob_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`thumbnail_id`) REFERENCES `blobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vault_items_blob_id_unique` ON `vault_items` (`blob_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `vault_items_thumbnail_id_unique` ON `vault_items` (`thumbnail_id`);--> statement-breakpoint
CREATE INDEX `vault_items_by_date` ON `vault_items` (`folder_id`,`trashed_at`,`created_at`);--> statement-breakpoint
CREATE INDEX `vault_items_by_size` ON `vault_items` (`folder_id`,`trashed_at`,`size`);--> statement-breakpoint
CREATE INDEX `vault_items_trashed` ON `vault_items` (`trashed_at`) WHERE trashed_at is not null;