import type { Channel } from "@partners/contracts/chats";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { useDrawn } from "../../platform/useDrawn";
import { useCompany, useOnline, useSession } from "../../session";
import { Banner, EmptyState, IconButton, isolate, joinFacts, Loading, QueryView, Screen } from "../../ui";
import { useStartNow } from "../meetings/start-now";
import { channelsQuery, readMarksQuery } from "./channels";
import { ChatAvatar } from "./ChatAvatar";
import { ChatComposer } from "./ChatComposer";
import { entriesOf } from "./entries";
import { type ChatPlace, forgetOlder, historyQuery, messagesOf } from "./history";
import { MessageList } from "./MessageList";
import { useOutbox } from "./outbox";
import { StatusLine } from "./StatusLine";
import { useChatFace } from "./useChatFace";

const GONE = "This chat is no longer available.";

function Messages({ channel, name }: { channel: Channel; name: string }): ReactElement {
  const { id: channelId, companyId } = channel;
  const session = useSession();
  // What the device has is drawn before the server is asked.
  const subscribed = useDrawn();
  const history = useQuery({ ...historyQuery(session, { companyId, channelId }), subscribed });
  const marks = useQuery({ ...readMarksQuery(session, companyId, channelId), subscribed }).data;
  useEffect(() => () => forgetOlder(session, { companyId, channelId }), [session, companyId, channelId]);
  const queued = useOutbox((all) => all);
  const entries = entriesOf(
    messagesOf(history.data),
    queued.filter((message) => message.channelId === channelId),
  );
  return (
    <>
      {entries.length > 0 && !history.isPending ? (
        <MessageList channel={channel} entries={entries} marks={marks} />
      ) : (
        <QueryView query={history} missing={GONE}>
          {() => <EmptyState icon="message-circle" message={`No messages yet. Say hello to ${isolate(name)}.`} />}
        </QueryView>
      )}
      <StatusLine channel={channel} last={entries.at(-1)} marks={marks} />
    </>
  );
}

function Conversation({ channel }: { channel: Channel }): ReactElement {
  const company = useCompany();
  const face = useChatFace(channel);
  const online = useOnline();
  const meeting = useStartNow(company.id);
  return (
    <Screen
      title={face.name}
      subtitle={joinFacts(face.title, company.name)}
      leading={<ChatAvatar face={face} size={30} />}
      actions={
        channel.readOnly ? null : (
          <IconButton
            icon="video"
            label="Start now"
            color="onHeader"
            disabled={!online || meeting.busy}
            onPress={() => meeting.start(channel.teamIds[0], face.otherCardId ? [face.otherCardId] : undefined)}
          />
        )
      }
      footer={
        channel.readOnly ? (
          <Banner icon="lock" message="You no longer share a team, so this chat is read-only." />
        ) : (
          <ChatComposer channel={channel} audience={face.name} />
        )
      }
    >
      <Messages channel={channel} name={face.name} />
    </Screen>
  );
}

export function ConversationScreen({ companyId, channelId }: ChatPlace): ReactElement {
  const channels = useQuery({
    ...channelsQuery(useSession(), companyId),
    // A chat that was begun elsewhere a moment ago may be missing from a list that still counts as fresh.
    refetchOnMount: ({ state }) => state.data?.some(({ id }) => id === channelId) || "always",
  });
  const channel = channels.data?.find(({ id }) => id === channelId);
  if (channel) return <Conversation key={channelId} channel={channel} />;
  return (
    <Screen title="Chat">
      <QueryView query={channels} missing={GONE}>
        {() => (channels.isFetching ? <Loading /> : <EmptyState icon="lock" message={GONE} />)}
      </QueryView>
    </Screen>
  );
}
