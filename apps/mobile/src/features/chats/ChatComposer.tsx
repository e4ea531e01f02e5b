import type { Channel } from "@partners/contracts/chats";
import { limits } from "@partners/contracts/limits";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useRef } from "react";
import { useCompany, useSession } from "../../session";
import { Composer } from "../composer/Composer";
import type { Draft } from "../composer/drafts";
import { outboxOf } from "./outbox";
import { TYPING_EVERY_MS } from "./StatusLine";

export function ChatComposer({ channel, audience }: { channel: Channel; audience: string }): ReactElement {
  const { id: channelId, companyId, teamId } = channel;
  const session = useSession();
  const senderCardId = useCompany().card.id;
  const typedAt = useRef(-Infinity);

  function onTyping(): void {
    if (performance.now() - typedAt.current < TYPING_EVERY_MS) return;
    typedAt.current = performance.now();
    session.socket.send({ type: "typing", channelId });
  }

  function onSend(draft: Draft): Promise<void> {
    typedAt.current = -Infinity;
    const sentAt = new Date(session.socket.now()).toISOString();
    return outboxOf(session).add({
      ...draft,
      clientId: randomUUID(),
      companyId,
      teamId,
      channelId,
      senderCardId,
      sentAt,
    });
  }

  return (
    <Composer
      target={{ companyId, teamId, name: `chat/${channelId}` }}
      audience={audience}
      label="Message"
      maxLength={limits.messageText}
      onSend={onSend}
      onTyping={onTyping}
    />
  );
}
