-- ICU knows the case of every script. A database in the C locale knows only that of ASCII.
CREATE FUNCTION search_form(text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT lower(regexp_replace(normalize($1, NFKD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu") COLLATE "default"
$$;
--> statement-breakpoint
CREATE FUNCTION letter_pairs(text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT array(SELECT substr($1, place, 2) FROM generate_series(1, length($1) - 1) place)
$$;
--> statement-breakpoint
DROP INDEX "cards_by_name";--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "sort_name" text GENERATED ALWAYS AS (left(search_form(coalesce(display_name, '')), 500)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "search_text" text GENERATED ALWAYS AS (left(search_form(coalesce(display_name, '') || chr(10) || coalesce(title, '') || chr(10) || coalesce(email, '')), 500)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "search_text" text GENERATED ALWAYS AS (left(search_form(coalesce(email, '') || chr(10) || coalesce(name, '')), 500)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "teams" ADD COLUMN "roster_stamp" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "audit_entries_company_id_at_position_index" ON "audit_entries" USING btree ("company_id","at","position");--> statement-breakpoint
CREATE INDEX "audit_entries_company_id_action_position_index" ON "audit_entries" USING btree ("company_id","action","position");--> statement-breakpoint
CREATE INDEX "cards_in_order" ON "cards" USING btree ("company_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "cards_by_text" ON "cards" USING gin (letter_pairs("search_text"));--> statement-breakpoint
CREATE INDEX "cards_by_kind" ON "cards" USING btree ("company_id","party_kind","sort_name","id") WHERE "cards"."party_kind" is not null;--> statement-breakpoint
CREATE INDEX "read_marks" ON "channel_members" USING btree ("channel_id","read_seq","card_id") WHERE "channel_members"."read_seq" > 0;--> statement-breakpoint
CREATE INDEX "invitations_by_kind" ON "invitations" USING btree ("company_id","party_kind","created_at","id") WHERE "invitations"."party_kind" is not null;--> statement-breakpoint
CREATE INDEX "invitations_to_renew" ON "invitations" USING btree ("company_id","created_at","id") WHERE "invitations"."renewal_asked_at" is not null;--> statement-breakpoint
CREATE INDEX "invitations_by_expiry" ON "invitations" USING btree ("company_id","expires_at") WHERE "invitations"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "invitations_by_team" ON "invitations" USING gin ("team_ids");--> statement-breakpoint
CREATE INDEX "invitations_by_text" ON "invitations" USING gin (letter_pairs("search_text"));