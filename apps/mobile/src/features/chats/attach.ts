import type { Message } from "@partners/contracts/chats";
import type { ServerEventOf } from "@partners/contracts/events";
import { cachedCompany, refreshCompanies, type Session } from "../../session";
import { uploadsOf } from "../attachments/uploads";
import { fetchCard } from "../cards/use-card";
import { isPurged } from "../composer/drafts";
import { notifierOf } from "../notifications/notifier";
import { patchChannel, readMarksQuery, reloadChannels, snippetOf } from "./channels";
import { type ChatPlace, recordMessage } from "./history";
import { outboxOf } from "./outbox";

const targetOf = ({ companyId, channelId }: ChatPlace) =>
  ({ name: "Conversation", params: { companyId, channelId } }) as const;

const isOwn = (session: Session, companyId: string, cardId: string): boolean =>
  cachedCompany(session, companyId)?.card.id === cardId;

async function onNew(session: Session, message: Message): Promise<void> {
  const { companyId, senderCardId, seq } = message;
  const own = isOwn(session, companyId, senderCardId);
  recordMessage(session, message);
  patchChannel(session, message, ({ lastMessage, unread }) =>
    seq > (lastMessage?.seq ?? 0)
      ? { lastMessage: message, lastActivityAt: message.sentAt, unread: own ? unread : unread + 1 }
      : {},
  );
  refreshCompanies(session);
  if (own) return;
  const { displayName } = await fetchCard(session, companyId, senderCardId);
  notifierOf(session).notify({ companyId, title: displayName, body: snippetOf(message), target: targetOf(message) });
}

function onDeleted(session: Session, message: Message): void {
  recordMessage(session, message);
  patchChannel(session, message, ({ lastMessage }) => (lastMessage?.id === message.id ? { lastMessage: message } : {}));
  reloadChannels(session, message.companyId);
  refreshCompanies(session);
  notifierOf(session).dismiss(targetOf(message));
}

function onRead(session: Session, read: ServerEventOf<"read">): void {
  const { companyId, channelId, cardId, seq } = read;
  session.queryClient.setQueryData(readMarksQuery(session, companyId, channelId).queryKey, (marks) =>
    marks?.some((mark) => mark.cardId === cardId && mark.seq >= seq)
      ? undefined
      : marks && [{ cardId, seq }, ...marks.filter((mark) => mark.cardId !== cardId)],
  );
  if (!isOwn(session, companyId, cardId)) return;
  patchChannel(session, read, ({ lastMessage }) =>
    seq >= (lastMessage?.seq ?? 0) ? { readSeq: seq, unread: 0 } : undefined,
  );
  refreshCompanies(session);
  notifierOf(session).dismiss(targetOf(read));
}

export function attachChats(session: Session): void {
  const { socket } = session;
  socket.on("message.new", ({ message }) => void onNew(session, message));
  socket.on("message.deleted", ({ message }) => onDeleted(session, message));
  socket.on("read", (read) => onRead(session, read));
  socket.on("teams.changed", ({ companyId }) => reloadChannels(session, companyId));

  const outbox = outboxOf(session);
  uploadsOf(session).store.subscribe(() => outbox.flush());
  session.onEnd(() => outbox.pause());
  session.onPurge((purge) => outbox.remove((message) => isPurged(purge, message)));
  session.countUnsentWith(
    (companyId) =>
      outbox.getSnapshot().filter((message) => message.companyId === (companyId ?? message.companyId)).length,
  );
}
