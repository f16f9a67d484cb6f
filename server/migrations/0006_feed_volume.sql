ALTER TABLE "events" ADD COLUMN "volume" double precision;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "volume_unit" text;