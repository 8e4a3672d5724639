CREATE TABLE `amp_channels` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`ampId` text NOT NULL,
	`output` text NOT NULL,
	`destination` text,
	`loadOhms` real,
	`mode` text NOT NULL,
	`gainDb` real,
	`limiter` text,
	`tapWatts` real,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`ampId`) REFERENCES `amps`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `amp_channels_projectId` ON `amp_channels` (`projectId`);--> statement-breakpoint
CREATE INDEX `amp_channels_ampId` ON `amp_channels` (`ampId`);--> statement-breakpoint
CREATE TABLE `amps` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `amps_projectId` ON `amps` (`projectId`);--> statement-breakpoint
CREATE TABLE `cable_ends` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`connectorId` text,
	`gender` text NOT NULL,
	`connectorCount` integer NOT NULL,
	`ferruleAwg` integer,
	`ferruleConductors` integer,
	`hsEnabled` integer NOT NULL,
	`hsLength` integer,
	`hsUnit` text NOT NULL,
	`hsSize` text,
	`hsColour` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`connectorId`) REFERENCES `connectors`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `cable_ends_projectId` ON `cable_ends` (`projectId`);--> statement-breakpoint
CREATE INDEX `cable_ends_connectorId` ON `cable_ends` (`connectorId`);--> statement-breakpoint
CREATE TABLE `cable_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`label` text NOT NULL,
	`cableSpecId` text NOT NULL,
	`endAId` text NOT NULL,
	`endBId` text NOT NULL,
	`collar` text,
	`jacketColour` text NOT NULL,
	`quantity` integer NOT NULL,
	`lengthEach` integer NOT NULL,
	`sortOrder` real NOT NULL,
	`fromRoomId` text,
	`toRoomId` text,
	`note` text,
	`bought` integer NOT NULL,
	`numberEachPiece` integer NOT NULL,
	`estimated` integer NOT NULL,
	`throughVoid` integer NOT NULL,
	`acceptedWarnings` text NOT NULL,
	`cutCount` integer NOT NULL,
	`labelledCount` integer NOT NULL,
	`endACount` integer NOT NULL,
	`endBCount` integer NOT NULL,
	`testedCount` integer NOT NULL,
	`changedAfterCutting` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`cableSpecId`) REFERENCES `cable_specs`(`id`) ON UPDATE no action ON DELETE restrict,
	FOREIGN KEY (`endAId`) REFERENCES `cable_ends`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`endBId`) REFERENCES `cable_ends`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fromRoomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`toRoomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `cable_runs_projectId` ON `cable_runs` (`projectId`);--> statement-breakpoint
CREATE INDEX `cable_runs_cableSpecId` ON `cable_runs` (`cableSpecId`);--> statement-breakpoint
CREATE INDEX `cable_runs_endAId` ON `cable_runs` (`endAId`);--> statement-breakpoint
CREATE INDEX `cable_runs_endBId` ON `cable_runs` (`endBId`);--> statement-breakpoint
CREATE INDEX `cable_runs_fromRoomId` ON `cable_runs` (`fromRoomId`);--> statement-breakpoint
CREATE INDEX `cable_runs_toRoomId` ON `cable_runs` (`toRoomId`);--> statement-breakpoint
CREATE TABLE `totals_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`sparePercent` integer,
	`reelLength` integer,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `totals_settings_projectId` ON `totals_settings` (`projectId`);--> statement-breakpoint
CREATE TABLE `cable_specs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`builtIn` integer NOT NULL,
	`cableTypeId` text NOT NULL,
	`isGeneric` integer NOT NULL,
	`conductors` integer,
	`shieldCount` integer,
	`awg` integer,
	`areaMm2` real,
	`outerDiameter` integer,
	`impedanceOhms` integer,
	`maxRunLength` integer,
	`isPlenum` integer,
	`isUsuallyBought` integer NOT NULL,
	FOREIGN KEY (`cableTypeId`) REFERENCES `cable_types`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE TABLE `cable_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`builtIn` integer NOT NULL,
	`labelPrefix` text
);
--> statement-breakpoint
CREATE TABLE `connector_families` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`builtIn` integer NOT NULL,
	`parentId` text,
	`isHeading` integer NOT NULL,
	`artKey` text NOT NULL,
	FOREIGN KEY (`parentId`) REFERENCES `connector_families`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE TABLE `connectors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`builtIn` integer NOT NULL,
	`familyId` text NOT NULL,
	`genders` text NOT NULL,
	`genderWording` text NOT NULL,
	`artKey` text NOT NULL,
	`contactCount` integer,
	`impedanceOhms` integer,
	`maxCableDiameter` integer,
	`thickestAwg` integer,
	`isPanel` integer NOT NULL,
	`hasScrewTerminals` integer NOT NULL,
	`isMains` integer NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `connector_families`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text,
	`values` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `endpoint_connectors` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`endpointId` text NOT NULL,
	`connectorId` text NOT NULL,
	`gender` text NOT NULL,
	`count` integer NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`endpointId`) REFERENCES `endpoints`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`connectorId`) REFERENCES `connectors`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `endpoint_connectors_projectId` ON `endpoint_connectors` (`projectId`);--> statement-breakpoint
