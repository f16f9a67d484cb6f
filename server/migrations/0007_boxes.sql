CREATE TABLE "box_changes" (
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
	"supers_added" integer,
	"brood_boxes" integer,
	"supers" integer,
	"note" text NOT NULL,
	CONSTRAINT "box_changes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "frames_of_brood" double precision;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "cell_stage" text;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "cell_purpose" text;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "brood_boxes" integer;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "supers" integer;--> statement-breakpoint
ALTER TABLE "box_changes" ADD CONSTRAINT "hive_id_fk" FOREIGN KEY ("owner_id","hive_id") REFERENCES "public"."hives"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "box_changes_owner_id_seq_index" ON "box_changes" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "box_changes_hive_id_owner_id_index" ON "box_changes" USING btree ("hive_id","owner_id");