CREATE TABLE `layout_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`layout_signature` text NOT NULL,
	`topic` text NOT NULL,
	`answer` text NOT NULL,
	`label` text NOT NULL,
	`file_name` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `layout_answers_by_layout` ON `layout_answers` (`layout_signature`,`topic`);--> statement-breakpoint
CREATE TABLE `learned_payees` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`category` text NOT NULL,
	`replaces_occurrence` integer NOT NULL,
	`name_words` text NOT NULL,
	`reference_words` text,
	`amount_minor` integer NOT NULL,
	`last_seen_on` text NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "category_is_known" CHECK("learned_payees"."category" in ('repairs', 'insurance', 'mortgage_interest', 'utilities', 'management_fees', 'legal_professional', 'property_tax', 'other')),
	CONSTRAINT "replaces_occurrence_is_boolean" CHECK("learned_payees"."replaces_occurrence" in (0, 1)),
	CONSTRAINT "name_words_length" CHECK(length("learned_payees"."name_words") between 1 and 500),
	CONSTRAINT "reference_words_length" CHECK(length("learned_payees"."reference_words") between 1 and 500),
	CONSTRAINT "amount_minor_in_range" CHECK(typeof("learned_payees"."amount_minor") in ('integer', 'null') and "learned_payees"."amount_minor" between 1 and 999999999),
	CONSTRAINT "last_seen_on_is_date" CHECK(date("learned_payees"."last_seen_on", '+0 days') is "learned_payees"."last_seen_on" and "learned_payees"."last_seen_on" between '1900-01-01' and '2199-12-31')
);
--> statement-breakpoint
CREATE INDEX `learned_payees_by_unit` ON `learned_payees` (`unit_id`);--> statement-breakpoint
CREATE TABLE `learned_payers` (
	`id` text PRIMARY KEY NOT NULL,
	`tenancy_id` text NOT NULL,
	`name_words` text NOT NULL,
	`reference_words` text,
	`amount_minor` integer NOT NULL,
	`last_seen_on` text NOT NULL,
	FOREIGN KEY (`tenancy_id`) REFERENCES `tenancies`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "name_words_length" CHECK(length("learned_payers"."name_words") between 1 and 500),
	CONSTRAINT "reference_words_length" CHECK(length("learned_payers"."reference_words") between 1 and 500),
	CONSTRAINT "amount_minor_in_range" CHECK(typeof("learned_payers"."amount_minor") in ('integer', 'null') and "learned_payers"."amount_minor" between 1 and 999999999),
	CONSTRAINT "last_seen_on_is_date" CHECK(date("learned_payers"."last_seen_on", '+0 days') is "learned_payers"."last_seen_on" and "learned_payers"."last_seen_on" between '1900-01-01' and '2199-12-31')
);
--> statement-breakpoint
CREATE INDEX `learned_payers_by_tenancy` ON `learned_payers` (`tenancy_id`);--> statement-breakpoint
CREATE TABLE `cached_flags` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `change_dates` (
	`id` text PRIMARY KEY NOT NULL,
	`first_since_backup` text,
	`latest` text NOT NULL,
	CONSTRAINT "single_row" CHECK("change_dates"."id" = 'change_dates'),
	CONSTRAINT "first_since_backup_is_date" CHECK(date("change_dates"."first_since_backup", '+0 days') is "change_dates"."first_since_backup" and "change_dates"."first_since_backup" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "latest_is_date" CHECK(date("change_dates"."latest", '+0 days') is "change_dates"."latest" and "change_dates"."latest" between '1900-01-01' and '2199-12-31')
);
--> statement-breakpoint
CREATE TABLE `charges` (
	`id` text PRIMARY KEY NOT NULL,
	`tenancy_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`period_start` text NOT NULL,
	`due_date` text NOT NULL,
	`amount_due_minor` integer NOT NULL,
	`waived` integer NOT NULL,
	`kind` text NOT NULL,
	`label` text,
	FOREIGN KEY (`unit_id`,`tenancy_id`) REFERENCES `tenancies`(`unit_id`,`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "period_start_is_date" CHECK(date("charges"."period_start", '+0 days') is "charges"."period_start" and "charges"."period_start" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "due_date_is_date" CHECK(date("charges"."due_date", '+0 days') is "charges"."due_date" and "charges"."due_date" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "amount_due_minor_in_range" CHECK(typeof("charges"."amount_due_minor") in ('integer', 'null') and "charges"."amount_due_minor" between 0 and 999999999),
	CONSTRAINT "waived_is_boolean" CHECK("charges"."waived" in (0, 1)),
	CONSTRAINT "kind_is_known" CHECK("charges"."kind" in ('rent', 'opening_arrears', 'closing_rent', 'one_off')),
	CONSTRAINT "label_length" CHECK(length("charges"."label") between 1 and 60),
	CONSTRAINT "label_matches_kind" CHECK(("charges"."kind" = 'one_off') = ("charges"."label" is not null))
);
--> statement-breakpoint
CREATE INDEX `charges_by_tenancy` ON `charges` (`tenancy_id`,`due_date`);--> statement-breakpoint
CREATE INDEX `charges_by_unit` ON `charges` (`unit_id`,`due_date`);--> statement-breakpoint
CREATE INDEX `charges_by_due_date` ON `charges` (`due_date`,`amount_due_minor`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `rent_charges_by_period` ON `charges` (`tenancy_id`,`period_start`) WHERE kind = 'rent';--> statement-breakpoint
CREATE TABLE `expense_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`file_name` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expense_photos_by_expense` ON `expense_photos` (`expense_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`note` text,
	`bill_id` text NOT NULL,
	`repeating_expense_id` text,
	`bank_line_key` text,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`repeating_expense_id`) REFERENCES `repeating_expenses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "date_is_date" CHECK(date("expenses"."date", '+0 days') is "expenses"."date" and "expenses"."date" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "category_is_known" CHECK("expenses"."category" in ('repairs', 'insurance', 'mortgage_interest', 'utilities', 'management_fees', 'legal_professional', 'property_tax', 'other')),
	CONSTRAINT "amount_minor_in_range" CHECK(typeof("expenses"."amount_minor") in ('integer', 'null') and "expenses"."amount_minor" between 1 and 999999999),
	CONSTRAINT "note_length" CHECK(length("expenses"."note") between 1 and 500)
);
--> statement-breakpoint
CREATE INDEX `expenses_by_unit` ON `expenses` (`unit_id`,`date`);--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`,`unit_id`,`amount_minor`);--> statement-breakpoint
CREATE INDEX `expenses_by_bill` ON `expenses` (`bill_id`);--> statement-breakpoint
CREATE INDEX `expenses_by_repeating_expense` ON `expenses` (`repeating_expense_id`);--> statement-breakpoint
CREATE TABLE `repeating_expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`category` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`note` text,
	`interval` text NOT NULL,
	`first_date` text NOT NULL,
	`occurrence_count` integer NOT NULL,
	`series_id` text NOT NULL,
	`stopped` integer NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "category_is_known" CHECK("repeating_expenses"."category" in ('repairs', 'insurance', 'mortgage_interest', 'utilities', 'management_fees', 'legal_professional', 'property_tax', 'other')),
	CONSTRAINT "amount_minor_in_range" CHECK(typeof("repeating_expenses"."amount_minor") in ('integer', 'null') and "repeating_expenses"."amount_minor" between 1 and 999999999),
	CONSTRAINT "note_length" CHECK(length("repeating_expenses"."note") between 1 and 500),
	CONSTRAINT "interval_is_known" CHECK("repeating_expenses"."interval" in ('monthly', 'quarterly', 'yearly')),
	CONSTRAINT "first_date_is_date" CHECK(date("repeating_expenses"."first_date", '+0 days') is "repeating_expenses"."first_date" and "repeating_expenses"."first_date" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "occurrence_count_in_range" CHECK(typeof("repeating_expenses"."occurrence_count") in ('integer', 'null') and "repeating_expenses"."occurrence_count" between 0 and 9007199254740991),
	CONSTRAINT "stopped_is_boolean" CHECK("repeating_expenses"."stopped" in (0, 1))
);
--> statement-breakpoint
CREATE INDEX `repeating_expenses_by_unit` ON `repeating_expenses` (`unit_id`);--> statement-breakpoint
CREATE TABLE `packet_exports` (
	`id` text PRIMARY KEY NOT NULL,
	`tax_year_label` text NOT NULL,
	`range_start` text NOT NULL,
	`range_end` text NOT NULL,
	`created_at` text NOT NULL,
	`file_uri` text NOT NULL,
	CONSTRAINT "range_start_is_date" CHECK(date("packet_exports"."range_start", '+0 days') is "packet_exports"."range_start" and "packet_exports"."range_start" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "range_end_is_date" CHECK(date("packet_exports"."range_end", '+0 days') is "packet_exports"."range_end" and "packet_exports"."range_end" between '1900-01-01' and '2199-12-31')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `packet_exports_file_uri_unique` ON `packet_exports` (`file_uri`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`charge_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`paid_on` text NOT NULL,
	`method` text NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	`kind` text NOT NULL,
	`receipt_id` text NOT NULL,
	`bounced` integer NOT NULL,
	`bank_line_key` text,
	FOREIGN KEY (`charge_id`) REFERENCES `charges`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "amount_minor_in_range" CHECK(typeof("payments"."amount_minor") in ('integer', 'null') and "payments"."amount_minor" between 1 and 999999999),
	CONSTRAINT "paid_on_is_date" CHECK(date("payments"."paid_on", '+0 days') is "payments"."paid_on" and "payments"."paid_on" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "method_is_known" CHECK("payments"."method" in ('cash', 'bank_transfer', 'cheque', 'card', 'other')),
	CONSTRAINT "note_length" CHECK(length("payments"."note") between 1 and 500),
	CONSTRAINT "kind_is_known" CHECK("payments"."kind" in ('payment', 'refund', 'deposit')),
	CONSTRAINT "bounced_is_boolean" CHECK("payments"."bounced" in (0, 1)),
	CONSTRAINT "only_payments_bounce" CHECK(not "payments"."bounced" or "payments"."kind" = 'payment')
);
--> statement-breakpoint
CREATE INDEX `payments_by_charge` ON `payments` (`charge_id`,`bounced`,`kind`,`amount_minor`);--> statement-breakpoint
CREATE INDEX `payments_by_date` ON `payments` (`paid_on`);--> statement-breakpoint
CREATE INDEX `payments_by_receipt` ON `payments` (`receipt_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`tax_year_start_month` integer NOT NULL,
	`tax_year_start_day` integer NOT NULL,
	`default_currency` text NOT NULL,
	`grace_days` integer NOT NULL,
	`last_backup_at` text,
	CONSTRAINT "single_row" CHECK("settings"."id" = 'settings'),
	CONSTRAINT "tax_year_start_month_in_range" CHECK(typeof("settings"."tax_year_start_month") in ('integer', 'null') and "settings"."tax_year_start_month" between 1 and 12),
	CONSTRAINT "tax_year_start_day_in_range" CHECK(typeof("settings"."tax_year_start_day") in ('integer', 'null') and "settings"."tax_year_start_day" between 1 and 31),
	CONSTRAINT "tax_year_start_exists" CHECK(date(printf('2001-%02d-%02d', "settings"."tax_year_start_month", "settings"."tax_year_start_day"), '+0 days') is printf('2001-%02d-%02d', "settings"."tax_year_start_month", "settings"."tax_year_start_day")),
	CONSTRAINT "default_currency_is_known" CHECK("settings"."default_currency" in ('USD', 'GBP', 'EUR', 'CAD', 'AUD')),
	CONSTRAINT "grace_days_in_range" CHECK(typeof("settings"."grace_days") in ('integer', 'null') and "settings"."grace_days" between 0 and 15)
);
--> statement-breakpoint
CREATE TABLE `deposits` (
	`id` text PRIMARY KEY NOT NULL,
	`tenancy_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`received_on` text NOT NULL,
	`held_at` text,
	`settled_on` text,
	`bank_line_key` text,
	FOREIGN KEY (`tenancy_id`) REFERENCES `tenancies`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "amount_minor_in_range" CHECK(typeof("deposits"."amount_minor") in ('integer', 'null') and "deposits"."amount_minor" between 1 and 999999999),
	CONSTRAINT "received_on_is_date" CHECK(date("deposits"."received_on", '+0 days') is "deposits"."received_on" and "deposits"."received_on" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "held_at_length" CHECK(length("deposits"."held_at") between 1 and 500),
	CONSTRAINT "settled_on_is_date" CHECK(date("deposits"."settled_on", '+0 days') is "deposits"."settled_on" and "deposits"."settled_on" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "settlement_follows_receipt" CHECK("deposits"."settled_on" >= "deposits"."received_on")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `deposits_by_tenancy` ON `deposits` (`tenancy_id`);--> statement-breakpoint
CREATE TABLE `past_rents` (
	`id` text PRIMARY KEY NOT NULL,
	`tenancy_id` text NOT NULL,
	`rent_minor` integer NOT NULL,
	`replaced_on` text NOT NULL,
	FOREIGN KEY (`tenancy_id`) REFERENCES `tenancies`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "rent_minor_in_range" CHECK(typeof("past_rents"."rent_minor") in ('integer', 'null') and "past_rents"."rent_minor" between 1 and 999999999),
	CONSTRAINT "replaced_on_is_date" CHECK(date("past_rents"."replaced_on", '+0 days') is "past_rents"."replaced_on" and "past_rents"."replaced_on" between '1900-01-01' and '2199-12-31')
);
--> statement-breakpoint
CREATE INDEX `past_rents_by_tenancy` ON `past_rents` (`tenancy_id`,`replaced_on`);--> statement-breakpoint
CREATE TABLE `tenancies` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`tenant_name` text NOT NULL,
	`contact_note` text,
	`lease_start` text NOT NULL,
	`lease_end` text,
	`rent_minor` integer NOT NULL,
	`status` text NOT NULL,
	`frequency` text NOT NULL,
	`due_day` integer,
	`rolling` integer NOT NULL,
	`records_from` text,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "tenant_name_length" CHECK(length("tenancies"."tenant_name") between 1 and 80),
	CONSTRAINT "contact_note_length" CHECK(length("tenancies"."contact_note") between 1 and 500),
	CONSTRAINT "lease_start_is_date" CHECK(date("tenancies"."lease_start", '+0 days') is "tenancies"."lease_start" and "tenancies"."lease_start" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "lease_end_is_date" CHECK(date("tenancies"."lease_end", '+0 days') is "tenancies"."lease_end" and "tenancies"."lease_end" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "rent_minor_in_range" CHECK(typeof("tenancies"."rent_minor") in ('integer', 'null') and "tenancies"."rent_minor" between 1 and 999999999),
	CONSTRAINT "status_is_known" CHECK("tenancies"."status" in ('active', 'ended')),
	CONSTRAINT "frequency_is_known" CHECK("tenancies"."frequency" in ('monthly', 'weekly', 'fortnightly', 'four_weekly')),
	CONSTRAINT "due_day_in_range" CHECK(typeof("tenancies"."due_day") in ('integer', 'null') and "tenancies"."due_day" between 1 and 28),
	CONSTRAINT "rolling_is_boolean" CHECK("tenancies"."rolling" in (0, 1)),
	CONSTRAINT "records_from_is_date" CHECK(date("tenancies"."records_from", '+0 days') is "tenancies"."records_from" and "tenancies"."records_from" between '1900-01-01' and '2199-12-31'),
	CONSTRAINT "lease_end_follows_start" CHECK("tenancies"."lease_end" >= "tenancies"."lease_start"),
	CONSTRAINT "status_matches_lease_end" CHECK(("tenancies"."status" = 'ended') = ("tenancies"."lease_end" is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tenancies_by_unit` ON `tenancies` (`unit_id`,`id`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address_label` text,
	`currency` text NOT NULL,
	`monthly_rent_minor` integer NOT NULL,
	`due_day` integer NOT NULL,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "name_length" CHECK(length("units"."name") between 1 and 60),
	CONSTRAINT "address_label_length" CHECK(length("units"."address_label") between 1 and 500),
	CONSTRAINT "currency_is_known" CHECK("units"."currency" in ('USD', 'GBP', 'EUR', 'CAD', 'AUD')),
	CONSTRAINT "monthly_rent_minor_in_range" CHECK(typeof("units"."monthly_rent_minor") in ('integer', 'null') and "units"."monthly_rent_minor" between 1 and 999999999),
	CONSTRAINT "due_day_in_range" CHECK(typeof("units"."due_day") in ('integer', 'null') and "units"."due_day" between 1 and 28),
	CONSTRAINT "archived_is_boolean" CHECK("units"."archived" in (0, 1))
);