CREATE INDEX `endpoint_connectors_endpointId` ON `endpoint_connectors` (`endpointId`);--> statement-breakpoint
CREATE INDEX `endpoint_connectors_connectorId` ON `endpoint_connectors` (`connectorId`);--> statement-breakpoint
CREATE TABLE `endpoints` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`roomId` text,
	`location` text,
	`connectors` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `endpoints_projectId` ON `endpoints` (`projectId`);--> statement-breakpoint
CREATE INDEX `endpoints_roomId` ON `endpoints` (`roomId`);--> statement-breakpoint
CREATE TABLE `fat_devices` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`gearId` text,
	`ampId` text,
	`switchId` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`gearId`) REFERENCES `gear`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`ampId`) REFERENCES `amps`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`switchId`) REFERENCES `switches`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `fat_devices_projectId` ON `fat_devices` (`projectId`);--> statement-breakpoint
CREATE INDEX `fat_devices_gearId` ON `fat_devices` (`gearId`);--> statement-breakpoint
CREATE INDEX `fat_devices_ampId` ON `fat_devices` (`ampId`);--> statement-breakpoint
CREATE INDEX `fat_devices_switchId` ON `fat_devices` (`switchId`);--> statement-breakpoint
CREATE TABLE `fat_items` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`fatDeviceId` text NOT NULL,
	`heading` text NOT NULL,
	`programBlock` text,
	`text` text NOT NULL,
	`result` text NOT NULL,
	`note` text,
	`testedAt` text,
	`templateKey` text,
	`routeId` text,
	`ampChannelId` text,
	`expectedValue` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fatDeviceId`) REFERENCES `fat_devices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`routeId`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`ampChannelId`) REFERENCES `amp_channels`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `fat_items_projectId` ON `fat_items` (`projectId`);--> statement-breakpoint
CREATE INDEX `fat_items_fatDeviceId` ON `fat_items` (`fatDeviceId`);--> statement-breakpoint
CREATE INDEX `fat_items_routeId` ON `fat_items` (`routeId`);--> statement-breakpoint
CREATE INDEX `fat_items_ampChannelId` ON `fat_items` (`ampChannelId`);--> statement-breakpoint
CREATE TABLE `saved_leads` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`cableSpecId` text NOT NULL,
	`endA` text NOT NULL,
	`endB` text NOT NULL,
	`collar` text,
	`jacketColour` text NOT NULL,
	`bought` integer NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`cableSpecId`) REFERENCES `cable_specs`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`body` text NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notes_projectId` ON `notes` (`projectId`);--> statement-breakpoint
CREATE TABLE `return_items` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`item` text NOT NULL,
	`qty` integer NOT NULL,
	`reason` text NOT NULL,
	`status` text NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `return_items_projectId` ON `return_items` (`projectId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`localUri` text NOT NULL,
	`thumbnailUri` text NOT NULL,
	`caption` text,
	`takenAt` text NOT NULL,
	`roomId` text,
	`questionId` text,
	`subject` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `photos_projectId` ON `photos` (`projectId`);--> statement-breakpoint
