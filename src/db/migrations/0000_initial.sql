CREATE TABLE `grade_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`point_id` text NOT NULL,
	`name` text NOT NULL,
	`dx_per_step_mm` real NOT NULL,
	`dy_per_step_mm` real NOT NULL,
	`breaks` text NOT NULL,
	`rationale` text NOT NULL,
	FOREIGN KEY (`point_id`) REFERENCES `points`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `grade_rules_point_id_unique` ON `grade_rules` (`point_id`);--> statement-breakpoint
CREATE TABLE `markings` (
	`id` text PRIMARY KEY NOT NULL,
	`piece_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`is_closed` integer NOT NULL,
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `markings_piece_id` ON `markings` (`piece_id`);--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`style_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`spans` text NOT NULL,
	`multiplier` real NOT NULL,
	`chart_column` text,
	`tolerance_mm` real NOT NULL,
	FOREIGN KEY (`style_id`) REFERENCES `styles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `measurements_style_id` ON `measurements` (`style_id`);--> statement-breakpoint
CREATE TABLE `notches` (
	`id` text PRIMARY KEY NOT NULL,
	`point_id` text NOT NULL,
	`type` text NOT NULL,
	`label` text,
	FOREIGN KEY (`point_id`) REFERENCES `points`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notches_point_id_unique` ON `notches` (`point_id`);--> statement-breakpoint
CREATE TABLE `pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`style_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`seam_allowance_mm` real,
	`is_allowance_included` integer NOT NULL,
	`cut_quantity` integer NOT NULL,
	`mirrored` integer NOT NULL,
	`notes` text NOT NULL,
	`grainline` text,
	FOREIGN KEY (`style_id`) REFERENCES `styles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pieces_style_id` ON `pieces` (`style_id`);--> statement-breakpoint
CREATE TABLE `points` (
	`id` text PRIMARY KEY NOT NULL,
	`piece_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`marking_id` text,
	`x_mm` real NOT NULL,
	`y_mm` real NOT NULL,
	`kind` text NOT NULL,
	`edge_curve_points` text NOT NULL,
	`edge_finish` text NOT NULL,
	`edge_allowance_mm` real,
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`marking_id`) REFERENCES `markings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `points_piece_id` ON `points` (`piece_id`);--> statement-breakpoint
CREATE INDEX `points_marking_id` ON `points` (`marking_id`);--> statement-breakpoint
CREATE TABLE `seam_pairs` (
	`id` text PRIMARY KEY NOT NULL,
	`style_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`side_a` text NOT NULL,
	`side_b` text NOT NULL,
	`ease_mm` real NOT NULL,
	`tolerance_mm` real NOT NULL,
	FOREIGN KEY (`style_id`) REFERENCES `styles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `seam_pairs_style_id` ON `seam_pairs` (`style_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sizes` (
	`id` text PRIMARY KEY NOT NULL,
	`style_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`name` text NOT NULL,
	`step` integer NOT NULL,
	`bust_mm` real,
	`waist_mm` real,
	`hip_mm` real,
	`back_length_mm` real,
	FOREIGN KEY (`style_id`) REFERENCES `styles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sizes_style_id` ON `sizes` (`style_id`);--> statement-breakpoint
CREATE TABLE `styles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`revision_label` text NOT NULL,
	`parent_style_id` text,
	`family_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`last_audit_status` text NOT NULL,
	FOREIGN KEY (`parent_style_id`) REFERENCES `styles`(`id`) ON UPDATE no action ON DELETE set null
);
