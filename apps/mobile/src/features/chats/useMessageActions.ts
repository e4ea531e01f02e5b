import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Message } from "@partners/contracts/chats";
import { setStringAsync } from "expo-clipboard";
import { haptics } from "../../platform/haptics";
import { useSession } from "../../session";
import { useDialogs } from "../../ui";
import { type Entry, isQueued } from "./entries";
import { recordMessage } from "./history";
import { outboxOf } from "./outbox";

/** Offers what can be done with a message. */
export function useMessageActions(entry: Entry, own: boolean): () => void {
  const session = useSession();
  const { choose, confirm, toast } = useDialogs();
  const fail = (error: unknown): void => toast(messageOf(error));

  async function remove(): Promise<void> {
    const message = isQueued(entry)
      ? "It has not been sent, and will be lost."
      : "Its text and files go for everyone. A note stays in its place.";
    if (!(await confirm({ title: "Delete this message?", message, confirmLabel: "Delete", danger: true }))) return;
    if (isQueued(entry)) return outboxOf(session).remove(({ clientId }) => clientId === entry.clientId);
    recordMessage(session, await unwrap(session.api.messages[":id"].$delete({ param: { id: entry.id } }), Message));
  }

  return () => {
    const { text } = entry;
    haptics.longPress();
    choose("Message", [
      !!text && {
        label: "Copy text",
        icon: "copy",
        onPress: () => setStringAsync(text).then(() => toast("Copied"), fail),
      },
      (own || isQueued(entry)) && {
        label: "Delete message",
        icon: "trash",
        danger: true,
        onPress: () => remove().catch(fail),
      },
    ]);
  };
}
