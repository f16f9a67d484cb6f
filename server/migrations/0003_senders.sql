ALTER TABLE "markers" ADD COLUMN "digest" text;--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "apiaries" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hives" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "queens" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "queen_observations" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "queen_observations" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "queen_observations" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "work_seq" bigint;--> statement-breakpoint
ALTER TABLE "varroa_counts" ADD COLUMN "sender" uuid;--> statement-breakpoint
ALTER TABLE "varroa_counts" ADD COLUMN "others_seq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "varroa_counts" ADD COLUMN "work_seq" bigint;