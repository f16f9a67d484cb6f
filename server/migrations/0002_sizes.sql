CREATE TABLE "journal_sizes" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"at_most_bytes" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "removing_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "queen_observations" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "varroa_counts" ADD COLUMN "json_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "journal_sizes" ADD CONSTRAINT "journal_sizes_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "apiaries" SET "json_bytes" = octet_length(to_json("apiaries")::text);--> statement-breakpoint
UPDATE "chat_messages" SET "json_bytes" = octet_length(to_json("chat_messages")::text);--> statement-breakpoint
UPDATE "events" SET "json_bytes" = octet_length(to_json("events")::text);--> statement-breakpoint
UPDATE "hives" SET "json_bytes" = octet_length(to_json("hives")::text);--> statement-breakpoint
UPDATE "inspections" SET "json_bytes" = octet_length(to_json("inspections")::text);--> statement-breakpoint
UPDATE "queens" SET "json_bytes" = octet_length(to_json("queens")::text);--> statement-breakpoint
UPDATE "queen_observations" SET "json_bytes" = octet_length(to_json("queen_observations")::text);--> statement-breakpoint
UPDATE "tasks" SET "json_bytes" = octet_length(to_json("tasks")::text);--> statement-breakpoint
UPDATE "varroa_counts" SET "json_bytes" = octet_length(to_json("varroa_counts")::text);
