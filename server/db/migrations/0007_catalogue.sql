CREATE TABLE "catalogue_parts" (
	"source" text NOT NULL,
	"id" text NOT NULL,
	"gzipped" "bytea" NOT NULL,
	CONSTRAINT "catalogue_parts_source_id_pk" PRIMARY KEY("source","id")
);
--> statement-breakpoint
CREATE TABLE "catalogues" (
	"source" text PRIMARY KEY NOT NULL,
	"feed_version" text NOT NULL,
	"manifest" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_blocks" (
	"source" text NOT NULL,
	"block" integer NOT NULL,
	"ids" json NOT NULL,
	CONSTRAINT "price_blocks_source_block_pk" PRIMARY KEY("source","block")
);
--> statement-breakpoint
CREATE TABLE "price_days" (
	"source" text NOT NULL,
	"currency" text NOT NULL,
	"block" integer NOT NULL,
	"day" date NOT NULL,
	"cents" "bytea" NOT NULL,
	CONSTRAINT "price_days_source_currency_block_day_pk" PRIMARY KEY("source","currency","block","day")
);