CREATE INDEX `photos_roomId` ON `photos` (`roomId`);--> statement-breakpoint
CREATE INDEX `photos_questionId` ON `photos` (`questionId`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`client` text,
	`site` text,
	`jobNo` text,
	`lengthUnit` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `gear` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`ru` integer NOT NULL,
	`depth` integer NOT NULL,
	`depthUnit` text NOT NULL,
	`plug` text NOT NULL,
	`plugCount` integer NOT NULL,
	`rackScrews` integer NOT NULL,
	`drawA` integer,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `gear_projectId` ON `gear` (`projectId`);--> statement-breakpoint
CREATE TABLE `rack_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`screwsPerRu` integer NOT NULL,
	`circuitCapacityA` integer NOT NULL,
	`circuitLoadFactor` real NOT NULL,
	`roomId` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `rack_settings_projectId` ON `rack_settings` (`projectId`);--> statement-breakpoint
CREATE INDEX `rack_settings_roomId` ON `rack_settings` (`roomId`);--> statement-breakpoint
CREATE TABLE `branding_headers` (
	`id` text PRIMARY KEY NOT NULL,
	`imageUri` text,
	`text` text
);
--> statement-breakpoint
CREATE TABLE `contact_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`name` text NOT NULL,
	`company` text,
	`phone` text,
	`email` text,
	`sortOrder` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `export_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`excludedSections` text NOT NULL,
	`paper` text NOT NULL,
	`toPresetId` text,
	`fromPresetId` text,
	`branded` integer NOT NULL,
	`notes` text NOT NULL,
	`surveyOwner` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`toPresetId`) REFERENCES `contact_presets`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`fromPresetId`) REFERENCES `contact_presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `export_settings_projectId` ON `export_settings` (`projectId`);--> statement-breakpoint
CREATE INDEX `export_settings_toPresetId` ON `export_settings` (`toPresetId`);--> statement-breakpoint
CREATE INDEX `export_settings_fromPresetId` ON `export_settings` (`fromPresetId`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`surveyed` integer NOT NULL,
	`copyConfirmed` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rooms_projectId` ON `rooms` (`projectId`);--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`source` text NOT NULL,
	`destination` text NOT NULL,
	`signal` text NOT NULL,
	`cableRunId` text,
	`note` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`cableRunId`) REFERENCES `cable_runs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `routes_projectId` ON `routes` (`projectId`);--> statement-breakpoint
CREATE INDEX `routes_cableRunId` ON `routes` (`cableRunId`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`appearance` text NOT NULL,
	`defaultLengthUnit` text NOT NULL,
	`defaultPaper` text NOT NULL,
	`lastBackupAt` text,
	`catalogVersion` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cable_type_standards` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`cableTypeId` text NOT NULL,
	`labelPrefix` text,
	`jacketColour` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`cableTypeId`) REFERENCES `cable_types`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `cable_type_standards_projectId` ON `cable_type_standards` (`projectId`);--> statement-breakpoint
CREATE INDEX `cable_type_standards_cableTypeId` ON `cable_type_standards` (`cableTypeId`);--> statement-breakpoint
CREATE TABLE `standards` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`body` text NOT NULL,
	`labelScheme` text,
	`colourRules` text,
	`hsEnabled` integer NOT NULL,
	`hsLength` integer,
	`hsUnit` text NOT NULL,
	`hsSize` text,
	`hsColour` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `standards_projectId` ON `standards` (`projectId`);--> statement-breakpoint
CREATE TABLE `action_closures` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`roomId` text,
	`questionId` text NOT NULL,
	`closedAnswer` text NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `action_closures_projectId` ON `action_closures` (`projectId`);--> statement-breakpoint
CREATE INDEX `action_closures_roomId` ON `action_closures` (`roomId`);--> statement-breakpoint
CREATE INDEX `action_closures_questionId` ON `action_closures` (`questionId`);--> statement-breakpoint
CREATE TABLE `custom_actions` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`roomId` text,
	`text` text NOT NULL,
	`owner` text NOT NULL,
	`stop` integer NOT NULL,
	`closingNote` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `custom_actions_projectId` ON `custom_actions` (`projectId`);--> statement-breakpoint
CREATE INDEX `custom_actions_roomId` ON `custom_actions` (`roomId`);--> statement-breakpoint
CREATE TABLE `custom_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`section` text NOT NULL,
	`scope` text NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `custom_questions_projectId` ON `custom_questions` (`projectId`);--> statement-breakpoint
CREATE TABLE `measured_routes` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`length` integer NOT NULL,
	`fromRoomId` text,
	`toRoomId` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fromRoomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`toRoomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `measured_routes_projectId` ON `measured_routes` (`projectId`);--> statement-breakpoint
CREATE INDEX `measured_routes_fromRoomId` ON `measured_routes` (`fromRoomId`);--> statement-breakpoint
CREATE INDEX `measured_routes_toRoomId` ON `measured_routes` (`toRoomId`);--> statement-breakpoint
CREATE TABLE `section_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`roomId` text,
	`section` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `section_notes_projectId` ON `section_notes` (`projectId`);--> statement-breakpoint
CREATE INDEX `section_notes_roomId` ON `section_notes` (`roomId`);--> statement-breakpoint
CREATE TABLE `survey_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`roomId` text,
	`section` text NOT NULL,
	`questionId` text NOT NULL,
	`question` text NOT NULL,
	`state` text NOT NULL,
	`yes` integer,
	`value` text,
	`formattedValue` text,
	`text` text,
	`copied` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `survey_answers_projectId` ON `survey_answers` (`projectId`);--> statement-breakpoint
CREATE INDEX `survey_answers_roomId` ON `survey_answers` (`roomId`);--> statement-breakpoint
CREATE INDEX `survey_answers_questionId` ON `survey_answers` (`questionId`);--> statement-breakpoint
CREATE TABLE `survey_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`mode` text NOT NULL,
	`lastPage` text,
	`lastAreaId` text,
	`lastQuestionId` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `survey_settings_projectId` ON `survey_settings` (`projectId`);--> statement-breakpoint
CREATE INDEX `survey_settings_lastAreaId` ON `survey_settings` (`lastAreaId`);--> statement-breakpoint
CREATE INDEX `survey_settings_lastQuestionId` ON `survey_settings` (`lastQuestionId`);--> statement-breakpoint
CREATE TABLE `switch_ports` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`switchId` text NOT NULL,
	`port` text NOT NULL,
	`vlan` integer,
	`poe` integer NOT NULL,
	`desc` text,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`switchId`) REFERENCES `switches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `switch_ports_projectId` ON `switch_ports` (`projectId`);--> statement-breakpoint
CREATE INDEX `switch_ports_switchId` ON `switch_ports` (`switchId`);--> statement-breakpoint
CREATE TABLE `switches` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`mgmtIp` text,
	`programmingNotes` text NOT NULL,
	`sortOrder` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `switches_projectId` ON `switches` (`projectId`);