ALTER TABLE "honey_lots" ADD COLUMN "deleted_frames" integer;--> statement-breakpoint
ALTER TABLE "honey_lots" ADD COLUMN "deleted_kg" double precision;