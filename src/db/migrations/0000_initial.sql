CREATE TABLE `chatMessages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`chips` text NOT NULL,
	`urgent` integer NOT NULL,
	`action` text,
	`refillMedicationId` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deletedSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`deletedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`medicationId` text NOT NULL,
	`scheduledAt` integer NOT NULL,
	`localDate` text NOT NULL,
	`slot` text,
	`status` text NOT NULL,
	`notLogged` integer NOT NULL,
	`takenAt` integer,
	`amount` real NOT NULL,
	`doseUnit` text,
	`stockTaken` real NOT NULL,
	`graceFrom` integer,
	`snoozedUntil` integer,
	`dismissed` integer NOT NULL,
	`updatedAt` integer,
	FOREIGN KEY (`medicationId`) REFERENCES `medications`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `dosesByDate` ON `doses` (`localDate`,`status`,`medicationId`);--> statement-breakpoint
CREATE INDEX `dosesByMedication` ON `doses` (`medicationId`,`scheduledAt`,`status`);--> statement-breakpoint
CREATE INDEX `pendingDoses` ON `doses` (`localDate`) WHERE status = 'pending';--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`strength` real,
	`unit` text NOT NULL,
	`form` text NOT NULL,
	`doseAmount` real NOT NULL,
	`doseUnit` text,
	`scheduleType` text NOT NULL,
	`times` text NOT NULL,
	`intervalDays` integer,
	`intervalHours` integer,
	`weekdays` text,
	`cycleOnDays` integer,
	`cycleOffDays` integer,
	`startDate` text NOT NULL,
	`endDate` text,
	`anchorAt` integer,
	`scheduledSince` integer NOT NULL,
	`openFrom` text NOT NULL,
	`stock` real,
	`refillThreshold` real,
	`stockUpdatedAt` integer NOT NULL,
	`remindersOn` integer NOT NULL,
	`notes` text NOT NULL,
	`externalDrugId` text,
	`deletedAt` integer,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`notificationId` text PRIMARY KEY NOT NULL,
	`targetType` text NOT NULL,
	`targetId` text NOT NULL,
	`fireAt` integer NOT NULL,
	`doseIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`scheduledStart` integer NOT NULL,
	`timeZone` text NOT NULL,
	`durationMin` integer NOT NULL,
	`status` text NOT NULL,
	`notLogged` integer NOT NULL,
	`reminderOn` integer NOT NULL,
	`reminderLeadMin` integer NOT NULL,
	`bpPreSys` integer,
	`bpPreDia` integer,
	`bpPostSys` integer,
	`bpPostDia` integer,
	`weightPreKg` real,
	`weightPostKg` real,
	`targetWeightKg` real,
	`fluidRemovedMl` integer,
	`fillMl` integer,
	`drainMl` integer,
	`wellness` integer,
	`notes` text NOT NULL,
	`source` text NOT NULL,
	`seriesId` text,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessionsByStart` ON `sessions` (`scheduledStart`);--> statement-breakpoint
CREATE INDEX `sessionsByStatus` ON `sessions` (`status`,`scheduledStart`);--> statement-breakpoint
CREATE INDEX `sessionsByType` ON `sessions` (`type`,`scheduledStart`);