import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { channelMembers, channels, messages } from "./schema";

// These read a row of `channel_members` joined to its row of `channels`.

export const seenSeq: SQL<number> = sql`greatest(channel_members.start_seq, channel_members.read_seq)`;

/** Sequence numbers have no gaps, so only the few messages that do not count are ever visited. */
export const unreadInChannel: SQL<number> = sql`(case when channels.last_seq = ${seenSeq} then 0 else
  channels.last_seq - ${seenSeq}
  - (select count(*) from ${messages} own
     where own.sender_card_id = channel_members.card_id and own.channel_id = channels.id and own.seq > ${seenSeq})
  - (select count(*) from ${messages} gone
     where gone.deleted and gone.channel_id = channels.id and gone.seq > ${seenSeq}
       and gone.sender_card_id <> channel_members.card_id) end)::int`;

const overChannels = (cardId: SQLWrapper, aggregate: SQL): SQL =>
  sql`(select ${aggregate} from ${channelMembers} join ${channels} on channels.id = channel_members.channel_id
       where channel_members.card_id = ${cardId})`;

export const unreadMessages = (cardId: SQLWrapper): SQL<number> =>
  sql`coalesce(${overChannels(cardId, sql`sum(${unreadInChannel})::int`)}, 0)`;

export const lastMessageAt = (cardId: SQLWrapper): SQL =>
  overChannels(cardId, sql`max(channels.last_activity_at) filter (where channels.last_seq > 0)`);
