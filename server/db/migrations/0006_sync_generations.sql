CREATE TABLE "sync_generations" (
	"user_id" uuid NOT NULL,
	"generation" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "sync_generations_user_id_generation_pk" PRIMARY KEY("user_id","generation")
);
--> statement-breakpoint
ALTER TABLE "sync_generations" ADD CONSTRAINT "sync_generations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sync_generations_user_id_sequence_index" ON "sync_generations" USING btree ("user_id","sequence");