CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"preferences" jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"subject" text NOT NULL,
	"kind" text NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "attempts_subject_kind_pk" PRIMARY KEY("subject","kind")
);
--> statement-breakpoint
CREATE TABLE "reset_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_links" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"sealed_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"owner_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"calibration" text NOT NULL,
	"last_reading_at" timestamp with time zone,
	"assignments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "devices_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "devices_owner_id_external_id_unique" UNIQUE("owner_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"owner_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"minutes" double precision NOT NULL,
	"weight_kg" double precision,
	"temp_c" double precision,
	"humidity_pct" double precision,
	CONSTRAINT "readings_owner_id_device_id_at_pk" PRIMARY KEY("owner_id","device_id","at")
);
--> statement-breakpoint
CREATE TABLE "photo_uses" (
	"owner_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "photo_uses_owner_id_key_record_id_record_type_pk" PRIMARY KEY("owner_id","key","record_id","record_type")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"owner_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"uploaded_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_owner_id_key_pk" PRIMARY KEY("owner_id","key")
);
--> statement-breakpoint
CREATE TABLE "apiaries" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"name" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"notes" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"winter_rest" boolean,
	CONSTRAINT "apiaries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"citations" jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"basis" text,
	CONSTRAINT "chat_messages_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"hive_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"photo_keys" jsonb NOT NULL,
	"removed_photo_keys" jsonb NOT NULL,
	"product" text,
	"dose" text,
	"method" text,
	"last_day_on" date,
	"withdrawal_days" integer,
	"withdrawal_ends_on" date,
	"quantity" text,
	"supplier_name" text,
	"supplier_address" text,
	"vet" text,
	"batch_number" text,
	"purchased_on" date,
	"feed_type" text,
	"amount_kg" double precision,
	"honey_kg" double precision,
	"frames" integer,
	"change" text,
	"other_hive_id" uuid,
	"other_hive_name" text,
	"direction" text,
	"from_apiary_id" uuid,
	"from_apiary_name" text,
	"to_apiary_id" uuid,
	"to_apiary_name" text,
	CONSTRAINT "events_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "hives" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"apiary_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"origin" text NOT NULL,
	"established_on" date NOT NULL,
	"status" text NOT NULL,
	"flag" text NOT NULL,
	"flag_note" text NOT NULL,
	CONSTRAINT "hives_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"hive_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"queen_seen" text,
	"eggs_seen" boolean,
	"brood_pattern" integer,
	"frames_of_bees" double precision,
	"temperament" integer,
	"swarm_signs" text,
	"frames_of_stores" double precision,
	"weight_kg" double precision,
	"health_signs" jsonb NOT NULL,
	"note" text NOT NULL,
	"photo_keys" jsonb NOT NULL,
	"removed_photo_keys" jsonb NOT NULL,
	CONSTRAINT "inspections_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "queens" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"hive_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"origin" text NOT NULL,
	"mark_color" text NOT NULL,
	"mark_number" text,
	"started_on" date NOT NULL,
	"ended_on" date,
	"end_reason" text,
	"moved_to_hive_id" uuid,
	"photo_keys" jsonb NOT NULL,
	"removed_photo_keys" jsonb NOT NULL,
	CONSTRAINT "queens_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "queen_observations" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"queen_id" uuid NOT NULL,
	"date" date NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "queen_observations_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"hive_id" uuid,
	"apiary_id" uuid,
	"title" text NOT NULL,
	"note" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"reminder_offset_min" integer,
	"repeat" text NOT NULL,
	"done_at" timestamp with time zone,
	"first_due_at" timestamp with time zone,
	"previous_task_id" uuid,
	CONSTRAINT "tasks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "varroa_counts" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"hive_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"photo_key" uuid,
	"more_photo_keys" jsonb NOT NULL,
	"points" jsonb NOT NULL,
	"detected_count" integer,
	"final_count" integer NOT NULL,
	"days" integer NOT NULL,
	"per_day" double precision NOT NULL,
	"severity" text NOT NULL,
	CONSTRAINT "varroa_counts_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"owner_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "commits_owner_id_seq_pk" PRIMARY KEY("owner_id","seq")
);
--> statement-breakpoint
CREATE TABLE "markers" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "markers_owner_id_id_type_pk" PRIMARY KEY("owner_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"owner_id" uuid NOT NULL,
	"sender" uuid NOT NULL,
	"fingerprints" text[] NOT NULL,
	CONSTRAINT "receipts_owner_id_sender_pk" PRIMARY KEY("owner_id","sender")
);
--> statement-breakpoint
ALTER TABLE "reset_links" ADD CONSTRAINT "reset_links_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_links" ADD CONSTRAINT "device_links_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_device_links_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."device_links"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_owner_id_device_id_devices_owner_id_id_fk" FOREIGN KEY ("owner_id","device_id") REFERENCES "public"."devices"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_uses" ADD CONSTRAINT "photo_uses_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apiaries" ADD CONSTRAINT "apiaries_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hives" ADD CONSTRAINT "apiary_id_fk" FOREIGN KEY ("owner_id","apiary_id") REFERENCES "public"."apiaries"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queens" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queen_observations" ADD CONSTRAINT "queen_id_fk" FOREIGN KEY ("owner_id","queen_id") REFERENCES "public"."queens"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "apiary_id_fk" FOREIGN KEY ("owner_id","apiary_id") REFERENCES "public"."apiaries"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "varroa_counts" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "markers" ADD CONSTRAINT "markers_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_ends_at_index" ON "attempts" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "reset_links_owner_id_index" ON "reset_links" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photo_uses_record_id_index" ON "photo_uses" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "apiaries_owner_id_seq_index" ON "apiaries" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "chat_messages_owner_id_seq_index" ON "chat_messages" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "events_owner_id_seq_index" ON "events" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "events_hive_id_owner_id_index" ON "events" USING btree ("hive_id","owner_id");--> statement-breakpoint
CREATE INDEX "hives_owner_id_seq_index" ON "hives" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "hives_apiary_id_owner_id_index" ON "hives" USING btree ("apiary_id","owner_id");--> statement-breakpoint
CREATE INDEX "inspections_owner_id_seq_index" ON "inspections" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "inspections_hive_id_owner_id_index" ON "inspections" USING btree ("hive_id","owner_id");--> statement-breakpoint
CREATE INDEX "queens_owner_id_seq_index" ON "queens" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "queens_hive_id_owner_id_index" ON "queens" USING btree ("hive_id","owner_id");--> statement-breakpoint
CREATE INDEX "queen_observations_owner_id_seq_index" ON "queen_observations" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "queen_observations_queen_id_owner_id_index" ON "queen_observations" USING btree ("queen_id","owner_id");--> statement-breakpoint
CREATE INDEX "tasks_owner_id_seq_index" ON "tasks" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "tasks_hive_id_owner_id_index" ON "tasks" USING btree ("hive_id","owner_id");--> statement-breakpoint
CREATE INDEX "tasks_apiary_id_owner_id_index" ON "tasks" USING btree ("apiary_id","owner_id");--> statement-breakpoint
CREATE INDEX "varroa_counts_owner_id_seq_index" ON "varroa_counts" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "varroa_counts_hive_id_owner_id_index" ON "varroa_counts" USING btree ("hive_id","owner_id");--> statement-breakpoint
CREATE INDEX "markers_owner_id_seq_index" ON "markers" USING btree ("owner_id","seq") WHERE seq > 0;