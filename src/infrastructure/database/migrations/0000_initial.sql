CREATE TABLE `parties` (
	`id` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`kind` text NOT NULL,
	`position` integer NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`license_no` text DEFAULT '' NOT NULL,
	`plate` text DEFAULT '' NOT NULL,
	`insurer` text DEFAULT '' NOT NULL,
	`policy_no` text DEFAULT '' NOT NULL,
	`vehicle` text DEFAULT '' NOT NULL,
	`color` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`owner` text DEFAULT '' NOT NULL,
	`left_scene` integer DEFAULT false NOT NULL,
	`impacts` text DEFAULT '[]' NOT NULL,
	`condition` text,
	`maneuvers` text DEFAULT '[]' NOT NULL,
	`statement` text DEFAULT '' NOT NULL,
	`involvement` text,
	`hurt` integer,
	`injuries` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `parties_by_report` ON `parties` (`report_id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`current_step` integer DEFAULT 1 NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`shared_at` text,
	`earlier_shared_at` text,
	`insurer_reminder_on` text,
	`awaited_shot` text,
	`occurred_at` text,
	`anyone_hurt` integer,
	`address` text DEFAULT '' NOT NULL,
	`lat` real,
	`lng` real,
	`other_vehicle_text` text DEFAULT '' NOT NULL,
	`property_damage` text DEFAULT '' NOT NULL,
	`my_name` text DEFAULT '' NOT NULL,
	`my_phone` text DEFAULT '' NOT NULL,
	`my_email` text DEFAULT '' NOT NULL,
	`my_address` text DEFAULT '' NOT NULL,
	`my_license_no` text DEFAULT '' NOT NULL,
	`own_vehicle_id` text,
	`own_vehicle` text DEFAULT '' NOT NULL,
	`own_plate` text DEFAULT '' NOT NULL,
	`own_vin` text DEFAULT '' NOT NULL,
	`own_owner` text DEFAULT '' NOT NULL,
	`own_insurer` text DEFAULT '' NOT NULL,
	`own_policy_no` text DEFAULT '' NOT NULL,
	`own_claims_phone` text DEFAULT '' NOT NULL,
	`own_impacts` text DEFAULT '[]' NOT NULL,
	`own_condition` text,
	`own_maneuvers` text DEFAULT '[]' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`road_condition` text,
	`weather` text DEFAULT '' NOT NULL,
	`police_attended` integer,
	`officer_name` text DEFAULT '' NOT NULL,
	`police_agency` text DEFAULT '' NOT NULL,
	`police_report_no` text DEFAULT '' NOT NULL,
	`claim_no` text DEFAULT '' NOT NULL,
	`include_photos` integer DEFAULT true NOT NULL,
	`include_witnesses` integer DEFAULT true NOT NULL,
	`include_gps` integer DEFAULT false NOT NULL,
	`include_my_identity` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sketches` (
	`report_id` text PRIMARY KEY NOT NULL,
	`drawing` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text,
	`series_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`number` text DEFAULT '' NOT NULL,
	`issuer` text DEFAULT '' NOT NULL,
	`claims_phone` text DEFAULT '' NOT NULL,
	`issued_on` text,
	`starts_on` text,
	`expires_on` text,
	`show_at_stop` integer DEFAULT false NOT NULL,
	`remind_enabled` integer DEFAULT false NOT NULL,
	`remind_lead_days` integer DEFAULT 30 NOT NULL,
	`remind_set_on` text,
	`notification_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `documents_by_vehicle` ON `documents` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `images` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text,
	`service_id` text,
	`report_id` text,
	`position` integer NOT NULL,
	`side` text,
	`caption` text DEFAULT '' NOT NULL,
	`category` text,
	`shot` text,
	`mime_type` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`byte_size` integer NOT NULL,
	`has_print_copy` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `images_by_document` ON `images` (`document_id`);--> statement-breakpoint
CREATE INDEX `images_by_service` ON `images` (`service_id`);--> statement-breakpoint
CREATE INDEX `images_by_report` ON `images` (`report_id`);--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer` integer,
	`cost_minor` integer,
	`currency` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`fuel_quantity` real,
	`fuel_unit` text,
	`full_tank` integer DEFAULT false NOT NULL,
	`missed_fill_up` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `readings_by_date` ON `readings` (`vehicle_id`,`date`,`odometer`);--> statement-breakpoint
CREATE INDEX `readings_by_odometer` ON `readings` (`vehicle_id`,`odometer`);--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`service_type` text NOT NULL,
	`every_distance` integer,
	`every_months` integer,
	`remind_enabled` integer DEFAULT true NOT NULL,
	`started_on` text NOT NULL,
	`start_odometer` integer,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `schedules_by_vehicle` ON `schedules` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer` integer,
	`cost_minor` integer,
	`currency` text DEFAULT '' NOT NULL,
	`service_type` text NOT NULL,
	`jobs` text NOT NULL,
	`shop` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`other_expense` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `services_by_date` ON `services` (`vehicle_id`,`date`,`odometer`);--> statement-breakpoint
CREATE INDEX `services_by_odometer` ON `services` (`vehicle_id`,`odometer`);--> statement-breakpoint
CREATE INDEX `services_by_day` ON `services` (`date`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`default_lead_days` integer NOT NULL,
	`unit` text,
	`last_unlock_at` text,
	`pinning_tip_seen` integer DEFAULT false NOT NULL,
	`last_backup_at` text,
	`backup_nudge_dismissed_at` text,
	`my_name` text DEFAULT '' NOT NULL,
	`my_phone` text DEFAULT '' NOT NULL,
	`my_email` text DEFAULT '' NOT NULL,
	`my_address` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`nickname` text DEFAULT '' NOT NULL,
	`make` text DEFAULT '' NOT NULL,
	`model` text DEFAULT '' NOT NULL,
	`year` integer,
	`plate` text NOT NULL,
	`vin` text DEFAULT '' NOT NULL,
	`unit` text NOT NULL,
	`tint` integer DEFAULT 0 NOT NULL,
	`archived_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
