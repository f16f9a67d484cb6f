CREATE TABLE "mite_washes" (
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
	"wash_method" text,
	"mites" integer NOT NULL,
	"bees" integer NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "mite_washes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "course_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "pass" integer;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "passes" integer;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "pass_every_days" integer;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "course_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "pass" integer;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "done_act_id" uuid;--> statement-breakpoint
ALTER TABLE "mite_washes" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mite_washes_owner_id_seq_index" ON "mite_washes" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "mite_washes_hive_id_owner_id_index" ON "mite_washes" USING btree ("hive_id","owner_id");