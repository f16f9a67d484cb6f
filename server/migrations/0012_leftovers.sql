CREATE TABLE "leftovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"former_owner_id" uuid NOT NULL
);
