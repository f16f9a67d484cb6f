ALTER TABLE "devices" ADD COLUMN "calibrated_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "interval_minutes" double precision;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "thermometer" text;