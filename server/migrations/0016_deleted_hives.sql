ALTER TABLE "reset_links" ADD COLUMN "awaits_mail" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "empty_kg_act_id" uuid;--> statement-breakpoint
ALTER TABLE "honey_lots" ADD COLUMN "deleted_hives" jsonb DEFAULT '[]'::jsonb NOT NULL;