import { unwrap } from "@partners/client/http";
import { limits } from "@partners/contracts/limits";
import { Reply, type Topic } from "@partners/contracts/posts";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useRef } from "react";
import { useSession } from "../../session";
import { Banner, isolate } from "../../ui";
import { uploadsOf } from "../attachments/uploads";
import { Composer } from "../composer/Composer";
import type { Draft } from "../composer/drafts";
import { storeReply } from "./cache";

export interface Answering {
  replyId: string;
  authorName: string;
}

interface Props {
  topic: Topic;
  teamName: string;
  answering?: Answering;
  onStopAnswering: () => void;
  onSent: (reply: Reply) => void;
}

export function ReplyComposer({ topic, teamName, answering, onStopAnswering, onSent }: Props): ReactElement {
  const session = useSession();
  // Sending the same words again after a time-out is a retry, which the server stores once.
  const attempt = useRef<{ text: string; clientId: string }>(undefined);

  async function send({ text, fileIds }: Draft): Promise<void> {
    const clientId = attempt.current && attempt.current.text === text ? attempt.current.clientId : randomUUID();
    attempt.current = { text, clientId };
    const json = {
      body: text,
      clientId,
      attachmentIds: uploadsOf(session).attachmentIds(fileIds),
      parentReplyId: answering?.replyId,
    };
    const reply = await unwrap(session.api.topics[":id"].replies.$post({ param: { id: topic.id }, json }), Reply);
    attempt.current = undefined;
    uploadsOf(session).discard(fileIds);
    storeReply(session, reply);
    onSent(reply);
  }

  return (
    <>
      {answering ? (
        <Banner
          icon="reply"
          message={`Answering ${isolate(answering.authorName)}`}
          action={{ label: "Cancel", onPress: onStopAnswering }}
        />
      ) : null}
      <Composer
        immediate
        target={{ companyId: topic.companyId, teamId: topic.teamId, name: `topic/${topic.id}` }}
        audience={teamName}
        label="Write a reply"
        maxLength={limits.replyBody}
        onSend={send}
      />
    </>
  );
}
