import { sql } from "drizzle-orm";
import type { Database } from "../db/connect";
import { prepare, type Statement } from "../db/prepare";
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

export interface Stored {
  id: string;
  channelId: string;
  companyId: string;
  cardId: string;
  /** Null for a retry, and in a chat that is read-only. */
  seq: number | null;
  originalSeq: number | null;
  /** Only in the last row of each channel. */
  audience: string[] | null;
}

/**
 * Checks, numbers and stores a batch (`batch`, as JSON, with distinct ids) in one statement, and says whom to tell.
 * A submission to a channel that is not the sender's gets no row. The channels' rows stay locked until the commit,
 * so sequence numbers commit in order. They are locked in the batch's order: sorted by channel, two servers cannot
 * deadlock. The update names its rows in an array, because a join planned on a small table would go on reading all of it.
 */
export function storeStatement(db: Database): Statement<Stored> {
  const sentAt = sql`${sql.placeholder("sentAt")}::timestamptz`;
  const statement = sql`
    with asked as (
      select item.*, access.*,
        last_seq + (count(*) filter (where fresh) over in_channel)::int as reached,
        lead(position) over in_channel is null as is_last
      from rows from (json_to_recordset(${sql.placeholder("batch")}::text::json) as (
        id text, "userId" text, "cardId" text, "channelId" text, "clientId" text, text text, "attachmentIds" text[]
      )) with ordinality as item (id, user_id, claimed_card_id, channel_id, client_id, text, attachment_ids, position)
      cross join lateral (
        select card_id, company_id, last_seq, original.seq as original_seq, original.seq is null and ${isWritable} as fresh
        from ${channelMembers} member join ${channels} on channels.id = member.channel_id
        left join ${messages} original on original.id = item.id
        where member.channel_id = item.channel_id and member.user_id = item.user_id
          and member.card_id = coalesce(item.claimed_card_id, member.card_id)
        for no key update of channels) access
      window in_channel as (partition by channel_id order by position rows unbounded preceding)
    ), stored as (
      insert into ${messages} (id, channel_id, seq, sender_card_id, client_id, text, attachment_ids, sent_at)
      select id, channel_id, reached, card_id, client_id, text, attachment_ids, ${sentAt} from asked where fresh
    ), raised as (
      update ${channels}
      set last_seq = (select reached from asked where channel_id = channels.id and is_last), last_activity_at = ${sentAt}
      where id = any(array(select channel_id from asked where fresh))
    )
    select id, channel_id "channelId", company_id "companyId", card_id "cardId", case when fresh then reached end seq, original_seq "originalSeq",
      case when is_last then ${audienceOf(sql`asked.channel_id`)} end audience
    from asked`;
  return prepare(db, "store_messages", statement);
}
