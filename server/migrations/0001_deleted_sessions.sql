CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_links" ADD COLUMN "used" boolean DEFAULT false NOT NULL;