CREATE TABLE "queen_plans" (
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
	"left_with" text NOT NULL,
	CONSTRAINT "queen_plans_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "weighings" (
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
	"weight_kg" double precision NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "weighings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "winter_rest_until" date;--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "winter_target_kg" double precision;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "empty_kg" double precision;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "frame_kg" double precision;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "winter_target_kg" double precision;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "foulbrood_cleared_on" date;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "bring" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "plan_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "plan_step" text;--> statement-breakpoint
ALTER TABLE "queen_plans" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weighings" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "queen_plans_owner_id_seq_index" ON "queen_plans" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "queen_plans_hive_id_owner_id_index" ON "queen_plans" USING btree ("hive_id","owner_id");--> statement-breakpoint
CREATE INDEX "weighings_owner_id_seq_index" ON "weighings" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "weighings_hive_id_owner_id_index" ON "weighings" USING btree ("hive_id","owner_id");