import { unwrap } from "@partners/client/http";
import { Reply, ReplyInput } from "@partners/contracts/posts";
import type { ReactElement } from "react";
import { useSession } from "../../session";
import { Button, FormError, FormField, Sheet, useSchemaForm } from "../../ui";
import { storeReply } from "./cache";

const ReplyFields = ReplyInput.pick({ body: true });

export function EditReplySheet({ reply, onClose }: { reply: Reply; onClose: () => void }): ReactElement {
  const session = useSession();
  const { control, submit, busy, dirty } = useSchemaForm(ReplyFields, { body: reply.body }, async (json) => {
    storeReply(session, await unwrap(session.api.replies[":id"].$patch({ param: { id: reply.id }, json }), Reply));
    onClose();
  });
  return (
    <Sheet visible layout="form" title="Edit reply" unsaved={dirty} onClose={onClose}>
      <FormError control={control} />
      <FormField control={control} name="body" label="Your reply" hideLabel multiline autoFocus />
      <Button label="Save" busy={busy} onPress={submit} />
    </Sheet>
  );
}
