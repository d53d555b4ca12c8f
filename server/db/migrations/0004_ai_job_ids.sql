ALTER TABLE "ai_jobs" ALTER COLUMN "id" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "ai_jobs" ALTER COLUMN "id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "ai_jobs" ADD COLUMN "is_empty" boolean DEFAULT false NOT NULL;