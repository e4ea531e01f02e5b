import { Outbox, QueuedMessage } from "@partners/client/outbox";
import { useSyncExternalStore } from "react";
import { perSession, useSession } from "../../session";
import { uploadsOf } from "../attachments/uploads";
import { notifierOf } from "../notifications/notifier";
import { recordMessage } from "./history";

const keyOf = ({ companyId, clientId }: QueuedMessage): string => `company/${companyId}/outbox/${clientId}`;

export const outboxOf = perSession(
  (session) =>
    new Outbox({
      socket: session.socket,
      files: uploadsOf(session),
      storage: {
        load: async () => [...(await session.storage.find(/^company\/[^/]+\/outbox\//, QueuedMessage)).values()],
        save: (message) => session.storage.set(keyOf(message), message),
        remove: (message) => session.storage.remove(keyOf(message)),
      },
      onSent: (message) => recordMessage(session, message),
      onRefused: ({ companyId, channelId, text }) =>
        notifierOf(session).notify({
          companyId,
          title: "Message not sent",
          body: text,
          target: { name: "Conversation", params: { companyId, channelId } },
        }),
    }),
);

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useOutbox<Part>(select: (queued: readonly QueuedMessage[]) => Part): Part {
  const outbox = outboxOf(useSession());
  return useSyncExternalStore(outbox.subscribe, () => select(outbox.getSnapshot()));
}
