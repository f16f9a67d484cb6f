CREATE TABLE "apiary_notes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"sender" uuid,
	"others_seq" bigint DEFAULT 0 NOT NULL,
	"work_seq" bigint,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"act_id" uuid,
	"import_id" uuid,
	"apiary_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"note" text NOT NULL,
	"photo_keys" jsonb NOT NULL,
	"removed_photo_keys" jsonb NOT NULL,
	CONSTRAINT "apiary_notes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "honey_lots" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"sender" uuid,
	"others_seq" bigint DEFAULT 0 NOT NULL,
	"work_seq" bigint,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"act_id" uuid,
	"import_id" uuid,
	"lot_number" text NOT NULL,
	"extracted_on" date NOT NULL,
	"lot_kg" double precision,
	"frames_per_super" integer,
	"variety" text,
	"water_percent" double precision,
	"best_before_on" date,
	"note" text NOT NULL,
	CONSTRAINT "honey_lots_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "honey_takes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"sender" uuid,
	"others_seq" bigint DEFAULT 0 NOT NULL,
	"work_seq" bigint,
	"updated_at" timestamp with time zone NOT NULL,
	"field_times" jsonb,
	"json_bytes" integer DEFAULT 0 NOT NULL,
	"act_id" uuid,
	"import_id" uuid,
	"hive_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"supers_taken" integer,
	"frames" integer,
	"lot_id" uuid,
	"note" text NOT NULL,
	CONSTRAINT "honey_takes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "put_away" boolean;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "is_estimate" boolean;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "lot_id" uuid;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "breeder" text;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "breeding_line" text;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "mother_name" text;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "mother_id" uuid;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "clipped" boolean;--> statement-breakpoint
ALTER TABLE "apiary_notes" ADD CONSTRAINT "apiary_id_fk" FOREIGN KEY ("owner_id","apiary_id") REFERENCES "public"."apiaries"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "honey_lots" ADD CONSTRAINT "honey_lots_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "honey_takes" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apiary_notes_owner_id_seq_index" ON "apiary_notes" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "apiary_notes_apiary_id_owner_id_index" ON "apiary_notes" USING btree ("apiary_id","owner_id");--> statement-breakpoint
CREATE INDEX "honey_lots_owner_id_seq_index" ON "honey_lots" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "honey_takes_owner_id_seq_index" ON "honey_takes" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "honey_takes_hive_id_owner_id_index" ON "honey_takes" USING btree ("hive_id","owner_id");