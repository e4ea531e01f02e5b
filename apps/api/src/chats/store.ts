import { sql } from "drizzle-orm";
import type { Database } from "../db/connect";
import { audienceOf, isWritable } from "./access";
import { channelMembers, channels, messages } from "./schema";

export interface Submission {
  /** The same for every retry of one message. */
  id: string;
  userId: string;
  cardId?: string;
  channelId: string;
  clientId: string;
  text: string | null;
  attachmentIds: string[] | null;
}

/**
 * Checks, numbers and stores a batch (`batch`, as JSON, with distinct ids) in one statement, and says whom to tell.
 * A submission to a channel that is not the sender's gets no row. The channels' rows stay locked until the commit,
 * so sequence numbers commit in order, and are locked in order, so two servers cannot deadlock.
 */
export function storeStatement(db: Database) {
  const sentAt = sql`${sql.placeholder("sentAt")}::timestamptz`;
  const steps = Object.entries({
    asked: sql`
      select item.*, access.*, (select seq from ${messages} where messages.id = item.id) as original_seq
      from rows from (json_to_recordset(${sql.placeholder("batch")}::text::json) as (
        id text, "userId" text, "cardId" text, "channelId" text, "clientId" text, text text, "attachmentIds" text[]
      )) with ordinality as item (id, user_id, claimed_card_id, channel_id, client_id, text, attachment_ids, position)
      cross join lateral (
        select card_id, company_id, ${isWritable} as writable
        from ${channelMembers} member join ${channels} on channels.id = member.channel_id
        where member.channel_id = item.channel_id and member.user_id = item.user_id
          and member.card_id = coalesce(item.claimed_card_id, member.card_id) limit 1) access`,
    fresh: sql`
      select *, row_number() over (partition by channel_id order by position desc) - 1 as followers
      from asked where writable and original_seq is null`,
    raised: sql`
      update ${channels}
      set last_seq = last_seq + (select count(*) from fresh where channel_id = channels.id), last_activity_at = ${sentAt}
      where id = any(array(
        select id from ${channels} where id = any(array(select channel_id from fresh)) order by id for no key update))
      returning id, last_seq`,
    stored: sql`
      insert into ${messages} (id, channel_id, seq, sender_card_id, client_id, text, attachment_ids, sent_at)
      select fresh.id, channel_id, last_seq - followers, card_id, client_id, text, attachment_ids, ${sentAt}
      from fresh join raised on raised.id = fresh.channel_id
      returning id, seq`,
  }).map(([name, step]) => db.$with(name, {}).as(step));

  return db
    .with(...steps)
    .select({
      id: sql<string>`asked.id`,
      companyId: sql<string>`asked.company_id`,
      cardId: sql<string>`asked.card_id`,
      seq: sql<number | null>`stored.seq`,
      originalSeq: sql<number | null>`asked.original_seq`,
      /** Only beside the last new message of each channel. */
      audience: sql<string[] | null>`case when stored.seq = raised.last_seq then ${audienceOf(sql`raised.id`)} end`,
    })
    .from(sql`asked left join stored using (id) left join raised on raised.id = asked.channel_id`)
    .prepare("store_messages");
}
