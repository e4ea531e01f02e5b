DROP INDEX "topics_team_id_last_activity_at_id_index";--> statement-breakpoint
CREATE INDEX "topics_by_activity" ON "topics" USING btree ("team_id","last_activity_at","id","seq","deleted");