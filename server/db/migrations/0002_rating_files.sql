CREATE TABLE "rating_files" (
	"kind" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"body" text NOT NULL
);
